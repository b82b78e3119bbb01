import { toLocalTime } from './dateKey';
import { isQuietTime } from './quietHours';

const OVERNIGHT = { quietHoursOn: true, quietStart: 22 * 60, quietEnd: 7 * 60 };

function getTimeMs(hour: number, minute = 0) {
  return toLocalTime('2027-01-10', hour * 60 + minute).getTime();
}

test.each([
  [21, 59, false],
  [22, 0, true],
  [6, 59, true],
  [7, 0, false],
])('with quiet hours 22:00 to 07:00, %i:%i is quiet: %s', (hour, minute, expected) => {
  expect(isQuietTime(getTimeMs(hour, minute), OVERNIGHT)).toBe(expected);
});

test('a range within one day excludes the night', () => {
  const afternoon = { quietHoursOn: true, quietStart: 13 * 60, quietEnd: 15 * 60 };

  expect([14, 23].map((hour) => isQuietTime(getTimeMs(hour), afternoon))).toEqual([true, false]);
});

test('no time is quiet while quiet hours are off', () => {
  expect(isQuietTime(getTimeMs(23), { ...OVERNIGHT, quietHoursOn: false })).toBe(false);
});
