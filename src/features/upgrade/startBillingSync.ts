import type { Runtime } from '@/shared/store/runtime';

export function startBillingSync(_runtime: Runtime): () => void {
  return () => undefined;
}
