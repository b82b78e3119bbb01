import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Task } from '@/domain/schemas/task';
import { PendingHistoryScreen } from '@/features/history/PendingHistory';
import { NotFoundScreen } from '@/shared/layouts/NotFoundScreen';
import { useIsHistoryLoaded, useTask } from '@/shared/store/RuntimeContext';

import { TaskEditor } from './TaskEditor';

/** The optional `projectId` parameter preselects a project. */
export function NewTaskScreen() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <TaskEditor initialProjectId={projectId} />;
}

function StoredTaskEditor({ initialTask }: { initialTask: Task | undefined }) {
  // Read once, so that the form stays on screen while it closes after Delete.
  const [task] = useState(initialTask);
  return task ? <TaskEditor task={task} /> : <NotFoundScreen />;
}

export function EditTaskScreen() {
  const task = useTask(useLocalSearchParams<{ id: string }>().id);
  const isHistoryLoaded = useIsHistoryLoaded();
  return task || isHistoryLoaded ? (
    <StoredTaskEditor initialTask={task} />
  ) : (
    <PendingHistoryScreen />
  );
}
