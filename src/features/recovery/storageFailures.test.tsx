import { screen } from '@testing-library/react-native';

import { buildData, buildTask } from '../../../test/builders';
import { FakeStorage } from '../../../test/fakes/storage';
import { launchApp, pressControl } from '../../../test/launchApp';

const data = buildData({ tasks: [buildTask()] });

test('a failed read shows an error, and Retry opens the data', async () => {
  const storage = new FakeStorage();
  storage.isReadFailing = true;
  await launchApp({ data, services: { storage } });
  expect(screen.getByRole('heading', { name: 'Your data could not be opened' })).toBeOnTheScreen();

  storage.isReadFailing = false;
  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Draft report' })).toBeOnTheScreen();
});

test('a failed write shows a notice until Retry succeeds', async () => {
  const { services } = await launchApp({ data });
  services.storage.remainingWriteCount = 0;
  await pressControl('Done: Draft report', 'checkbox');
  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();

  services.storage.remainingWriteCount = Infinity;
  await pressControl('Retry');

  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test('a newer format asks for an update', async () => {
  const storage = new FakeStorage(new Map([['ringlow/v2/settings', '{}']]));

  await launchApp({ services: { storage } });

  expect(screen.getByRole('heading', { name: 'Update Ringlow' })).toBeOnTheScreen();
});
