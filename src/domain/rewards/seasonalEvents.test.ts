import bundledFlags from './featureFlags.json';
import {
  advanceEvents,
  countRemainingDays,
  getEventCount,
  parseSeasonalEvents,
  SEASONAL_EVENTS,
} from './seasonalEvents';
import { buildData, buildSession, TODAY } from '../../../test/builders';
import { INITIAL_PROGRESS } from '../schemas/progress';

const [januaryEvent] = bundledFlags.seasonalEvents;

test('bundles four valid events for 2027', () => {
  const startMonths = SEASONAL_EVENTS.map(({ startsOn }) => startsOn.slice(0, 7));

  expect(startMonths).toEqual(['2027-01', '2027-04', '2027-07', '2027-10']);
});

test.each([undefined, null, {}, 'text', { seasonalEvents: [] }])('%j has no events', (flags) => {
  expect(parseSeasonalEvents(flags)).toEqual([]);
});

test.each([
  ['an end before its start', { endsOn: '2027-01-03' }],
  ['an impossible date', { endsOn: '2027-02-30' }],
  ['an unknown metric', { goal: { metric: 'steps', target: 1 } }],
  ['the challenge metric', { goal: { metric: 'completedChallenges', target: 1 } }],
  ['a target of 0', { goal: { metric: 'finishedTasks', target: 0 } }],
  ['an unknown badge', { rewardBadge: 'finisher' }],
  ['a missing translation', { name: { en: 'Fresh Start' } }],
  ['a duplicate code', { code: januaryEvent.code }],
])('an event with %s invalidates the flags', (_, fields) => {
  const seasonalEvents = [januaryEvent, { ...januaryEvent, code: 'other', ...fields }];

  expect(parseSeasonalEvents({ seasonalEvents })).toEqual([]);
});

test.each([
  ['2027-01-03', 0],
  ['2027-01-04', 1],
  ['2027-01-31', 1],
  ['2027-02-01', 0],
])('a session on %s adds %i to the event of 4 to 31 January', (date, expectedCount) => {
  const progress = advanceEvents(INITIAL_PROGRESS, { completedSessions: 1 }, date);

  expect(getEventCount(progress, SEASONAL_EVENTS[0])).toBe(expectedCount);
});

test.each([
  ['2027-01-10', 22],
  ['2027-01-31', 1],
])('on %s the January event has %i days left', (today, expectedCount) => {
  expect(countRemainingDays(SEASONAL_EVENTS[0], today)).toBe(expectedCount);
});

describe('with an empty flag file', () => {
  beforeEach(() => {
    jest.resetModules();
    jest.doMock('./featureFlags.json', () => ({}));
  });

  test('no event is active', () => {
    expect(jest.requireActual('./seasonalEvents').listActiveEvents(TODAY)).toEqual([]);
  });

  test('a session advances no event', () => {
    const { rewardEndedSession } = jest.requireActual('./grantRewards');

    expect(rewardEndedSession(buildData(), buildSession()).progress.eventCounts).toEqual({});
  });

  test('only the unlocked seasonal badges are listed', () => {
    const progress = { ...INITIAL_PROGRESS, badges: [{ code: 'spring2027', unlockedAtMs: 0 }] };

    const badges = jest.requireActual('./badges').listBadgeStatuses(progress, TODAY);

    expect(badges.filter(({ isSeasonal }) => isSeasonal)).toMatchObject([{ code: 'spring2027' }]);
  });
});
