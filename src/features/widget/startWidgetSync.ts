import type { Runtime } from '@/shared/store/runtime';

export function startWidgetSync(_runtime: Runtime): () => void {
  return () => undefined;
}
