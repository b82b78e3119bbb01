import { HOUR_MS } from '@/domain/time';

const FIELD_NAMES = ['FullYear', 'Month', 'Date', 'Hours', 'Minutes'];

/**
 * Makes the local getters of `Date` report UTC+`offsetHours`, until `jest.restoreAllMocks`.
 * A Jest test cannot change the real zone, because its `process.env` is a copy.
 */
export function simulateUtcOffset(offsetHours: number) {
  for (const name of FIELD_NAMES) {
    jest.spyOn(Date.prototype, `get${name}`).mockImplementation(function getLocalField() {
      return new Date(this.getTime() + offsetHours * HOUR_MS)[`getUTC${name}`]();
    });
  }
}
