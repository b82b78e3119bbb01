export interface NotificationPermission {
  /** Android reports `denied` before the first request too. */
  status: 'granted' | 'denied' | 'undetermined';
  /** False if Android withholds the exact-alarm permission. Alerts may then be late. */
  canScheduleExactAlarms: boolean;
}

/** The screen that a tap on a notification opens. */
export type TapTarget =
  { screen: 'focus' } | { screen: 'sessionSetup' | 'taskDetail'; taskId: string };

export interface AlertOptions {
  category: 'timer' | 'reminder';
  /** The name of the Android notification channel in the system settings. */
  channelName: string;
  hasSound: boolean;
  hasVibration: boolean;
  target: TapTarget;
}

export type CountdownAction = 'pause' | 'resume';

export interface CountdownContent {
  title: string;
  body: string;
  channelName: string;
  /** The time that the system counts down to. Null while paused. */
  endsAtMs: number | null;
  /** The time at which the system removes the notification, or null for never. */
  expiresAtMs: number | null;
  action: { id: CountdownAction; label: string } | null;
}

/** A pressed countdown action, or the delivery of a scheduled notification. */
export type NotifierEvent = CountdownAction | 'delivered';

/** Local notifications. All text is plain text. */
export interface Notifier {
  /** Replaces a notification with the same `id`. Does nothing without permission. */
  schedule(
    id: string,
    atMs: number,
    title: string,
    body: string,
    options: AlertOptions,
  ): Promise<void>;
  /** Removes the notification `id`, whether it is pending or delivered. */
  cancel(id: string): Promise<void>;
  /** Returns the ids of the pending and delivered notifications, except the countdown. */
  listIds(): Promise<string[]>;

  permission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  openNotificationSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;

  /** Shows or replaces the ongoing Android countdown, or removes it with null. */
  setCountdown(content: CountdownContent | null): Promise<void>;

  /** Starts receiving events. The system keeps the process alive until `handleEvent` resolves. */
  registerEventHandler(handleEvent: (event: NotifierEvent) => Promise<void>): void;
  /** Also reports a tap that preceded the subscription. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (target: TapTarget) => void): () => void;
}
