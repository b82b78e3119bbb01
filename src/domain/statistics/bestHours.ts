import { HOURS_PER_DAY } from './sessionTotals';

/** Returns the 24 hours of a day that starts at `dayStartHour`, in order. */
export function listHoursOfDay(dayStartHour: number): number[] {
  return Array.from(
    { length: HOURS_PER_DAY },
    (_, index) => (dayStartHour + index) % HOURS_PER_DAY,
  );
}

/**
 * Returns the two consecutive hours with the most minutes, without an hour that has none.
 * A tie goes to the earlier hours of the day.
 */
export function findBestHours(minutesByHour: Map<number, number>, dayStartHour: number): number[] {
  const getMinutes = (hour: number) => minutesByHour.get(hour) ?? 0;
  const getNextHour = (hour: number) => (hour + 1) % HOURS_PER_DAY;
  const sumPair = (hour: number) => getMinutes(hour) + getMinutes(getNextHour(hour));
  const startHour = listHoursOfDay(dayStartHour).reduce((best, hour) =>
    sumPair(hour) > sumPair(best) ? hour : best,
  );
  return [startHour, getNextHour(startHour)].filter((hour) => getMinutes(hour) > 0);
}
