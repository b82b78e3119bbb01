import { calculateDataTotals, type DataTotals } from '@/domain/backup/dataTotals';
import { useAppState, useIsHistoryLoaded } from '@/shared/store/RuntimeContext';

export type StoredTotals = Record<keyof DataTotals, number | null>;

/** Returns the totals of this device. `tasks` and `sessions` are null until the whole history is loaded. */
export function useDataTotals(): StoredTotals {
  const totals = calculateDataTotals(useAppState((state) => state.data));
  const isHistoryLoaded = useIsHistoryLoaded();
  return isHistoryLoaded ? totals : { ...totals, tasks: null, sessions: null };
}
