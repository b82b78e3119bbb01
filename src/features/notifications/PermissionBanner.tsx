import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';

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
  const label = t('notifications.turnOn');

  if (permission.status !== 'granted') {
    // iOS lists an app's notification settings only after its first prompt.
    const onPress = () =>
      permission.status === 'undetermined'
        ? requestPermission()
        : notifier.openNotificationSettings();
    return (
      <Banner
        icon={BellOff}
        message={t('notifications.notificationsOff')}
        action={{ label, onPress }}
      />
    );
  }

  if (permission.canScheduleExactAlarms) return null;
  return (
    <Banner
      icon={AlarmClockOff}
      message={t('notifications.alarmsOff')}
      action={{ label, onPress: () => notifier.openAlarmSettings() }}
    />
  );
}
