import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { buildData, buildTask } from '../builders';
import { launchApp, pressControl } from '../launchApp';

/** Launches the app on each of 14 days, and completes a 25/5 session unless the day is missed. */
async function simulateFortnight({ isPro = false, missedDayIndex = -1 }) {
  let app = await launchApp({ data: buildData({ tasks: [buildTask()], settings: { isPro } }) });
  for (let dayIndex = 0; dayIndex < 14; dayIndex += 1) {
    if (dayIndex !== missedDayIndex) {
      await pressControl('Quick start 25/5');
      await app.advanceClock(25 * MINUTE_MS);
      await pressControl('Skip break');
    }
    app.kill();
    app.services.clock.advanceBy(dayIndex < 13 ? DAY_MS - 25 * MINUTE_MS : 0);
    app = await launchApp({ services: app.services });
  }
}

test('an upgraded user who focuses daily has a streak of 14 and a rhythm of 100', async () => {
  await simulateFortnight({ isPro: true });

  expect(screen.getByLabelText('Streak: 14 days')).toBeOnTheScreen();
  expect(screen.getByText('490 / 600 XP')).toBeOnTheScreen();
  await pressControl('Progress', 'tab');
  expect(screen.getByRole('button', { name: /Rhythm.*100/ })).toBeOnTheScreen();
});

test('a free user who misses the tenth day has a streak of 4 and a rhythm of 95', async () => {
  await simulateFortnight({ missedDayIndex: 9 });

  expect(screen.getByLabelText('Streak: 4 days')).toBeOnTheScreen();
  await pressControl('Progress', 'tab');
  expect(screen.getByRole('button', { name: /Rhythm.*95/ })).toBeOnTheScreen();
});
