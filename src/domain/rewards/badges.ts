import type { DateKey } from '../dateKey';
import type { Goal } from './counters';
import {
  EVENT_BADGE_CODES,
  getEventCount,
  SEASONAL_EVENTS,
  type SeasonalEvent,
} from './seasonalEvents';
import { getCurrentStreak } from './streak';
import type { CounterName, Progress } from '../schemas/progress';

export type BadgeGoal = Goal<CounterName | 'streakDays'>;

/** The codes are part of the storage format. */
const PERMANENT_BADGES = [
  { code: 'firstSession', goal: { metric: 'completedSessions', target: 1 } },
  { code: 'finisher', goal: { metric: 'finishedTasks', target: 10 } },
  { code: 'weekStreak', goal: { metric: 'streakDays', target: 7 } },
  { code: 'deepWorker', goal: { metric: 'deepSessions', target: 5 } },
  { code: 'earlyStart', goal: { metric: 'earlySessions', target: 5 } },
  { code: 'nightOwl', goal: { metric: 'lateSessions', target: 5 } },
  { code: 'secondWind', goal: { metric: 'extendedSessions', target: 5 } },
  { code: 'stepByStep', goal: { metric: 'checkedSubtasks', target: 50 } },
  { code: 'challenger', goal: { metric: 'completedChallenges', target: 10 } },
  { code: 'monthStreak', goal: { metric: 'streakDays', target: 30 } },
  { code: 'hundredSessions', goal: { metric: 'completedSessions', target: 100 } },
  { code: 'hundredHours', goal: { metric: 'focusMinutes', target: 100 * 60 } },
] as const satisfies { code: string; goal: BadgeGoal }[];

export type BadgeCode =
  (typeof PERMANENT_BADGES)[number]['code'] | (typeof EVENT_BADGE_CODES)[number];

export interface BadgeStatus {
  code: BadgeCode;
  isSeasonal: boolean;
  /** Absent for a seasonal badge whose event is no longer in the flag file. */
  goal?: BadgeGoal;
  event?: SeasonalEvent;
  /** The progress towards `goal`. It can exceed the target. */
  count: number;
  unlockedAtMs: number | null;
}

function getUnlockTime({ badges }: Progress, code: BadgeCode): number | null {
  return badges.find((badge) => badge.code === code)?.unlockedAtMs ?? null;
}

function getMetricValue(progress: Progress, { metric }: BadgeGoal, today: DateKey): number {
  if (metric === 'streakDays') return getCurrentStreak(progress, today);
  return progress.counters[metric] ?? 0;
}

/** Returns the badges that are unlocked, or that can be unlocked on `today` or later. */
export function listBadgeStatuses(progress: Progress, today: DateKey): BadgeStatus[] {
  const permanentBadges = PERMANENT_BADGES.map(({ code, goal }) => ({
    code,
    isSeasonal: false,
    goal,
    count: getMetricValue(progress, goal, today),
    unlockedAtMs: getUnlockTime(progress, code),
  }));
  const seasonalBadges = EVENT_BADGE_CODES.flatMap((code) => {
    const event = SEASONAL_EVENTS.find(({ rewardBadge }) => rewardBadge === code);
    const unlockedAtMs = getUnlockTime(progress, code);
    const isAvailable = event !== undefined && today <= event.endsOn;
    if (unlockedAtMs === null && !isAvailable) return [];
    const count = event ? getEventCount(progress, event) : 0;
    return { code, isSeasonal: true, goal: event?.goal, event, count, unlockedAtMs };
  });
  return [...permanentBadges, ...seasonalBadges];
}

/** Returns the progress of a badge from 0 to 1. */
export function getBadgeFraction({ goal, count, unlockedAtMs }: BadgeStatus): number {
  return goal && unlockedAtMs === null ? Math.min(count / goal.target, 1) : 1;
}

/** Appends each locked badge whose goal is reached on `date`, with the unlock time `timeMs`. */
export function unlockEarnedBadges(progress: Progress, date: DateKey, timeMs: number): Progress {
  const earnedBadges = listBadgeStatuses(progress, date)
    .filter((badge) => badge.unlockedAtMs === null && getBadgeFraction(badge) === 1)
    .map(({ code }) => ({ code, unlockedAtMs: timeMs }));
  if (earnedBadges.length === 0) return progress;
  return { ...progress, badges: [...progress.badges, ...earnedBadges] };
}

/** Returns `count` badges: the latest unlocked ones, then the locked ones nearest their goal. */
export function selectFeaturedBadges(badges: BadgeStatus[], count: number): BadgeStatus[] {
  const unlocked = badges
    .filter(({ unlockedAtMs }) => unlockedAtMs !== null)
    .sort((first, second) => Number(second.unlockedAtMs) - Number(first.unlockedAtMs));
  const locked = badges
    .filter(({ unlockedAtMs }) => unlockedAtMs === null)
    .sort((first, second) => getBadgeFraction(second) - getBadgeFraction(first));
  const unlockedCount = Math.max(count / 2, count - locked.length);
  return [...unlocked.slice(0, unlockedCount), ...locked].slice(0, count);
}
