import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useEffectEvent } from 'react';

import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import type { AppState } from '@/shared/store/appState';
import { useAppState, useRuntime } from '@/shared/store/RuntimeContext';

import { PermissionExplanation } from './PermissionExplanation';
import { useNotificationPermission } from './useNotificationPermission';

function selectIsExplanationDue({ data: { settings, timer } }: AppState): boolean {
  const needsNotifications = timer.session !== null || settings.remindersOn;
  return needsNotifications && !settings.hasSeenNotificationExplanation;
}

/** Explains notifications once, before the system prompt. The session is already running. */
export function usePermissionExplanation(): void {
  const { actions } = useRuntime();
  const { t } = useLocalizer();
  const { showModal, showToast } = useOverlays();
  const { permission, requestPermission } = useNotificationPermission();
  const isDue = useAppState(selectIsExplanationDue);
  const lacksPermission = permission !== null && permission.status !== 'granted';

  const showExplanation = useEffectEvent(async () => {
    actions.updateSettings({ hasSeenNotificationExplanation: true });
    const isAccepted = await showModal<true>((onClose) => (
      <PermissionExplanation onAccept={() => onClose(true)} onDecline={() => onClose(null)} />
    ));
    if (!isAccepted) return;
    const { status } = await requestPermission();
    if (status !== 'granted') showToast({ message: t('notifications.refused'), icon: BellOff });
  });

  useEffect(() => {
    if (isDue && lacksPermission) void showExplanation();
  }, [isDue, lacksPermission]);
}
