import {
  AlarmType,
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/domain/time';
import type { AlertOptions, CountdownContent, TapTarget } from '@/shared/services/notifier';

export const COUNTDOWN_ID = 'countdown';
/** With this id, Notifee opens the app. */
export const OPEN_APP_ACTION_ID = 'default';

/**
 * Android cannot suppress a notification while the app is visible. This delay lets a visible app
 * cancel the alert and play its own chime.
 */
const ANDROID_TIMER_DELAY_MS = 2 * SECOND_MS;

// plugins/withAlerts.js installs the icon and the chime under these names.
const ANDROID_SOUNDS = { timer: 'chime', reminder: 'default' };
const IOS_SOUNDS = { timer: 'chime.wav', reminder: 'default' };
const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: '#2A5BCB',
  pressAction: { id: OPEN_APP_ACTION_ID },
};

/** Android parses a notification's text as HTML. iOS does not. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** A channel's sound and vibration cannot change, so each combination has its own id. */
function getChannelId({ category, hasSound, hasVibration }: AlertOptions): string {
  return [category, hasSound && 'sound', hasVibration && 'vibration'].filter(Boolean).join('-');
}

function getImportance({ category }: AlertOptions): AndroidImportance {
  return category === 'timer' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT;
}

export function createAlertChannel(options: AlertOptions): AndroidChannel {
  return {
    id: getChannelId(options),
    name: options.channelName,
    importance: getImportance(options),
    vibration: options.hasVibration,
    ...(options.hasSound && { sound: ANDROID_SOUNDS[options.category] }),
  };
}

export function createAlertNotification(
  id: string,
  title: string,
  body: string,
  options: AlertOptions,
): Notification {
  const { category, hasSound, hasVibration, target } = options;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: target,
    android: {
      ...ANDROID_DEFAULTS,
      channelId: getChannelId(options),
      category: category === 'timer' ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
      showTimestamp: true,
      // Android 7 has no channels and reads these three instead.
      importance: getImportance(options),
      defaults: [hasVibration ? AndroidDefaults.VIBRATE : AndroidDefaults.LIGHTS],
      ...(hasSound && { sound: ANDROID_SOUNDS[category] }),
    },
    ios: {
      interruptionLevel: category === 'timer' ? 'timeSensitive' : 'active',
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: false,
        sound: false,
      },
      ...(hasSound && { sound: IOS_SOUNDS[category] }),
    },
  };
}

function getAlarmType({ category }: AlertOptions, canScheduleExactAlarms: boolean): AlarmType {
  // Without the permission, an exact type schedules nothing and does not throw.
  if (!canScheduleExactAlarms) return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // Doze allows one while-idle alarm in nine minutes, which would delay the end of a short break.
  return category === 'timer'
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export function createAlertTrigger(
  atMs: number,
  options: AlertOptions,
  canScheduleExactAlarms: boolean,
): TimestampTrigger {
  const isDelayed = Platform.OS === 'android' && options.category === 'timer';
  // Notifee throws for a time that has passed, and `atMs` may have passed since it was derived.
  const timeMs = Math.max(atMs + (isDelayed ? ANDROID_TIMER_DELAY_MS : 0), Date.now() + SECOND_MS);
  return {
    type: TriggerType.TIMESTAMP,
    // iOS truncates to seconds, which would announce an end before it happens.
    timestamp: Platform.OS === 'ios' ? Math.ceil(timeMs / SECOND_MS) * SECOND_MS : timeMs,
    alarmManager: { type: getAlarmType(options, canScheduleExactAlarms) },
  };
}

/** Silent, but not of low importance: a lock screen may hide those notifications. */
export function createCountdownChannel({ channelName }: CountdownContent): AndroidChannel {
  return {
    id: COUNTDOWN_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    lights: false,
    badge: false,
  };
}

export function createCountdownNotification(content: CountdownContent): Notification {
  const { title, body, endsAtMs, expiresAtMs, action } = content;
  return {
    id: COUNTDOWN_ID,
    title: escapeText(title),
    body: escapeText(body),
    data: { screen: 'focus' } satisfies TapTarget,
    android: {
      ...ANDROID_DEFAULTS,
      channelId: COUNTDOWN_ID,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      // Notifee's default adds sound and vibration on Android 7, and it refuses an empty list.
      defaults: [AndroidDefaults.LIGHTS],
      actions: action ? [{ title: escapeText(action.label), pressAction: { id: action.id } }] : [],
      ...(endsAtMs !== null && {
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: endsAtMs,
      }),
      ...(expiresAtMs !== null && { timeoutAfter: Math.max(expiresAtMs - Date.now(), 1) }),
    },
  };
}
