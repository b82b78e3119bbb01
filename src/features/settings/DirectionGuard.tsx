import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useEffectEvent } from 'react';

import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { useDirectionRestart } from './useDirectionRestart';

/**
 * Stores the language's direction for the next launch, and offers a restart if the layout differs.
 * Only a press restarts the app, so a direction that fails to apply cannot cause a reload loop.
 */
export function DirectionGuard() {
  const { store, services } = useRuntime();
  const { t } = useLocalizer();
  const { showDialog } = useOverlays();
  const { isLanguageRtl, isRestartNeeded, saveAndRestart } = useDirectionRestart();

  const offerRestart = useEffectEvent(async () => {
    const hasSession = store.getState().data.timer.session !== null;
    const choice = await showDialog({
      icon: Languages,
      title: t('settings.restartTitle'),
      message: t(hasSession ? 'settings.restartSessionMessage' : 'settings.restartMessage'),
      choices: [{ value: 'restart', label: t('settings.restartNow') }],
      cancelLabel: t('settings.restartLater'),
    });
    if (choice === 'restart') await saveAndRestart();
  });

  useEffect(() => {
    services.layoutDirection.setNextDirection(isLanguageRtl);
    if (isRestartNeeded) void offerRestart();
  }, [services, isLanguageRtl, isRestartNeeded]);

  return null;
}
