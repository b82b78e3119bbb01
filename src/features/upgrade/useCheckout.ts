import { useState } from 'react';

import { useHaptics } from '@/shared/hooks/useHaptics';
import { useActions, useServices } from '@/shared/store/RuntimeContext';

import type { BillingNoticeKind } from './BillingNotice';

type CheckoutRequest = 'purchase' | 'restore';

/** Runs a purchase or a restore. Only a success changes the upgraded status. */
export function useCheckout() {
  const { billing } = useServices();
  const { recordProStatus } = useActions();
  const playHaptic = useHaptics();
  const [activeRequest, setActiveRequest] = useState<CheckoutRequest | null>(null);
  const [notice, setNotice] = useState<BillingNoticeKind | null>(null);

  async function sendRequest(request: CheckoutRequest): Promise<void> {
    setNotice(null);
    setActiveRequest(request);
    const result = await billing[request]();
    setActiveRequest(null);

    if (result === 'purchased' || result === 'restored') {
      recordProStatus(true);
      playHaptic('success');
    } else if (result === 'failed' || result === 'offline') {
      setNotice(result === 'offline' ? 'offline' : `${request}Failed`);
      playHaptic('error');
    } else if (result !== 'cancelled') {
      setNotice(result);
    }
  }

  return { activeRequest, notice, sendRequest, clearNotice: () => setNotice(null) };
}
