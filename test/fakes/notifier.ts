import type {
  AlertOptions,
  CountdownContent,
  NotificationPermission,
  Notifier,
  NotifierEvent,
} from '@/shared/services/notifier';
import { createTapBuffer } from '@/shared/services/tapBuffer';

export interface FakeNotification {
  id: string;
  atMs: number;
  title: string;
  body: string;
  options: AlertOptions;
}

/**
 * The system's notifications, in memory. They outlive the app's process, and nothing is delivered
 * until a test calls `deliverDue`.
 */
export function createFakeNotifier() {
  const pending = new Map<string, FakeNotification>();
  const delivered = new Map<string, FakeNotification>();
  const tapBuffer = createTapBuffer();
  let permission: NotificationPermission = { status: 'granted', canScheduleExactAlarms: true };
  let promptAnswer: 'granted' | 'denied' = 'granted';
  let countdown: CountdownContent | null = null;
  let handleEvent: (event: NotifierEvent) => Promise<void>;

  const notifier = {
    schedule: jest.fn(async (id, atMs, title, body, options) => {
      if (permission.status === 'granted') pending.set(id, { id, atMs, title, body, options });
    }),
    cancel: jest.fn(async (id) => {
      pending.delete(id);
      delivered.delete(id);
    }),
    listIds: async () => [...pending.keys(), ...delivered.keys()],
    permission: async () => permission,
    requestPermission: jest.fn(async () => {
      if (permission.status === 'undetermined')
        permission = { ...permission, status: promptAnswer };
      return permission;
    }),
    openNotificationSettings: jest.fn(async () => undefined),
    openAlarmSettings: jest.fn(async () => undefined),
    setCountdown: jest.fn(async (content) => {
      countdown = content;
    }),
    registerEventHandler(handler) {
      handleEvent = handler;
    },
    subscribeToTaps: tapBuffer.subscribe,
  } satisfies Notifier;

  /** Returns the pending notifications, earliest first. */
  function listPending(): FakeNotification[] {
    return [...pending.values()].sort((first, second) => first.atMs - second.atMs);
  }

  return {
    ...notifier,
    listPending,
    listDelivered: () => [...delivered.values()],
    getCountdown: () => countdown,
    setPermission(changes: Partial<NotificationPermission>) {
      permission = { ...permission, ...changes };
    },
    /** Sets the user's answer to the system prompt. */
    setPromptAnswer(answer: 'granted' | 'denied') {
      promptAnswer = answer;
    },
    deliverDue(nowMs: number) {
      for (const notification of listPending().filter(({ atMs }) => atMs <= nowMs)) {
        pending.delete(notification.id);
        delivered.set(notification.id, notification);
      }
    },
    tap: ({ options }: FakeNotification) => tapBuffer.publishTap(options.target),
    /** Needs `registerAlertHandlers`. */
    emitEvent: (event: NotifierEvent) => handleEvent(event),
  };
}
