import { useCallback } from 'react';

import type { HapticKind } from '@/shared/services/haptics';
import { playPermittedHaptic } from '@/shared/store/feedback';
import { useRuntime } from '@/shared/store/RuntimeContext';

export function useHaptics(): (kind: HapticKind) => void {
  const runtime = useRuntime();
  return useCallback((kind) => playPermittedHaptic(runtime, kind), [runtime]);
}
