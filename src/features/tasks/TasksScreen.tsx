import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { TabScreen } from '@/shared/layouts/TabScreen';

export function TasksScreen() {
  return <TabScreen title={useLocalizer().t('common.tabTasks')} />;
}
