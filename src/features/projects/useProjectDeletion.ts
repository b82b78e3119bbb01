import Trash from 'lucide-react-native/icons/trash';

import type { Project } from '@/domain/schemas/project';
import { listProjectTasks, type MemberTaskPolicy } from '@/domain/tasks/projects';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useRuntime } from '@/shared/store/RuntimeContext';

/** Returns a function that asks what to do with a project's tasks, and resolves to true if deleted. */
export function useProjectDeletion(): (project: Project) => Promise<boolean> {
  const { store, actions } = useRuntime();
  const { showDialog, showToast } = useOverlays();
  const { t } = useLocalizer();
  const playHaptic = useHaptics();

  function askForPolicy({ id, name }: Project): Promise<MemberTaskPolicy | null> {
    const { taskBuckets, timer } = store.getState().data;
    const tasks = listProjectTasks(taskBuckets, id);
    const heading = { icon: Trash, title: t('projects.deleteTitle') };
    if (tasks.length === 0) {
      return showDialog({
        ...heading,
        message: t('projects.deleteEmptyMessage', { name }),
        choices: [{ value: 'keepTasks', label: t('common.delete'), variant: 'danger' }],
      });
    }
    const message = t('projects.deleteMessage', { name, count: tasks.length });
    const isSessionActive = tasks.some((task) => task.id === timer.session?.taskId);
    return showDialog({
      ...heading,
      message: isSessionActive ? `${message} ${t('projects.deleteActiveNote')}` : message,
      choices: [
        { value: 'keepTasks', label: t('projects.keepTasks'), variant: 'tonal' },
        { value: 'deleteTasks', label: t('projects.deleteTasks'), variant: 'danger' },
      ],
    });
  }

  return async (project) => {
    // The question counts closed tasks too. If the read fails, so does the deletion below.
    await actions.loadHistory();
    const policy = await askForPolicy(project);
    if (policy === null) return false;
    const isDeleted = await actions.deleteProject(project.id, policy);
    playHaptic(isDeleted ? 'warning' : 'error');
    showToast({ message: t(isDeleted ? 'projects.deleted' : 'history.unreadableError') });
    return isDeleted;
  };
}
