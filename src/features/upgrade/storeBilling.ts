import type {
  Billing,
  BillingFailure,
  PurchaseResult,
  RestoreResult,
} from '@/shared/services/billing';

import { createOffer, findBasePlan } from './storeOffer';
import type { StoreErrorCode, StoreModule, StorePurchase } from '../../../modules/store-billing';

/** The id of the subscription in App Store Connect and in the Play Console. */
export const PRO_PRODUCT_ID = 'ringlow_pro';

type Entitlement = 'active' | 'pending' | 'unverified' | 'none';

const PURCHASE_RESULTS: Record<Entitlement, PurchaseResult> = {
  active: 'purchased',
  pending: 'pending',
  unverified: 'failed',
  none: 'failed',
};

const RESTORE_RESULTS: Record<Entitlement, RestoreResult> = {
  active: 'restored',
  pending: 'pending',
  unverified: 'failed',
  none: 'notFound',
};

const PRO_STATUSES: Record<Entitlement, boolean | null> = {
  active: true,
  pending: false,
  unverified: null,
  none: false,
};

function hasErrorCode(error: unknown, code: StoreErrorCode): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

function toFailure(error: unknown): BillingFailure {
  return hasErrorCode(error, 'ERR_OFFLINE') ? 'offline' : 'failed';
}

function toCancellationOrFailure(error: unknown): 'cancelled' | BillingFailure {
  return hasErrorCode(error, 'ERR_CANCELLED') ? 'cancelled' : toFailure(error);
}

/** Never compares dates with the device clock: the store alone knows about grace periods. */
function getEntitlement(purchases: StorePurchase[]): Entitlement {
  const states = new Set(purchases.map((purchase) => purchase.state));
  if (states.has('active')) return 'active';
  if (states.has('pending')) return 'pending';
  return states.has('unverified') ? 'unverified' : 'none';
}

function needsAcknowledgement({ state, isAcknowledged }: StorePurchase): boolean {
  return !isAcknowledged && (state === 'active' || state === 'ended');
}

/** The production `Billing`. It makes every decision; `storeModule` only talks to the store. */
export function createStoreBilling(storeModule: StoreModule): Billing {
  /**
   * Acknowledges the paid `purchases`, since Play refunds an unacknowledged one after three days.
   * A failed acknowledgement does not withhold the upgrade, and the next query repeats it.
   */
  async function processPurchases(purchases: StorePurchase[]): Promise<Entitlement> {
    const proPurchases = purchases.filter(({ productId }) => productId === PRO_PRODUCT_ID);
    for (const { token } of proPurchases.filter(needsAcknowledgement)) {
      await storeModule.acknowledgePurchase(token).catch(() => undefined);
    }
    return getEntitlement(proPurchases);
  }

  /**
   * The device's cache misses a renewal while offline, so a missing entitlement counts only if a
   * network request to the store succeeds too. Rejects otherwise.
   */
  async function queryEntitlement(): Promise<Entitlement> {
    const entitlement = await processPurchases(await storeModule.getPurchases());
    if (entitlement === 'none') await storeModule.getPlans(PRO_PRODUCT_ID);
    return entitlement;
  }

  async function purchaseBasePlan(): Promise<Entitlement> {
    const plan = findBasePlan(await storeModule.getPlans(PRO_PRODUCT_ID));
    if (!plan) return 'none';
    try {
      return processPurchases(await storeModule.launchPurchase(PRO_PRODUCT_ID, plan.offerToken));
    } catch (error) {
      if (hasErrorCode(error, 'ERR_ALREADY_OWNED')) return queryEntitlement();
      throw error;
    }
  }

  return {
    async getOffer() {
      try {
        return createOffer(await storeModule.getPlans(PRO_PRODUCT_ID)) ?? 'failed';
      } catch (error) {
        return toFailure(error);
      }
    },

    async purchase() {
      try {
        return PURCHASE_RESULTS[await purchaseBasePlan()];
      } catch (error) {
        return toCancellationOrFailure(error);
      }
    },

    async restore() {
      try {
        await storeModule.syncPurchases();
        return RESTORE_RESULTS[await queryEntitlement()];
      } catch (error) {
        return toCancellationOrFailure(error);
      }
    },

    async isPro() {
      try {
        return PRO_STATUSES[await queryEntitlement()];
      } catch {
        return null;
      }
    },

    async openSubscriptionSettings() {
      try {
        await storeModule.openSubscriptionSettings(PRO_PRODUCT_ID);
        return true;
      } catch {
        return false;
      }
    },

    subscribe(listener) {
      const subscription = storeModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
