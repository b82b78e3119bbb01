import { useRef } from 'react';

import type { Task } from '@/domain/schemas/task';
import type { TaskStatusSnapshot } from '@/domain/tasks/taskStatus';
import { Card } from '@/shared/components/Card';
import { CheckRow } from '@/shared/components/CheckCircle';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions } from '@/shared/store/RuntimeContext';

/** Marks the task done from the summary. Unchecking undoes it, planned sessions included. */
export function MarkDoneRow({ task }: { task: Task }) {
  const { t } = useLocalizer();
  const { setTaskStatus, undoTaskStatus } = useActions();
  const snapshot = useRef<TaskStatusSnapshot | null>(null);

  function handleChange(isChecked: boolean): void {
    if (isChecked) snapshot.current = setTaskStatus(task.id, 'done') ?? snapshot.current;
    else if (snapshot.current) undoTaskStatus(snapshot.current);
    else setTaskStatus(task.id, 'open');
  }

  return (
    <Card className="py-1">
      <CheckRow
        label={t('focus.markTaskDone')}
        isChecked={task.status === 'done'}
        onChange={handleChange}
      />
    </Card>
  );
}
