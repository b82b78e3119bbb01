import { calculateSessionXp, getLevelStatus } from './experience';
import { buildSession } from '../../../test/builders';

test.each([
  ['completed', 1500, 0, 35],
  ['completed', 1499, 0, 34],
  ['completed', 1500, 2, 39],
  ['abandoned', 600, 0, 10],
  ['abandoned', 59, 0, 0],
  ['abandoned', 60, 3, 7],
] as const)(
  'a %s session of %i s with %i subtasks earns %i XP',
  (state, actualFocusSec, subtaskCount, expectedXp) => {
    const session = buildSession({ state, actualFocusSec });

    expect(calculateSessionXp(session, subtaskCount)).toBe(expectedXp);
  },
);

test.each([
  [0, 0],
  [99, 0],
  [100, 1],
  [299, 1],
  [300, 2],
  [599, 2],
  [600, 3],
  [504_999, 99],
  [505_000, 100],
])('%i XP is level %i', (xp, expectedLevel) => {
  expect(getLevelStatus(xp).level).toBe(expectedLevel);
});

test('measures the level fraction from the threshold of the current level', () => {
  expect(getLevelStatus(1310)).toEqual({ level: 4, nextLevelXp: 1500, fraction: 0.62 });
});
