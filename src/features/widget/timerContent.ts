import type { ActiveSession, BreakPeriod } from '@/domain/schemas/timer';
import { findTask } from '@/domain/tasks/taskBuckets';
import { getDurationMs, getRemainingMs, getScheduledEndMs } from '@/domain/timer/sessionTime';
import type { Localizer } from '@/shared/i18n/localizer';
import type { WidgetContent } from '@/shared/services/widgetServices';

import type { WidgetContext } from './widgetContext';

type UntitledContent = Omit<WidgetContent, 'title'>;

function createCountdown(startMs: number, endMs: number, { localizeDigits }: Localizer) {
  const usesLatinDigits = localizeDigits('0') === '0';
  return { startMs, endMs, locale: usesLatinDigits ? 'en_US' : 'ar_EG' };
}

function describeSession(session: ActiveSession, context: WidgetContext): UntitledContent {
  const { t, formatTime, formatCountdown } = context.localizer;
  const durationMs = getDurationMs(session);
  const endMs = getScheduledEndMs(session);
  if (endMs !== null) {
    return {
      state: 'running',
      heading: t('widget.focusing'),
      details: t('focus.endsAt', { time: formatTime(endMs) }),
      countdown: createCountdown(endMs - durationMs, endMs, context.localizer),
    };
  }
  const remainingMs = getRemainingMs(session, context.nowMs);
  const text = formatCountdown(remainingMs);
  return {
    state: 'paused',
    heading: t('focus.paused'),
    details: t('widget.timeLeft', { time: text }),
    pausedClock: { text, remainingFraction: remainingMs / durationMs },
  };
}

function describeBreak(breakPeriod: BreakPeriod, localizer: Localizer): UntitledContent {
  const { t, formatTime } = localizer;
  return {
    state: 'break',
    heading: t('focus.break'),
    details: t('widget.breakUntil', { time: formatTime(breakPeriod.endsAtMs) }),
    countdown: createCountdown(breakPeriod.startedAtMs, breakPeriod.endsAtMs, localizer),
  };
}

/** Describes the active session or the running break. Returns null if there is neither. */
export function createTimerContent(context: WidgetContext): WidgetContent | null {
  const { data, nowMs, localizer } = context;
  const { session, breakPeriod } = data.timer;
  const getTitle = (taskId: string) =>
    findTask(data.taskBuckets, taskId)?.title ?? localizer.t('widget.appName');

  if (session) return { ...describeSession(session, context), title: getTitle(session.taskId) };
  if (!breakPeriod || breakPeriod.endsAtMs <= nowMs) return null;
  return { ...describeBreak(breakPeriod, localizer), title: getTitle(breakPeriod.taskId) };
}
