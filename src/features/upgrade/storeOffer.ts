import type { BillingPeriod, Offer } from '@/shared/services/billing';

import type { StorePlan } from '../../../modules/store-billing';

const DAYS_PER_WEEK = 7;

/** Parses an ISO 8601 `duration`. Returns null unless it is whole weeks, months or years. */
function parsePeriod(duration: string): BillingPeriod | null {
  const [, digits, designator] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const count = Number(digits);
  if (designator === 'Y') return { unit: 'year', count };
  if (designator === 'M') return { unit: 'month', count };
  if (designator === 'W') return { unit: 'week', count };
  // StoreKit can report a week as seven days.
  return count % DAYS_PER_WEEK === 0 ? { unit: 'week', count: count / DAYS_PER_WEEK } : null;
}

/** Returns the plan without a trial or discount, so that the price shown is the price charged. */
export function findBasePlan(plans: StorePlan[]): StorePlan | undefined {
  return plans.find((plan) => !plan.isPromotional);
}

export function createOffer(plans: StorePlan[]): Offer | null {
  const plan = findBasePlan(plans);
  if (!plan) return null;
  const period = parsePeriod(plan.period);
  return period && { price: plan.price, period };
}
