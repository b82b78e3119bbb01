import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import type { Task } from '@/domain/schemas/task';
import { useSessionLauncher } from '@/features/focus/useSessionLauncher';
import { Button } from '@/shared/components/Button';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

import { useTaskStatusChange } from '../useTaskStatusChange';

/** Mark as done and Archive, where the task's status allows them. */
export function TaskStatusActions({ task: { id, status } }: { task: Task }) {
  const { t } = useLocalizer();
  const changeStatus = useTaskStatusChange();
  if (status === 'archived') return null;
  return (
    <View className="mt-4 flex-row flex-wrap gap-2">
      {status === 'open' && (
        <Button
          variant="tonal"
          size="small"
          icon={Check}
          label={t('tasks.markAsDone')}
          onPress={() => changeStatus(id, 'done')}
          className="grow"
        />
      )}
      <Button
        variant="tonal"
        size="small"
        icon={Archive}
        label={t('tasks.archive')}
        onPress={() => changeStatus(id, 'archived')}
        className="grow"
      />
    </View>
  );
}

/** Start for an open task, Reopen for a done one and Restore for an archived one. */
export function TaskMainAction({ task: { id, status } }: { task: Task }) {
  const { t, formatPreset } = useLocalizer();
  const { openSetup, startDefaultPreset } = useSessionLauncher();
  const changeStatus = useTaskStatusChange();
  const preset = formatPreset(useSetting('lastPreset'));
  const isSessionActive = useAppState(({ data }) => data.timer.session?.taskId === id);

  if (status !== 'open') {
    return (
      <Button
        icon={status === 'done' ? RotateCcw : ArchiveRestore}
        label={t(status === 'done' ? 'tasks.reopen' : 'tasks.restore')}
        onPress={() => changeStatus(id, 'open')}
      />
    );
  }
  if (isSessionActive) {
    return <Button label={t('tasks.backToSession')} onPress={() => openSetup(id)} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label={t('common.start')} onPress={() => openSetup(id)} className="grow" />
      <Button
        variant="tonal"
        icon={Play}
        isIconFilled
        label={preset}
        aria-label={t('today.quickStart', { preset })}
        onPress={() => startDefaultPreset(id)}
      />
    </View>
  );
}
