import { useServices } from '@/shared/store/RuntimeContext';

/** Returns the direction of the layout. It follows a language change only after a restart. */
export function useIsRtl(): boolean {
  return useServices().layoutDirection.isRtl;
}
