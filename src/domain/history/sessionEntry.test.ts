import { applySessionEntry, createSessionEndingAt, createSessionEntrySchema } from './sessionEntry';
import { buildData, buildSession, NOW_MS, TODAY } from '../../../test/builders';
import { toLocalTime } from '../dateKey';
import { HOUR_MS } from '../time';

const YESTERDAY = '2027-01-09';
const ENTRY = { date: YESTERDAY, startMinute: 9 * 60, plannedFocusMin: 50, actualFocusMin: 50 };

/** Validates a 25-minute entry at `NOW_MS`, and returns the names of the invalid fields. */
function listInvalidFields(fields, dayStartHour = 0) {
  const schema = createSessionEntrySchema(buildSession(), dayStartHour, () => NOW_MS);
  const values = { ...ENTRY, plannedFocusMin: '25', actualFocusMin: '25', ...fields };
  return schema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  [24, 'abandoned'],
  [25, 'completed'],
])('%i of 50 minutes is %s', (actualFocusMin, expectedState) => {
  const session = applySessionEntry(buildSession(), { ...ENTRY, actualFocusMin }, 0);

  expect(session).toMatchObject({ state: expectedState, outcome: expectedState });
});

test('a corrected session keeps the outcome of its rescue', () => {
  const rescues = [{ id: 'rescue', kind: 'split', minutes: 10, newDate: TODAY, atMs: NOW_MS }];

  expect(applySessionEntry(buildSession({ rescues }), ENTRY, 0).outcome).toBe('split');
});

test('unchanged minutes keep the stored seconds', () => {
  const session = buildSession({ actualFocusSec: 50 * 60 + 42 });

  expect(applySessionEntry(session, ENTRY, 0).actualFocusSec).toBe(50 * 60 + 42);
});

test('an unchanged start keeps the timestamp from another time zone', () => {
  const startedAtMs = NOW_MS - 30 * HOUR_MS;
  const session = buildSession({ date: ENTRY.date, startMinute: ENTRY.startMinute, startedAtMs });

  expect(applySessionEntry(session, ENTRY, 0).startedAtMs).toBe(startedAtMs);
});

test('a start before the day-start hour is in the night after its date', () => {
  const session = applySessionEntry(buildSession(), { ...ENTRY, startMinute: 2 * 60 }, 4);

  expect(session).toMatchObject({
    date: YESTERDAY,
    startedAtMs: toLocalTime(TODAY, 2 * 60).getTime(),
  });
});

test('a session logged at 03:00 counts for the previous date if the day starts at 04:00', () => {
  const { settings } = buildData({ settings: { dayStartHour: 4 } });
  const nowMs = toLocalTime(TODAY, 3 * 60).getTime();

  expect(createSessionEndingAt(nowMs, { id: 'id', taskId: 'task' }, settings).date).toBe(YESTERDAY);
});

test('accepts a session that ends now', () => {
  expect(listInvalidFields({ date: TODAY, startMinute: 9 * 60 + 35 })).toEqual([]);
});

test('refuses a session that ends in a minute', () => {
  expect(listInvalidFields({ date: TODAY, startMinute: 9 * 60 + 36 })).toEqual(['startMinute']);
});

test('refuses 02:00 today if the day starts at 04:00, since that night is still to come', () => {
  expect(listInvalidFields({ date: TODAY, startMinute: 2 * 60 }, 4)).toEqual(['startMinute']);
});

test('refuses a date that has no valid timestamp', () => {
  expect(listInvalidFields({ date: '1969-06-01' })).toEqual(['date']);
});

test.each([
  ['plannedFocusMin', '0'],
  ['plannedFocusMin', 'ten'],
  ['actualFocusMin', ''],
  ['actualFocusMin', '721'],
])('refuses %s "%s"', (field, text) => {
  expect(listInvalidFields({ [field]: text })).toEqual([field]);
});
