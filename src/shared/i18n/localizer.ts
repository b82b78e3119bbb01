import { I18n, useMakePlural as adaptPluralRule } from 'i18n-js';
import { ar as arabicPluralRule, fr as frenchPluralRule } from 'make-plural';

import { countDaysBetween, type DateKey } from '@/domain/dateKey';
import type { LanguageCode, Settings } from '@/domain/schemas/settings';

import { MESSAGE_CATALOG, type MessageKey, type MessageValues } from './catalog';
import { createDateFormats } from './dateFormats';
import { createNumberFormats } from './numberFormats';
import { isolateOppositeText, isRtlLanguage } from './textDirection';

export type LocaleSettings = Pick<Settings, 'lang' | 'arabicDigits' | 'timeFormat'>;

function createI18n(language: LanguageCode, formatNumber: (value: number) => string): I18n {
  const namespaces = Object.entries(MESSAGE_CATALOG).map(([name, messages]) => [
    name,
    messages[language],
  ]);
  const i18n = new I18n({ [language]: Object.fromEntries(namespaces) }, { locale: language });
  i18n.pluralization.register('ar', adaptPluralRule({ pluralizer: arabicPluralRule }));
  i18n.pluralization.register('fr', (_, count) => [frenchPluralRule(count), 'other']);
  // One pass: the default would substitute again inside a title that contains `%{name}`.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name: string) => {
      const value: string | number = values[name];
      return typeof value === 'number' ? formatNumber(value) : isolateOppositeText(value, language);
    });
  return i18n;
}

/** Creates the translation and formatting functions for screens, notifications and widgets. */
export function createLocalizer(settings: LocaleSettings, deviceUses24HourClock: boolean) {
  const { lang: language, timeFormat } = settings;
  const uses24HourClock = timeFormat === 'system' ? deviceUses24HourClock : timeFormat === '24h';
  const numberFormats = createNumberFormats(settings);
  const dateFormats = createDateFormats(language, uses24HourClock, numberFormats.localizeDigits);
  const i18n = createI18n(language, numberFormats.formatNumber);

  /** Translates `key`. Numeric values are formatted; `count` selects the plural form. */
  function t<Key extends MessageKey>(key: Key, ...[values]: MessageValues<Key>): string {
    return i18n.t(key, values);
  }

  /** Formats a total such as `2h 45m`. */
  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('common.durationMinutes', { minutes });
    if (minutes === 0) return t('common.durationHours', { hours });
    return t('common.durationHoursMinutes', { hours, minutes });
  }

  /** Formats `date` as Today, Tomorrow or Yesterday, else with a year if it is not this year's. */
  function formatRelativeDate(date: DateKey, today: DateKey): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    if (dayOffset === -1) return t('common.yesterday');
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return dateFormats.formatDate(date, isSameYear ? 'dayMonthShort' : 'dayMonthYear');
  }

  /** Joins the non-empty `details`. Arabic uses a comma, since a middle dot resembles its zero. */
  function joinDetails(details: (string | false | null | undefined)[]): string {
    return details
      .flatMap((detail) => (detail ? [isolateOppositeText(detail, language)] : []))
      .join(isRtlLanguage(language) ? '، ' : ' · ');
  }

  return {
    language,
    uses24HourClock,
    t,
    ...numberFormats,
    ...dateFormats,
    formatMinutes: (count: number) => t('common.minutesShort', { count }),
    formatDuration,
    formatRelativeDate,
    joinDetails,
  };
}

export type Localizer = ReturnType<typeof createLocalizer>;
