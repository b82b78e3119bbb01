import { getDateKey } from '../dateKey';
import { getCurrentStreak, recordActiveDate } from './streak';
import { INITIAL_PROGRESS } from '../schemas/progress';

function recordDates(dates: string[]) {
  return dates.reduce(recordActiveDate, INITIAL_PROGRESS);
}

/** `times` are ISO timestamps. The tests run in America/New_York. */
function recordTimes(times: string[], dayStartHour = 0) {
  return recordDates(times.map((time) => getDateKey(Date.parse(time), dayStartHour)));
}

test('counts two sessions on one date once', () => {
  expect(recordDates(['2027-01-09', '2027-01-10', '2027-01-10']).streak).toBe(2);
});

test("keeps yesterday's streak until today ends", () => {
  expect(getCurrentStreak(recordDates(['2027-01-08', '2027-01-09']), '2027-01-10')).toBe(2);
});

test('is 0 after a missed date', () => {
  expect(getCurrentStreak(recordDates(['2027-01-07', '2027-01-08']), '2027-01-10')).toBe(0);
});

test('restarts at 1 after a missed date and keeps the best streak', () => {
  const progress = recordDates(['2027-01-07', '2027-01-08', '2027-01-10']);

  expect(progress).toMatchObject({ streak: 1, bestStreak: 2 });
});

describe('daylight saving', () => {
  test('continues across the 23-hour day', () => {
    const times = ['2027-03-13T23:30-05:00', '2027-03-14T23:30-04:00', '2027-03-15T00:10-04:00'];

    expect(recordTimes(times).streak).toBe(3);
  });

  test('resets if the 23-hour day is missed, although under 24 hours passed', () => {
    expect(recordTimes(['2027-03-13T23:50-05:00', '2027-03-15T00:10-04:00']).streak).toBe(1);
  });

  test('continues across the 25-hour day, although over 48 hours passed', () => {
    expect(recordTimes(['2027-11-06T00:10-04:00', '2027-11-07T23:50-05:00']).streak).toBe(2);
  });

  test('counts the 25-hour day once, although its sessions are over 24 hours apart', () => {
    expect(recordTimes(['2027-11-07T00:10-04:00', '2027-11-07T23:50-05:00']).streak).toBe(1);
  });
});

describe('a flight west over midnight, from 11 January back to 10 January', () => {
  const datesBeforeFlight = ['2027-01-09', '2027-01-10', '2027-01-11'];

  test('keeps the streak on arrival', () => {
    expect(getCurrentStreak(recordDates(datesBeforeFlight), '2027-01-10')).toBe(3);
  });

  test('counts the repeated dates once', () => {
    const datesAfterFlight = ['2027-01-10', '2027-01-11', '2027-01-12'];

    expect(recordDates([...datesBeforeFlight, ...datesAfterFlight]).streak).toBe(4);
  });
});

describe('sessions at noon on 8 January and at 00:30 on 10 January', () => {
  const times = ['2027-01-08T12:00-05:00', '2027-01-10T00:30-05:00'];

  test('form a streak if the day starts at 04:00', () => {
    expect(recordTimes(times, 4)).toMatchObject({ streak: 2, lastActiveDate: '2027-01-09' });
  });

  test('miss a date if the day starts at 00:00', () => {
    expect(recordTimes(times, 0)).toMatchObject({ streak: 1, lastActiveDate: '2027-01-10' });
  });
});
