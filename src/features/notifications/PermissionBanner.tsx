import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useServices } from '@/shared/store/RuntimeContext';

import { useNotificationPermission } from './useNotificationPermission';

/** Names the missing permission and leads to the system page or prompt that grants it. */
export function PermissionBanner() {
  const { t } = useLocalizer();
  const { notifier } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission) return null;
  if (permission.status === 'granted' && permission.canScheduleExactAlarms) return null;

  // iOS lists an app's notification settings only after its first prompt.
  const enableNotifications =
    permission.status === 'undetermined' ? requestPermission : notifier.openNotificationSettings;

  return (
    <View className="mb-3">
      {permission.status === 'granted' ? (
        <Banner
          icon={AlarmClockOff}
          message={t('notifications.alarmsOff')}
          action={{ label: t('notifications.turnOn'), onPress: () => notifier.openAlarmSettings() }}
        />
      ) : (
        <Banner
          icon={BellOff}
          message={t('notifications.notificationsOff')}
          action={{ label: t('notifications.turnOn'), onPress: () => enableNotifications() }}
        />
      )}
    </View>
  );
}
