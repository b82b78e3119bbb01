import { act, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/fakes/billing';
import { buildData } from '../../../test/builders';
import { launchApp, pressControl, settleApp } from '../../../test/launchApp';

const PURCHASE_LABEL = 'Upgrade · €2.99 a month';

async function openUpgrade({ outcome = 'succeed', isPro = false } = {}) {
  const billing = createFakeBilling();
  billing.setOutcome(outcome);
  const data = buildData({ settings: { isPro } });
  const app = await launchApp({ path: '/upgrade', data, services: { billing } });
  return { ...app, billing, getProStatus: () => app.getData().settings.isPro };
}

describe('the offer', () => {
  test('shows the price, the period and the renewal terms', async () => {
    await openUpgrade();

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
    expect(screen.getByText(/Renews automatically unless you cancel/)).toBeOnTheScreen();
  });

  test('is busy until the store replies', async () => {
    await openUpgrade({ outcome: 'hang' });

    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();
  });

  test.each([
    ['offline', /store can’t be reached/],
    ['unavailable', /price could not be loaded/],
  ])('explains that the store is %s', async (outcome, expectedMessage) => {
    await openUpgrade({ outcome });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('loads on Retry once the connection is back', async () => {
    const { billing } = await openUpgrade({ outcome: 'offline' });
    billing.setOutcome('succeed');

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('links to the terms of use', async () => {
    await openUpgrade();

    await pressControl('Terms of use', 'link');

    expect(screen.getByRole('heading', { name: 'Renewing and cancelling' })).toBeOnTheScreen();
  });

  test('links to the privacy statement', async () => {
    const { getPathname } = await openUpgrade();

    await pressControl('Privacy', 'link');

    expect(getPathname()).toBe('/settings/about');
  });
});

describe('a purchase', () => {
  test('upgrades the user when it succeeds', async () => {
    const { getProStatus } = await openUpgrade();

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByRole('heading', { name: 'You have Ringlow Pro' })).toBeOnTheScreen();
    expect(getProStatus()).toBe(true);
  });

  test('blocks further requests while it runs', async () => {
    const { billing } = await openUpgrade();
    billing.setOutcome('hang');

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  test('shows no error when it is cancelled', async () => {
    await openUpgrade({ outcome: 'cancel' });

    await pressControl(PURCHASE_LABEL);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });

  test.each([
    ['fail', /did not go through/],
    ['offline', /store can’t be reached/],
    ['pending', /payment is pending/],
  ])('explains the outcome %s and grants nothing', async (outcome, expectedMessage) => {
    const { billing, getProStatus } = await openUpgrade();
    billing.setOutcome(outcome);

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getProStatus()).toBe(false);
  });

  test('upgrades the user when a pending payment is approved', async () => {
    const { billing } = await openUpgrade({ outcome: 'pending' });
    await pressControl(PURCHASE_LABEL);

    act(() => billing.setEntitled(true));
    await settleApp();

    expect(screen.getByRole('heading', { name: 'You have Ringlow Pro' })).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  test('upgrades a user whose account has the subscription', async () => {
    const { billing } = await openUpgrade();
    jest.spyOn(billing, 'restore').mockResolvedValue('restored');

    await pressControl('Restore purchase');

    expect(screen.getByRole('heading', { name: 'You have Ringlow Pro' })).toBeOnTheScreen();
  });

  test('shows no error when the sign-in is cancelled', async () => {
    await openUpgrade({ outcome: 'cancel' });

    await pressControl('Restore purchase');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['succeed', /Nothing to restore/],
    ['fail', /could not be restored/],
    ['offline', /store can’t be reached/],
  ])('grants nothing without a subscription on the outcome %s', async (outcome, expectedText) => {
    const { billing, getProStatus } = await openUpgrade();
    billing.setOutcome(outcome);

    await pressControl('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(getProStatus()).toBe(false);
  });
});

describe('an upgraded user', () => {
  test('sees the subscription while offline', async () => {
    await openUpgrade({ isPro: true, outcome: 'offline' });

    expect(screen.getByRole('heading', { name: 'You have Ringlow Pro' })).toBeOnTheScreen();
  });

  test('manages the subscription in the store', async () => {
    const { billing } = await openUpgrade({ isPro: true });
    const openSubscriptionSettings = jest.spyOn(billing, 'openSubscriptionSettings');

    await pressControl('Manage subscription');

    expect(openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });

  test('is told where to cancel if the store does not open', async () => {
    await openUpgrade({ isPro: true, outcome: 'fail' });

    await pressControl('Manage subscription');

    expect(screen.getByRole('alert')).toHaveTextContent(/Look under Subscriptions/);
  });
});
