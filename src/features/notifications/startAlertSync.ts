import type { Runtime } from '@/shared/store/runtime';

export function startAlertSync(_runtime: Runtime): () => void {
  return () => undefined;
}
