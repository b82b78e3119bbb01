import type { Settings } from './schemas/settings';
import { getMinuteOfDay } from './time';

type QuietHours = Pick<Settings, 'quietHoursOn' | 'quietStart' | 'quietEnd'>;

/** Quiet hours include `quietStart`, exclude `quietEnd`, and may cross midnight. */
export function isQuietTime(timeMs: number, settings: QuietHours): boolean {
  const { quietHoursOn, quietStart, quietEnd } = settings;
  if (!quietHoursOn) return false;
  const minute = getMinuteOfDay(timeMs);
  return quietStart <= quietEnd
    ? minute >= quietStart && minute < quietEnd
    : minute >= quietStart || minute < quietEnd;
}
