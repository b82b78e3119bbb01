import { useMemo } from 'react';

import { getEarliestVisibleDate } from '@/domain/freeLimits';
import { getVisibleHistory, type VisibleHistory } from '@/domain/statistics/visibleHistory';
import { useAppState } from '@/shared/store/RuntimeContext';

export function useVisibleHistory(): VisibleHistory {
  const months = useAppState(({ data }) => data.sessionsByMonth);
  const earliestDate = useAppState(({ data, today }) =>
    getEarliestVisibleDate(data.settings, today),
  );
  return useMemo(() => getVisibleHistory(months, earliestDate), [months, earliestDate]);
}
