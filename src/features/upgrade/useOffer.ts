import { useEffect, useState } from 'react';

import type { BillingFailure, Offer } from '@/shared/services/billing';
import { useServices } from '@/shared/store/RuntimeContext';

export type OfferState = Offer | BillingFailure | 'loading';

/** Loads the store's offer on mount, and again after each `reloadOffer`. */
export function useOffer() {
  const { billing } = useServices();
  const [offer, setOffer] = useState<OfferState>('loading');

  useEffect(() => {
    if (offer === 'loading') void billing.getOffer().then(setOffer);
  }, [billing, offer]);

  return { offer, reloadOffer: () => setOffer('loading') };
}
