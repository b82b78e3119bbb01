import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/shared/layouts/NotFoundScreen';
import { useTask } from '@/shared/store/RuntimeContext';

import { TaskEditor } from './TaskEditor';

/** The optional `projectId` parameter preselects a project. */
export function NewTaskScreen() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <TaskEditor initialProjectId={projectId} />;
}

export function EditTaskScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that the form stays on screen while it closes after Delete.
  const [task] = useState(useTask(id));
  return task ? <TaskEditor task={task} /> : <NotFoundScreen />;
}
