import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotifierEvent, TapTarget } from '@/shared/services/notifier';

import { COUNTDOWN_ID, OPEN_APP_ACTION_ID } from './payloads';

function parseTapTarget(notification: Notification | undefined): TapTarget {
  const { screen, taskId } = notification?.data ?? {};
  const isTaskScreen = screen === 'sessionSetup' || screen === 'taskDetail';
  return isTaskScreen && typeof taskId === 'string' ? { screen, taskId } : { screen: 'focus' };
}

function parseEvent({ type, detail }: Event): NotifierEvent | null {
  const actionId = detail.pressAction?.id;
  if (type === EventType.ACTION_PRESS && (actionId === 'pause' || actionId === 'resume')) {
    return actionId;
  }
  const isAlert = detail.notification?.id !== COUNTDOWN_ID;
  return type === EventType.DELIVERED && isAlert ? 'delivered' : null;
}

/**
 * Returns and clears the tap that Android stores for a cold start. iOS queues it as an event.
 * Android also stores action presses, and repeats an old launch intent without `pressAction`.
 */
async function takeStoredTap(): Promise<TapTarget | null> {
  if (Platform.OS !== 'android') return null;
  const stored = await notifee.getInitialNotification();
  return stored?.pressAction?.id === OPEN_APP_ACTION_ID
    ? parseTapTarget(stored.notification)
    : null;
}

export function registerNotifeeListeners(
  handleEvent: (event: NotifierEvent) => Promise<void>,
  handleTap: (target: TapTarget) => void,
): void {
  async function handleNotifeeEvent(notifeeEvent: Event): Promise<void> {
    if (notifeeEvent.type === EventType.PRESS) {
      handleTap(parseTapTarget(notifeeEvent.detail.notification));
      // Otherwise the next reload of the JavaScript bundle would repeat this tap.
      await takeStoredTap();
    }
    const event = parseEvent(notifeeEvent);
    if (event) await handleEvent(event);
  }

  notifee.onBackgroundEvent(handleNotifeeEvent);
  notifee.onForegroundEvent(handleNotifeeEvent);
  void takeStoredTap().then((target) => target && handleTap(target));
}
