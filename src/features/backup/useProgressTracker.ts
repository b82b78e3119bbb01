import { useState } from 'react';

import type { ProgressListener } from '@/domain/backup/batches';
import { yieldToEventLoop } from '@/shared/async/yieldToEventLoop';

export interface OperationStatus {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export type TrackProgress = <Result>(
  label: string,
  operation: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

/** Runs long operations, and yields to the event loop at each step so that `status` renders. */
export function useProgressTracker() {
  const [status, setStatus] = useState<OperationStatus | null>(null);

  const trackProgress: TrackProgress = async (label, operation) => {
    function reportProgress(fraction: number): Promise<void> {
      setStatus({ label, fraction });
      return yieldToEventLoop();
    }
    try {
      await reportProgress(0);
      return await operation(reportProgress);
    } finally {
      setStatus(null);
    }
  };

  return { status, trackProgress };
}
