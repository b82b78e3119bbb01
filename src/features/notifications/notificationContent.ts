import type { AppData } from '@/domain/appData';
import { getAlertId, type ExpectedAlert } from '@/domain/notifications/expectedAlerts';
import type { ExpectedCountdown } from '@/domain/notifications/expectedCountdown';
import type { Settings } from '@/domain/schemas/settings';
import { findTask } from '@/domain/tasks/taskBuckets';
import type { Localizer } from '@/shared/i18n/localizer';
import type { AlertOptions, CountdownContent, TapTarget } from '@/shared/services/notifier';

/** The arguments of `Notifier.schedule`. */
export interface AlertContent {
  id: string;
  atMs: number;
  title: string;
  body: string;
  options: AlertOptions;
}

function formatAlertText(alert: ExpectedAlert, { t, joinDetails, formatMinutes }: Localizer) {
  switch (alert.kind) {
    case 'focusEnd':
      return {
        title: t('notifications.focusEndTitle'),
        body: joinDetails([
          alert.task?.title,
          alert.breakMin > 0 && t('notifications.takeBreak', { count: alert.breakMin }),
        ]),
      };
    case 'breakEnd':
      return {
        title: t('notifications.breakEndTitle'),
        body: alert.nextTask
          ? t('notifications.nextTask', { title: alert.nextTask.title })
          : t('notifications.noNextTask'),
      };
    case 'reminder':
      return alert.plannedFocusMin === null
        ? {
            title: t('notifications.reminderTitle'),
            body: t('notifications.nextTask', { title: alert.task.title }),
          }
        : {
            title: t('notifications.plannedReminderTitle'),
            body: joinDetails([alert.task.title, formatMinutes(alert.plannedFocusMin)]),
          };
  }
}

function getTapTarget(alert: ExpectedAlert): TapTarget {
  if (alert.kind !== 'reminder') return { screen: 'focus' };
  // Task Detail lists the task's planned sessions, each with a start button.
  const screen = alert.plannedFocusMin === null ? 'sessionSetup' : 'taskDetail';
  return { screen, taskId: alert.task.id };
}

export function createAlertContent(
  alert: ExpectedAlert,
  { soundOn, hapticsOn }: Settings,
  localizer: Localizer,
): AlertContent {
  const { t, joinDetails } = localizer;
  const category = alert.kind === 'reminder' ? 'reminder' : 'timer';
  return {
    id: getAlertId(alert),
    atMs: alert.atMs,
    ...formatAlertText(alert, localizer),
    options: {
      category,
      channelName: joinDetails([
        t(`notifications.channel_${category}`),
        !soundOn && t('notifications.channelNoSound'),
        !hapticsOn && t('notifications.channelNoVibration'),
      ]),
      hasSound: soundOn,
      hasVibration: hapticsOn,
      target: getTapTarget(alert),
    },
  };
}

export function createCountdownContent(
  countdown: ExpectedCountdown,
  { taskBuckets }: AppData,
  { t, formatTime, formatCountdown }: Localizer,
): CountdownContent {
  const sharedFields = {
    title: findTask(taskBuckets, countdown.taskId)?.title ?? '',
    channelName: t('notifications.channel_countdown'),
    expiresAtMs: countdown.expiresAtMs,
  };
  switch (countdown.phase) {
    case 'running':
      return {
        ...sharedFields,
        body: t('notifications.focusUntil', { time: formatTime(countdown.endsAtMs) }),
        endsAtMs: countdown.endsAtMs,
        action: { id: 'pause', label: t('notifications.pause') },
      };
    case 'paused':
      return {
        ...sharedFields,
        body: t('notifications.pausedWith', { time: formatCountdown(countdown.remainingMs) }),
        endsAtMs: null,
        action: { id: 'resume', label: t('notifications.resume') },
      };
    case 'break':
      return {
        ...sharedFields,
        body: t('notifications.breakUntil', { time: formatTime(countdown.endsAtMs) }),
        endsAtMs: countdown.endsAtMs,
        action: null,
      };
  }
}
