export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** Returns the local wall-clock time of `timeMs` in minutes since midnight (0 to 1439). */
export function getMinuteOfDay(timeMs: number): number {
  const time = new Date(timeMs);
  return time.getHours() * 60 + time.getMinutes();
}

/** Converts `seconds` to minutes, rounded down. */
export function toWholeMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}
