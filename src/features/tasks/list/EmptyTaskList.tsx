import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import SearchX from 'lucide-react-native/icons/search-x';

import type { TaskStatus } from '@/domain/schemas/task';
import { hasTasks } from '@/domain/tasks/taskBuckets';
import { listTasksByStatus } from '@/domain/tasks/taskFilter';
import { PendingHistory } from '@/features/history/PendingHistory';
import { EmptyState } from '@/shared/components/EmptyState';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

const ICONS = {
  noTasks: ListPlus,
  noMatch: SearchX,
  open: CheckCheck,
  done: ListChecks,
  archived: Archive,
};

interface EmptyTaskListProps {
  status: TaskStatus;
  onClearFilters: () => void;
}

/** Says why the list for `status` has no rows. */
export function EmptyTaskList({ status, onClearFilters }: EmptyTaskListProps) {
  const { t } = useLocalizer();
  const reason = useAppState(({ data: { taskBuckets }, historyStatus }) => {
    if (historyStatus !== 'ready') return 'pending';
    if (!hasTasks(taskBuckets)) return 'noTasks';
    return listTasksByStatus(taskBuckets, status).length > 0 ? 'noMatch' : status;
  });
  if (reason === 'pending') return <PendingHistory />;
  const clearAction = { label: t('tasks.clearFilters'), onPress: onClearFilters };
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`tasks.emptyTitle_${reason}`)}
      message={t(`tasks.emptyMessage_${reason}`)}
      action={reason === 'noMatch' ? clearAction : undefined}
      isCompact={reason !== 'noTasks'}
    />
  );
}
