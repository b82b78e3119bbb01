import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { TabScreen } from '@/shared/layouts/TabScreen';

export function PlanTabScreen() {
  return <TabScreen title={useLocalizer().t('common.tabPlan')} />;
}
