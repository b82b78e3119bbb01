import { getMonthTotals, sumMonths, sumSessions } from './sessionTotals';
import { buildSession } from '../../../test/builders';
import { groupSessionsByMonth, putSession } from '../history/sessionsByMonth';

test('spreads 90 minutes from 09:45 over three hours', () => {
  const session = buildSession({ startMinute: 9 * 60 + 45, plannedFocusMin: 90 });

  const { minutesByHour } = sumSessions([session]);

  expect(Object.fromEntries(minutesByHour)).toEqual({ 9: 15, 10: 60, 11: 15 });
});

describe('a 25-minute session from 23:50', () => {
  const totals = sumSessions([buildSession({ date: '2027-01-09', startMinute: 23 * 60 + 50 })]);

  test('covers the hours on both sides of midnight', () => {
    expect(Object.fromEntries(totals.minutesByHour)).toEqual({ 23: 10, 0: 15 });
  });

  test('counts for its start date', () => {
    expect(Object.fromEntries(totals.minutesByDate)).toEqual({ '2027-01-09': 25 });
  });
});

test('counts the minutes of an abandoned session, but no active date', () => {
  const totals = sumSessions([buildSession({ state: 'abandoned', actualFocusSec: 659 })]);

  expect(totals).toMatchObject({ minutes: 10, completedCount: 0, activeDates: new Set() });
});

test('merges the totals of all months', () => {
  const months = groupSessionsByMonth([
    buildSession({ date: '2025-06-01', energyAtStart: 'high', plannedFocusMin: 50 }),
    buildSession({ date: '2026-12-31', energyAtStart: 'low' }),
    buildSession({
      date: '2027-01-01',
      energyAtStart: 'high',
      state: 'abandoned',
      actualFocusSec: 300,
    }),
  ]);

  expect(sumMonths(months)).toMatchObject({
    minutes: 80,
    sessionCount: 3,
    completedCount: 2,
    activeDates: new Set(['2025-06-01', '2026-12-31']),
    minutesByTask: new Map([['task', 80]]),
    minutesByHour: new Map([[10, 80]]),
    minutesByEnergy: new Map([
      ['high', 55],
      ['low', 25],
    ]),
  });
});

test('reuses the totals of a month that a new session did not change', () => {
  const before = groupSessionsByMonth([buildSession({ date: '2026-12-31' })]);

  const after = putSession(before, buildSession({ date: '2027-01-01' }));

  expect(getMonthTotals(after, '2026-12')).toBe(getMonthTotals(before, '2026-12'));
});
