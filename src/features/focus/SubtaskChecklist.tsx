import { SUBTASK_XP } from '@/domain/rewards/experience';
import type { Task } from '@/domain/schemas/task';
import { RowGroup } from '@/shared/components/Card';
import { CheckRow } from '@/shared/components/CheckCircle';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions } from '@/shared/store/RuntimeContext';

export function SubtaskChecklist({ task }: { task: Task }) {
  const { t } = useLocalizer();
  const { setSubtaskDone } = useActions();
  if (task.subtasks.length === 0) return null;
  return (
    <RowGroup className="mt-4">
      {task.subtasks.map(({ id, title, done, isRewarded }) => (
        <CheckRow
          key={id}
          label={title}
          isChecked={done}
          detail={done && !isRewarded ? t('focus.xpGain', { xp: SUBTASK_XP }) : undefined}
          onChange={(isChecked) => setSubtaskDone(task.id, id, isChecked)}
        />
      ))}
    </RowGroup>
  );
}
