import Languages from 'lucide-react-native/icons/languages';

import { Banner } from '@/shared/components/Banner';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { useDirectionRestart } from './useDirectionRestart';

/** Keeps the restart available after the user has postponed it. */
export function RestartBanner() {
  const { t } = useLocalizer();
  const { isRestartNeeded, saveAndRestart } = useDirectionRestart();
  if (!isRestartNeeded) return null;
  return (
    <Banner
      icon={Languages}
      message={t('settings.restartPending')}
      action={{ label: t('settings.restart'), onPress: saveAndRestart }}
    />
  );
}
