import { subscribeToForeground } from '@/shared/services/foreground';
import type { Runtime } from '@/shared/store/runtime';

/**
 * Caches the store's entitlement at launch, on each return to the foreground and on each update
 * from the store. Returns a function that stops it.
 */
export function startBillingSync({ store, actions, services: { billing } }: Runtime): () => void {
  let latestRequestId = 0;
  const getCachedStatus = () => store.getState().data.settings.isPro;

  async function syncProStatus(): Promise<void> {
    const requestId = ++latestRequestId;
    const statusAtRequest = getCachedStatus();
    const isPro = await billing.isPro();
    // Closing the payment sheet starts a request, whose reply can predate the purchase.
    const isStale = requestId !== latestRequestId || getCachedStatus() !== statusAtRequest;
    if (isPro !== null && !isStale) actions.recordProStatus(isPro);
  }

  const unsubscribeFromBilling = billing.subscribe(syncProStatus);
  const unsubscribeFromForeground = subscribeToForeground(syncProStatus);
  void syncProStatus();

  return () => {
    latestRequestId += 1;
    unsubscribeFromBilling();
    unsubscribeFromForeground();
  };
}
