import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { listOpenTasks } from '@/domain/tasks/taskBuckets';
import { listMatchingTasks } from '@/domain/tasks/taskFilter';
import { InlineInput } from '@/features/tasks/forms/InlineInput';
import { CardSegment } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { STACK_CONTENT_STYLE, StackFrame } from '@/shared/layouts/StackScreen';
import { CONTENT_COLUMN_STYLE } from '@/shared/layouts/tabLayout';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

import { TaskOption } from './TaskOption';

interface TaskChooserProps {
  onChoose: (taskId: string) => void;
  onExit: () => void;
}

/** A searchable, virtualized list of the open tasks, newest first. */
export function TaskChooser({ onChoose, onExit }: TaskChooserProps) {
  const { t } = useLocalizer();
  const taskBuckets = useAppState(({ data }) => data.taskBuckets);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingTasks = useMemo(
    () => listMatchingTasks(taskBuckets, { status: 'open', energy: null, query: deferredQuery }),
    [taskBuckets, deferredQuery],
  );
  const hasOpenTasks = listOpenTasks(taskBuckets).length > 0;

  const emptyState = hasOpenTasks ? (
    <EmptyState
      icon={SearchX}
      title={t('tasks.emptyTitle_noMatch')}
      message={t('plan.noMatchMessage')}
      isCompact
    />
  ) : (
    <EmptyState
      icon={ListPlus}
      title={t('plan.noTasksTitle')}
      message={t('plan.noTasksMessage')}
      action={{
        label: t('today.addTask'),
        icon: Plus,
        onPress: () => router.navigate(routes.newTask),
      }}
    />
  );

  return (
    <StackFrame title={t('plan.chooseTask')} onExit={onExit}>
      {hasOpenTasks && (
        <View className="pb-3" style={CONTENT_COLUMN_STYLE}>
          <View className="flex-row items-center gap-2 rounded-control border border-track bg-card px-3">
            <ThemedIcon icon={Search} size={18} color="secondary" />
            <InlineInput
              role="searchbox"
              aria-label={t('tasks.searchTasks')}
              placeholder={t('tasks.searchTasks')}
              value={query}
              onChangeText={setQuery}
              autoCorrect={false}
              autoCapitalize="none"
              returnKeyType="search"
            />
          </View>
        </View>
      )}
      <FlatList
        data={matchingTasks}
        keyExtractor={(task) => task.id}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={STACK_CONTENT_STYLE}
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingTasks.length - 1}>
            <TaskOption task={item} onPress={() => onChoose(item.id)} />
          </CardSegment>
        )}
      />
    </StackFrame>
  );
}
