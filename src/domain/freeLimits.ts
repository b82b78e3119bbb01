import type { AppData } from './appData';
import { shiftDate, type DateKey } from './dateKey';
import type { Progress } from './schemas/progress';
import type { Settings } from './schemas/settings';
import { listOpenTasks } from './tasks/taskBuckets';

/** Every restriction of the free tier is defined in this module. */
export const FREE_LIMITS = {
  openTaskCount: 20,
  projectCount: 3,
  dailyRescueCount: 3,
  historyDayCount: 14,
  themeIds: ['cobalt', 'lagoon'] as readonly string[],
};

export type FreeLimit =
  | 'openTasks'
  | 'projects'
  | 'rescues'
  | 'rescheduleDate'
  | 'history'
  | 'themes'
  | 'reminders'
  | 'plan';

export function canOpenAnotherTask({ settings, taskBuckets }: AppData): boolean {
  return settings.isPro || listOpenTasks(taskBuckets).length < FREE_LIMITS.openTaskCount;
}

export function canCreateProject({ settings, projects }: AppData): boolean {
  return settings.isPro || projects.length < FREE_LIMITS.projectCount;
}

export function countRescuesOn({ rescueUsage }: Progress, date: DateKey): number {
  return rescueUsage?.date === date ? rescueUsage.count : 0;
}

/** Returns Infinity for an upgraded user. */
export function countRemainingRescues({ settings, progress }: AppData, today: DateKey): number {
  if (settings.isPro) return Infinity;
  return Math.max(0, FREE_LIMITS.dailyRescueCount - countRescuesOn(progress, today));
}

export function canRescheduleTo({ isPro }: Settings, date: DateKey, today: DateKey): boolean {
  return isPro || date === shiftDate(today, 1);
}

/** Returns the earliest date that Progress shows, or null if all history is visible. */
export function getEarliestVisibleDate({ isPro }: Settings, today: DateKey): DateKey | null {
  return isPro ? null : shiftDate(today, 1 - FREE_LIMITS.historyDayCount);
}

export function canUseTheme({ isPro }: Pick<Settings, 'isPro'>, themeId: string): boolean {
  return isPro || FREE_LIMITS.themeIds.includes(themeId);
}

export function canUseReminders({ isPro }: Settings): boolean {
  return isPro;
}

export function canUsePlan({ isPro }: Settings): boolean {
  return isPro;
}
