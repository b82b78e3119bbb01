import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, Offer } from '@/shared/services/billing';

const FAKE_OFFER: Offer = { price: '€2.99', period: { unit: 'month', count: 1 } };

/** `unavailable` also fails to load the offer. `hang` delays replies until the outcome changes. */
export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'fail',
  'pending',
  'offline',
  'unavailable',
  'hang',
] as const;

type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBillingState {
  outcome: BillingOutcome;
  /** Null until a purchase or a switch sets it. Until then the app keeps its cached status. */
  isEntitled: boolean | null;
}

export const INITIAL_BILLING_STATE: FakeBillingState = { outcome: 'succeed', isEntitled: null };

const REFUSALS = {
  cancel: 'cancelled',
  fail: 'failed',
  pending: 'pending',
  offline: 'offline',
  unavailable: 'failed',
} as const;

/** A store with one fixed offer, whose replies follow `state`. */
export function createFakeBilling(
  state: StoreApi<FakeBillingState> = createStore(() => INITIAL_BILLING_STATE),
) {
  function waitForStateChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = state.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function waitForOutcome(): Promise<Exclude<BillingOutcome, 'hang'>> {
    const { outcome } = state.getState();
    return outcome === 'hang' ? waitForStateChange().then(waitForOutcome) : outcome;
  }

  async function isReplying(): Promise<boolean> {
    return !['fail', 'offline', 'unavailable'].includes(await waitForOutcome());
  }

  const billing: Billing = {
    async getOffer() {
      const outcome = await waitForOutcome();
      return outcome === 'offline' || outcome === 'unavailable' ? REFUSALS[outcome] : FAKE_OFFER;
    },

    async purchase() {
      const outcome = await waitForOutcome();
      if (outcome !== 'succeed') return REFUSALS[outcome];
      state.setState({ isEntitled: true });
      return 'purchased';
    },

    async restore() {
      const outcome = await waitForOutcome();
      if (outcome !== 'succeed') return REFUSALS[outcome];
      return state.getState().isEntitled ? 'restored' : 'notFound';
    },

    isPro: async () => ((await isReplying()) ? state.getState().isEntitled : null),

    openSubscriptionSettings: isReplying,

    subscribe: (listener) =>
      state.subscribe((current, previous) => {
        if (current.isEntitled !== previous.isEntitled) listener();
      }),
  };

  return {
    ...billing,
    setOutcome: (outcome: BillingOutcome) => state.setState({ outcome }),
    /** Simulates an approval or renewal with true, and an expiry or refund with false. */
    setEntitled: (isEntitled: boolean) => state.setState({ isEntitled }),
  };
}
