import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { memo } from 'react';
import { View } from 'react-native';

import type { Task } from '@/domain/schemas/task';
import { findProject } from '@/domain/tasks/projects';
import { PlayButton } from '@/features/focus/PlayButton';
import { useSessionLauncher } from '@/features/focus/useSessionLauncher';
import { AppText } from '@/shared/components/AppText';
import { CheckCircle } from '@/shared/components/CheckCircle';
import { EnergyLabel } from '@/shared/components/EnergyLabel';
import { IconButton } from '@/shared/components/IconButton';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

import { useTaskStatusChange } from './useTaskStatusChange';

interface TaskListRowProps {
  task: Task;
  /** Offered to screen readers as an action of the row, in place of the swipe. */
  onDelete?: () => void;
  /** Presses are ignored while it returns true, so that the release of a swipe is not a tap. */
  isSwiped?: () => boolean;
}

/** A task with its done checkbox and its play button, or Restore if archived. The row opens Task Detail. */
export const TaskListRow = memo(function TaskListRow({
  task,
  onDelete,
  isSwiped,
}: TaskListRowProps) {
  const { t, formatMinutes, joinDetails } = useLocalizer();
  const changeStatus = useTaskStatusChange();
  const { startDefaultPreset } = useSessionLauncher();
  const projectName = useAppState(({ data }) => findProject(data.projects, task.projectId)?.name);
  const { id, title, energy, status, subtasks } = task;
  const details = joinDetails([
    formatMinutes(task.estimateMin),
    subtasks.length > 0 &&
      t('tasks.subtaskProgress', {
        done: subtasks.filter((subtask) => subtask.done).length,
        count: subtasks.length,
      }),
    projectName,
  ]);

  function ignoreWhileSwiped(handlePress: () => void) {
    return () => {
      if (!isSwiped?.()) handlePress();
    };
  }

  return (
    <View className="flex-row items-center bg-card pe-3 ps-1">
      {status === 'archived' ? (
        <View className="w-[46px] items-center">
          <ThemedIcon icon={Archive} color="secondary" />
        </View>
      ) : (
        <PressTarget
          role="checkbox"
          aria-label={t('tasks.markDone', { title })}
          aria-checked={status === 'done'}
          onPress={ignoreWhileSwiped(() => changeStatus(id, status === 'done' ? 'open' : 'done'))}
          className="h-14 w-[46px] items-center justify-center"
        >
          <CheckCircle isChecked={status === 'done'} />
        </PressTarget>
      )}
      <PressTarget
        aria-label={title}
        accessibilityHint={joinDetails([t(`common.energy_${energy}`), details])}
        accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
        feedback="dim"
        onPress={ignoreWhileSwiped(() => router.navigate(routes.taskDetail(id)))}
        className="min-h-[58px] flex-1 justify-center py-2 pe-2"
      >
        <AppText
          variant="label"
          numberOfLines={2}
          color={status === 'open' ? 'primary' : 'secondary'}
        >
          {title}
        </AppText>
        <EnergyLabel energy={energy} details={details} />
      </PressTarget>
      {status === 'open' && (
        <PlayButton
          label={t('tasks.startNow', { title })}
          onPress={ignoreWhileSwiped(() => startDefaultPreset(id))}
        />
      )}
      {status === 'archived' && (
        <IconButton
          icon={ArchiveRestore}
          color="accent"
          background="none"
          label={t('tasks.restoreNamed', { title })}
          onPress={ignoreWhileSwiped(() => changeStatus(id, 'open'))}
        />
      )}
    </View>
  );
});
