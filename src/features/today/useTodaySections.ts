import { useMemo } from 'react';

import { listDueSessions } from '@/domain/plannedSessions';
import type { PlannedSession } from '@/domain/schemas/session';
import type { Task } from '@/domain/schemas/task';
import {
  getTaskSize,
  sortSuggestions,
  TASK_SIZES,
  type TaskSize,
} from '@/domain/tasks/suggestions';
import { listOpenTasks } from '@/domain/tasks/taskBuckets';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

export interface TodaySection {
  key: 'planned' | TaskSize;
  items: (PlannedSession | Task)[];
}

/** Returns the next best task and the lists of Today that are not empty. */
export function useTodaySections(): { nextTask: Task | undefined; sections: TodaySection[] } {
  const openTasks = useAppState(({ data }) => listOpenTasks(data.taskBuckets));
  const plannedSessions = useAppState(({ data }) => data.plannedSessions);
  const today = useAppState((state) => state.today);
  const workingStyle = useSetting('workingStyle');
  const lastEnergy = useSetting('lastEnergy');

  return useMemo(() => {
    const tasks = sortSuggestions(openTasks, { workingStyle, lastEnergy });
    const sections: TodaySection[] = [
      { key: 'planned', items: listDueSessions(plannedSessions, today) },
      ...TASK_SIZES.map((key) => ({
        key,
        items: tasks.filter((task) => getTaskSize(task) === key),
      })),
    ];
    return { nextTask: tasks[0], sections: sections.filter(({ items }) => items.length > 0) };
  }, [openTasks, plannedSessions, today, workingStyle, lastEnergy]);
}
