import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { createLocalizer, type LocaleSettings } from './localizer';

function buildLocalizer(settings: Partial<LocaleSettings>, deviceUses24HourClock = true) {
  const defaults = { lang: 'en', arabicDigits: 'arabicIndic', timeFormat: 'system' } as const;
  return createLocalizer({ ...defaults, ...settings }, deviceUses24HourClock);
}

describe('plurals', () => {
  test.each([
    ['ar', 0, '٠ يوم'],
    ['ar', 1, 'يوم واحد'],
    ['ar', 2, 'يومان'],
    ['ar', 3, '٣ أيام'],
    ['ar', 11, '١١ يومًا'],
    ['ar', 100, '١٠٠ يوم'],
    ['ar', 103, '١٠٣ أيام'],
    ['fr', 0, '0 jour'],
    ['fr', 1, '1 jour'],
    ['fr', 2, '2 jours'],
    ['en', 0, '0 days'],
    ['en', 1, '1 day'],
  ] as const)('selects the %s form for %i', (lang, count, expected) => {
    expect(buildLocalizer({ lang }).t('common.days', { count })).toBe(expected);
  });

  test('uses the other form for a French million', () => {
    expect(buildLocalizer({ lang: 'fr' }).t('common.days', { count: 1e6 })).toMatch(/000 jours$/);
  });
});

describe('numbers', () => {
  test.each([
    [{ lang: 'en' }, '12,345.6'],
    [{ lang: 'fr' }, '12\u202F345,6'],
    [{ lang: 'ar' }, '١٢٬٣٤٥٫٦'],
    [{ lang: 'ar', arabicDigits: 'latin' }, '12,345.6'],
  ] as const)('formats a number for %j', (settings, expected) => {
    expect(buildLocalizer(settings).formatNumber(12_345.6)).toBe(expected);
  });

  test('keeps minutes before seconds in an Arabic countdown', () => {
    const remainingMs = 12 * MINUTE_MS + 50 * SECOND_MS;

    expect(buildLocalizer({ lang: 'ar' }).formatCountdown(remainingMs)).toBe('١٢:٥٠');
  });
});

describe('dates', () => {
  test.each([
    [{ lang: 'en' }, 'Sunday 10 January'],
    [{ lang: 'fr' }, 'dimanche 10 janvier'],
    [{ lang: 'ar' }, 'الأحد ١٠ يناير'],
    [{ lang: 'ar', arabicDigits: 'latin' }, 'الأحد 10 يناير'],
  ] as const)('formats a date for %j', (settings, expected) => {
    expect(buildLocalizer(settings).formatDate('2027-01-10', 'weekdayDayMonth')).toBe(expected);
  });

  test('does not abbreviate an Arabic month', () => {
    const { formatDate } = buildLocalizer({ lang: 'ar' });

    expect(formatDate('2027-09-05', 'dayMonthYear')).toBe('٥ سبتمبر ٢٠٢٧');
  });

  test.each([
    ['2027-01-09', 'Hier'],
    ['2027-01-11', 'Demain'],
    ['2027-02-03', '3 févr.'],
    ['2026-12-24', '24 déc. 2026'],
  ])('formats %s relative to 2027-01-10', (date, expected) => {
    expect(buildLocalizer({ lang: 'fr' }).formatRelativeDate(date, '2027-01-10')).toBe(expected);
  });
});

describe('times', () => {
  const MINUTE_OF_DAY = 22 * 60 + 5;

  test.each([
    [{ lang: 'en', timeFormat: '24h' }, '22:05'],
    [{ lang: 'en', timeFormat: '12h' }, '10:05\u00A0PM'],
    [{ lang: 'ar', timeFormat: '24h' }, '٢٢:٠٥'],
    [{ lang: 'ar', timeFormat: '12h' }, '١٠:٠٥\u00A0م'],
  ] as const)('formats a time for %j', (settings, expected) => {
    expect(buildLocalizer(settings).formatMinuteOfDay(MINUTE_OF_DAY)).toBe(expected);
  });

  test('follows a 12-hour device by default', () => {
    expect(buildLocalizer({}, false).formatMinuteOfDay(MINUTE_OF_DAY)).toBe('10:05\u00A0PM');
  });
});

describe('durations', () => {
  test.each([
    ['en', 45, '45m'],
    ['en', 120, '2h'],
    ['en', 165, '2h 45m'],
    ['fr', 165, '2 h 45 min'],
    ['ar', 165, '٢ س ٤٥ د'],
  ] as const)('formats a duration in %s of %i minutes', (lang, minutes, expected) => {
    expect(buildLocalizer({ lang }).formatDuration(minutes)).toBe(expected);
  });
});

describe('inserted titles', () => {
  test.each([
    ['en', 'التقرير'],
    ['ar', 'Report'],
  ] as const)('isolates a title that runs against %s', (lang, title) => {
    expect(buildLocalizer({ lang }).t('tasks.startNow', { title })).toContain(
      `\u2068${title}\u2069`,
    );
  });

  test('does not substitute a placeholder inside a title', () => {
    const title = '%{title} $& %{count}';

    expect(buildLocalizer({}).t('tasks.startNow', { title })).toBe(`Start now: ${title}`);
  });
});
