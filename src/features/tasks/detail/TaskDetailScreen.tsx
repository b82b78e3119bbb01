import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { FlatList } from 'react-native';

import type { Task } from '@/domain/schemas/task';
import { HistoryHeader, HistoryRow } from '@/features/history/HistoryTable';
import { useTaskSessions } from '@/features/history/useTaskSessions';
import { IconButton } from '@/shared/components/IconButton';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { STACK_CONTENT_STYLE, StackFrame } from '@/shared/layouts/StackScreen';
import { routes } from '@/shared/navigation/routes';

import { TaskMainAction, TaskStatusActions } from './TaskActions';
import { NotesSection, PlannedSection, SubtaskSection, TaskHeading } from './TaskSections';
import { TimeSpentCard } from './TimeSpentCard';
import { RouteTaskGate } from '../RouteTaskGate';

function TaskDetail({ task }: { task: Task }) {
  const { t } = useLocalizer();
  const sessions = useTaskSessions(task.id);
  const lastIndex = (sessions?.length ?? 0) - 1;
  return (
    <StackFrame
      trailing={
        <IconButton
          icon={Pencil}
          size={18}
          label={t('common.edit')}
          onPress={() => router.navigate(routes.editTask(task.id))}
        />
      }
      footer={<TaskMainAction task={task} />}
    >
      <FlatList
        data={sessions}
        keyExtractor={({ id }) => id}
        windowSize={7}
        contentContainerStyle={STACK_CONTENT_STYLE}
        ListHeaderComponent={
          <>
            <TaskHeading task={task} />
            <TaskStatusActions task={task} />
            <TimeSpentCard estimateMin={task.estimateMin} sessions={sessions} />
            <NotesSection task={task} />
            <SubtaskSection task={task} />
            <PlannedSection task={task} />
            <HistoryHeader taskId={task.id} sessions={sessions} />
          </>
        }
        renderItem={({ item, index }) => (
          <HistoryRow session={item} isFirst={index === 0} isLast={index === lastIndex} />
        )}
      />
    </StackFrame>
  );
}

export function TaskDetailScreen() {
  return <RouteTaskGate screen={TaskDetail} />;
}
