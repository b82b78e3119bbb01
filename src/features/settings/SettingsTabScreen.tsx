import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { PermissionBanner } from '@/features/notifications/PermissionBanner';
import { ProCard } from '@/features/upgrade/ProCard';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { TabScreen } from '@/shared/layouts/TabScreen';
import { routes } from '@/shared/navigation/routes';

import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { FocusSection } from './FocusSection';
import { LocaleSection } from './LocaleSection';
import { RestartBanner } from './RestartBanner';
import { TimerSection } from './TimerSection';

export function SettingsTabScreen() {
  const { t } = useLocalizer();
  return (
    <TabScreen title={t('common.tabSettings')}>
      <View className="gap-3">
        <ProCard />
        <PermissionBanner />
        <RestartBanner />
      </View>
      <FocusSection />
      <AppearanceSection />
      <TimerSection />
      <LocaleSection />
      <DataSection />
      <RowGroup className="mt-6">
        <ListRow
          icon={Sparkles}
          label={t('settings.upgrade')}
          hint={t('settings.upgradeHint')}
          onPress={() => router.navigate(routes.upgrade)}
        />
        <ListRow
          icon={Info}
          label={t('settings.about')}
          hint={t('settings.aboutHint')}
          onPress={() => router.navigate(routes.about)}
        />
      </RowGroup>
    </TabScreen>
  );
}
