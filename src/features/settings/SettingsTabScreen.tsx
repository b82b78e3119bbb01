import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { TabScreen } from '@/shared/layouts/TabScreen';

export function SettingsTabScreen() {
  return <TabScreen title={useLocalizer().t('common.tabSettings')} />;
}
