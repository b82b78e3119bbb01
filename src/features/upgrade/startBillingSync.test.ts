import { AppState } from 'react-native';

import { createFakeBilling } from '../../../dev/fakes/billing';
import { buildData, NOW_MS } from '../../../test/builders';
import { flushAsyncWork, launchRuntime } from '../../../test/launchRuntime';

async function launchWithBilling({ isPro, isEntitled = null, outcome = 'succeed' }) {
  const billing = createFakeBilling();
  billing.setOutcome(outcome);
  if (isEntitled !== null) billing.setEntitled(isEntitled);
  jest.mocked(AppState.addEventListener).mockClear();
  const data = buildData({ settings: { isPro } });
  const runtime = await launchRuntime({ data, services: { billing } });
  return { ...runtime, billing, getSettings: () => runtime.getData().settings };
}

async function enterForeground() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  await flushAsyncWork();
}

test('caches the store’s entitlement and the time of the reply at launch', async () => {
  const { getSettings } = await launchWithBilling({ isPro: false, isEntitled: true });

  expect(getSettings()).toMatchObject({ isPro: true, proCheckedAt: NOW_MS });
});

test.each(['offline', 'fail'])('keeps the cached status on the outcome %s', async (outcome) => {
  const { getSettings } = await launchWithBilling({ isPro: true, isEntitled: false, outcome });

  expect(getSettings()).toMatchObject({ isPro: true, proCheckedAt: null });
});

test('clears the status when the store reports an expiry or refund', async () => {
  const { billing, getSettings } = await launchWithBilling({ isPro: true, isEntitled: true });

  billing.setEntitled(false);
  await flushAsyncWork();

  expect(getSettings().isPro).toBe(false);
});

test('asks the store again on a return to the foreground', async () => {
  const { billing, getSettings } = await launchWithBilling({
    isPro: true,
    isEntitled: false,
    outcome: 'offline',
  });
  billing.setOutcome('succeed');

  await enterForeground();

  expect(getSettings().isPro).toBe(false);
});

test('discards a reply that was requested before a purchase', async () => {
  const { billing, actions, getSettings } = await launchWithBilling({
    isPro: false,
    isEntitled: false,
    outcome: 'hang',
  });

  actions.recordProStatus(true);
  billing.setOutcome('succeed');
  await flushAsyncWork();

  expect(getSettings().isPro).toBe(true);
});

test('discards a reply that arrives after the reply to a later request', async () => {
  const { billing, getSettings } = await launchWithBilling({ isPro: true });
  jest
    .spyOn(billing, 'isPro')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, false)))
    .mockResolvedValueOnce(true);

  await enterForeground();
  await enterForeground();
  await flushAsyncWork(1000);

  expect(getSettings().isPro).toBe(true);
});

test('keeps the upgrade when all data is deleted', async () => {
  const { actions, getSettings } = await launchWithBilling({ isPro: false, isEntitled: true });

  await actions.deleteAllData();

  expect(getSettings().isPro).toBe(true);
});
