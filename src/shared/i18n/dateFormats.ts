import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';

import { toLocalTime, toTimeOfDay, type DateKey } from '@/domain/dateKey';
import type { LanguageCode } from '@/domain/schemas/settings';

const DATE_LOCALES = { en: enUS, fr, ar };

const DATE_PATTERNS = {
  weekdayDayMonth: 'EEEE d MMMM',
  weekdayDay: 'EEEE d',
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayInitial: 'EEEEE',
  day: 'd',
  dayMonth: 'd MMMM',
  dayMonthShort: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  month: 'LLLL',
  monthShort: 'LLL',
  monthInitial: 'LLLLL',
  monthYear: 'LLLL yyyy',
  year: 'yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function createDateFormats(
  language: LanguageCode,
  uses24HourClock: boolean,
  localizeDigits: (text: string) => string,
) {
  function formatPattern(time: Date | number, pattern: string): string {
    // Arabic does not abbreviate the names of months and weekdays.
    const localPattern =
      language === 'ar' ? pattern.replace(/\b(MMM|LLL|EEE)\b/, (name) => name + name[0]) : pattern;
    return localizeDigits(format(time, localPattern, { locale: DATE_LOCALES[language] }));
  }

  function formatTime(time: Date | number): string {
    return formatPattern(time, uses24HourClock ? 'HH:mm' : 'h:mm\u00A0a');
  }

  return {
    formatTime,
    formatMinuteOfDay: (minute: number) => formatTime(toTimeOfDay(minute)),
    formatDate: (date: DateKey, style: DateStyle) =>
      formatPattern(toLocalTime(date), DATE_PATTERNS[style]),
  };
}
