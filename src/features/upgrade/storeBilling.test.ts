import { createStoreBilling, PRO_PRODUCT_ID } from './storeBilling';
import type { StoreErrorCode, StorePlan, StorePurchase } from '../../../modules/store-billing';

function buildPlan(fields: Partial<StorePlan> = {}): StorePlan {
  return { isPromotional: false, offerToken: 'base', price: '£2.49', period: 'P1M', ...fields };
}

function buildPurchase(fields: Partial<StorePurchase> = {}): StorePurchase {
  const defaults = { productId: PRO_PRODUCT_ID, token: 'token', isAcknowledged: true };
  return { ...defaults, state: 'active', ...fields };
}

function createStoreError(code: StoreErrorCode) {
  return Object.assign(new Error(code), { code });
}

/** `purchases` is the device's cache, and also the reply to the payment sheet. */
function setUpBilling({ plans = [buildPlan()], purchases = [] as StorePurchase[] } = {}) {
  const subscription = { remove: jest.fn() };
  const storeModule = {
    getPlans: jest.fn().mockResolvedValue(plans),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    launchPurchase: jest.fn().mockResolvedValue(purchases),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    openSubscriptionSettings: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue(subscription),
  };
  return { storeModule, subscription, billing: createStoreBilling(storeModule) };
}

describe('getOffer', () => {
  test.each([
    ['P1W', { unit: 'week', count: 1 }],
    ['P7D', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('returns the store’s price and the period %s', async (period, expectedPeriod) => {
    const { billing } = setUpBilling({ plans: [buildPlan({ period })] });

    expect(await billing.getOffer()).toEqual({ price: '£2.49', period: expectedPeriod });
  });

  test.each([
    ['no plan', []],
    ['a period in days', [buildPlan({ period: 'P3D' })]],
    ['a malformed period', [buildPlan({ period: '' })]],
  ])('fails if the store returns %s', async (_, plans) => {
    expect(await setUpBilling({ plans }).billing.getOffer()).toBe('failed');
  });

  test('reports a network error as offline', async () => {
    const { billing, storeModule } = setUpBilling();
    storeModule.getPlans.mockRejectedValue(createStoreError('ERR_OFFLINE'));

    expect(await billing.getOffer()).toBe('offline');
  });
});

describe('purchase', () => {
  test('buys the base plan, not a trial', async () => {
    const trial = buildPlan({ isPromotional: true, offerToken: 'trial' });
    const { billing, storeModule } = setUpBilling({ plans: [trial, buildPlan()] });

    await billing.purchase();

    expect(storeModule.launchPurchase).toHaveBeenCalledWith(PRO_PRODUCT_ID, 'base');
  });

  test.each([
    ['active', 'purchased'],
    ['pending', 'pending'],
    ['unverified', 'failed'],
  ])('maps the state %s to %s', async (state, expectedResult) => {
    const { billing } = setUpBilling({ purchases: [buildPurchase({ state })] });

    expect(await billing.purchase()).toBe(expectedResult);
  });

  test.each([
    ['ERR_CANCELLED', 'cancelled'],
    ['ERR_OFFLINE', 'offline'],
    ['ERR_STORE', 'failed'],
  ])('maps the error %s to %s', async (code, expectedResult) => {
    const { billing, storeModule } = setUpBilling();
    storeModule.launchPurchase.mockRejectedValue(createStoreError(code));

    expect(await billing.purchase()).toBe(expectedResult);
  });

  test('grants a subscription that the account already owns', async () => {
    const { billing, storeModule } = setUpBilling({ purchases: [buildPurchase()] });
    storeModule.launchPurchase.mockRejectedValue(createStoreError('ERR_ALREADY_OWNED'));

    expect(await billing.purchase()).toBe('purchased');
  });
});

describe('acknowledgement', () => {
  const newPurchase = buildPurchase({ isAcknowledged: false });

  test('follows a successful purchase', async () => {
    const { billing, storeModule } = setUpBilling({ purchases: [newPurchase] });

    await billing.purchase();

    expect(storeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test.each([
    ['a renewal', 'active'],
    ['a refunded transaction', 'ended'],
  ])('follows a query that finds %s', async (_, state) => {
    const { billing, storeModule } = setUpBilling({ purchases: [{ ...newPurchase, state }] });

    await billing.isPro();

    expect(storeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test.each([
    ['is pending', { state: 'pending' }],
    ['is unverified', { state: 'unverified' }],
    ['is already acknowledged', { isAcknowledged: true }],
  ])('is skipped for a purchase that %s', async (_, fields) => {
    const { billing, storeModule } = setUpBilling({ purchases: [{ ...newPurchase, ...fields }] });

    await billing.isPro();

    expect(storeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('does not withhold the upgrade when it fails', async () => {
    const { billing, storeModule } = setUpBilling({ purchases: [newPurchase] });
    storeModule.acknowledgePurchase.mockRejectedValue(createStoreError('ERR_OFFLINE'));

    expect(await billing.purchase()).toBe('purchased');
  });

  test('is repeated by the next query after a failure', async () => {
    const { billing, storeModule } = setUpBilling({ purchases: [newPurchase] });
    storeModule.acknowledgePurchase.mockRejectedValueOnce(createStoreError('ERR_OFFLINE'));
    await billing.purchase();

    await billing.isPro();

    expect(storeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('isPro', () => {
  test.each([
    ['a renewal', true, [buildPurchase({ state: 'ended' }), buildPurchase({ token: 'next' })]],
    ['an expiry', false, []],
    ['a refund', false, [buildPurchase({ state: 'ended' })]],
    ['a pending payment', false, [buildPurchase({ state: 'pending' })]],
    ['a purchase of another product', false, [buildPurchase({ productId: 'other' })]],
    ['a failed verification', null, [buildPurchase({ state: 'unverified' })]],
  ])('after %s is %s', async (_, expectedStatus, purchases) => {
    expect(await setUpBilling({ purchases }).billing.isPro()).toBe(expectedStatus);
  });

  test('is true offline while the device’s cache has the purchase', async () => {
    const { billing, storeModule } = setUpBilling({ purchases: [buildPurchase()] });
    storeModule.getPlans.mockRejectedValue(createStoreError('ERR_OFFLINE'));

    expect(await billing.isPro()).toBe(true);
  });

  test('is null offline when the device’s cache may have missed a renewal', async () => {
    const { billing, storeModule } = setUpBilling({ purchases: [] });
    storeModule.getPlans.mockRejectedValue(createStoreError('ERR_OFFLINE'));

    expect(await billing.isPro()).toBeNull();
  });

  test('is null if the query fails', async () => {
    const { billing, storeModule } = setUpBilling();
    storeModule.getPurchases.mockRejectedValue(createStoreError('ERR_STORE'));

    expect(await billing.isPro()).toBeNull();
  });

  test('never asks for a sign-in', async () => {
    const { billing, storeModule } = setUpBilling();

    await billing.isPro();

    expect(storeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('finds a purchase that the sign-in adds to the cache', async () => {
    const { billing, storeModule } = setUpBilling();
    storeModule.syncPurchases.mockImplementation(async () => {
      storeModule.getPurchases.mockResolvedValue([buildPurchase()]);
    });

    expect(await billing.restore()).toBe('restored');
  });

  test('finds nothing for an account without a subscription', async () => {
    expect(await setUpBilling().billing.restore()).toBe('notFound');
  });

  test('reports an empty cache as offline if the store is unreachable', async () => {
    const { billing, storeModule } = setUpBilling();
    storeModule.getPlans.mockRejectedValue(createStoreError('ERR_OFFLINE'));

    expect(await billing.restore()).toBe('offline');
  });

  test('reports a cancelled sign-in', async () => {
    const { billing, storeModule } = setUpBilling();
    storeModule.syncPurchases.mockRejectedValue(createStoreError('ERR_CANCELLED'));

    expect(await billing.restore()).toBe('cancelled');
  });
});

test('openSubscriptionSettings resolves to false if the store does not open', async () => {
  const { billing, storeModule } = setUpBilling();
  storeModule.openSubscriptionSettings.mockRejectedValue(createStoreError('ERR_STORE'));

  expect(await billing.openSubscriptionSettings()).toBe(false);
});

test('subscribe forwards the store’s updates until it is unsubscribed', () => {
  const { billing, storeModule, subscription } = setUpBilling();
  const listener = jest.fn();

  billing.subscribe(listener)();

  expect(storeModule.addListener).toHaveBeenCalledWith('onPurchasesChange', listener);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
