import { findBestHours } from './bestHours';

test.each<[string, Record<number, number>, number[]]>([
  ['nothing without minutes', {}, []],
  ['one hour if its neighbours are empty', { 9: 25 }, [9]],
  ['the best pair rather than the best single hour', { 9: 40, 10: 40, 15: 60 }, [9, 10]],
  ['a pair across midnight', { 23: 30, 0: 30, 12: 50 }, [23, 0]],
  ['the earlier hour of a tie', { 2: 25, 15: 25 }, [2]],
])('returns %s', (_, minutes, expectedHours) => {
  const entries = Object.entries(minutes).map(([hour, value]) => [Number(hour), value] as const);

  expect(findBestHours(new Map(entries), 0)).toEqual(expectedHours);
});

test('orders a tie from the start of the day', () => {
  const minutesByHour = new Map([2, 15].map((hour) => [hour, 25]));

  expect(findBestHours(minutesByHour, 4)).toEqual([15]);
});
