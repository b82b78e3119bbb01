import { calculateDataTotals, type DataTotals } from '@/domain/backup/dataTotals';
import { useAppState } from '@/shared/store/RuntimeContext';

export type StoredTotals = Record<keyof DataTotals, number | null>;

/** Returns the totals of this device. `sessions` is null until the whole history is loaded. */
export function useDataTotals(): StoredTotals {
  const totals = calculateDataTotals(useAppState((state) => state.data));
  const isHistoryLoaded = useAppState((state) => state.historyStatus === 'ready');
  return { ...totals, sessions: isHistoryLoaded ? totals.sessions : null };
}
