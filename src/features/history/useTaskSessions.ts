import { useMemo } from 'react';

import { listTaskSessions } from '@/domain/history/taskHistory';
import type { Session } from '@/domain/schemas/session';
import { useAppState } from '@/shared/store/RuntimeContext';

/** Returns the sessions of a task, latest first, or null until the whole history is loaded. */
export function useTaskSessions(taskId: string): Session[] | null {
  const months = useAppState(({ historyStatus, data }) =>
    historyStatus === 'ready' ? data.sessionsByMonth : null,
  );
  return useMemo(() => months && listTaskSessions(months, taskId), [months, taskId]);
}
