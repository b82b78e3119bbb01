import { useState } from 'react';

import { useIsHistoryLoaded } from '@/shared/store/RuntimeContext';

export interface PeriodPaging {
  /** 0 is the period that contains today, and each higher index is one period earlier. */
  pageIndex: number;
  isLastPage: boolean;
  setPageIndex: (pageIndex: number) => void;
}

/** Stays on page 0 until the history is loaded, since an earlier page could lack a month. */
export function usePeriodPaging(pageCount: number): PeriodPaging {
  const isHistoryReady = useIsHistoryLoaded();
  const [requestedIndex, setPageIndex] = useState(0);
  const lastIndex = isHistoryReady ? pageCount - 1 : 0;
  const pageIndex = Math.min(requestedIndex, lastIndex);
  return { pageIndex, isLastPage: pageIndex === lastIndex, setPageIndex };
}
