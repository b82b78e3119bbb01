import { Platform } from 'react-native';

import { handleNotifierEvent } from '@/features/notifications/handleNotifierEvent';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { PanelButton, PanelChoice, PanelRow } from './PanelControls';
import {
  PERMISSION_OUTCOMES,
  previewTapBuffer,
  setPermissionOutcome,
  usePreviewNotifications,
} from '../fakes/previewNotifier';

/** Sets the preview's permission and lists its notifications. Pressing one simulates a tap. */
export function AlertControls() {
  const runtime = useRuntime();
  const { outcome, alerts, countdown } = usePreviewNotifications();
  if (Platform.OS !== 'web') return null;
  const action = countdown?.action;
  return (
    <>
      <PanelChoice
        title="Notifications"
        options={PERMISSION_OUTCOMES}
        value={outcome}
        onChange={setPermissionOutcome}
      />
      {alerts.length > 0 && (
        <PanelRow title="Scheduled">
          {alerts.map(({ id, atMs, title, body, target }) => (
            <PanelButton
              key={id}
              label={`${new Date(atMs).toString().slice(4, 21)}: ${title}\n${body}`}
              onPress={() => previewTapBuffer.publishTap(target)}
            />
          ))}
        </PanelRow>
      )}
      {countdown && (
        <PanelRow title="Countdown">
          <PanelButton
            label={`${countdown.title}\n${countdown.body}`}
            onPress={() => previewTapBuffer.publishTap({ screen: 'focus' })}
          />
          {action && (
            <PanelButton
              label={`Action: ${action.label}`}
              onPress={() => handleNotifierEvent(runtime, action.id)}
            />
          )}
        </PanelRow>
      )}
    </>
  );
}
