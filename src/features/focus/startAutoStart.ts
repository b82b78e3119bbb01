import type { Runtime } from '@/shared/store/runtime';

export function startAutoStart(_runtime: Runtime): () => void {
  return () => undefined;
}
