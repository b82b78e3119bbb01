import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { sortSuggestions } from '@/domain/tasks/suggestions';
import { listOpenTasks } from '@/domain/tasks/taskBuckets';
import { CardSegment } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { TextField } from '@/shared/components/TextField';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { STACK_CONTENT_STYLE, StackFrame } from '@/shared/layouts/StackScreen';
import { CONTENT_COLUMN_STYLE } from '@/shared/layouts/tabLayout';
import { routes } from '@/shared/navigation/routes';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

import { TaskOption } from './TaskOption';

interface TaskChooserProps {
  onChoose: (taskId: string) => void;
  onExit: () => void;
}

/** A searchable, virtualized list of the open tasks, in the order of Today's suggestions. */
export function TaskChooser({ onChoose, onExit }: TaskChooserProps) {
  const { t } = useLocalizer();
  const openTasks = useAppState(({ data }) => listOpenTasks(data.taskBuckets));
  const workingStyle = useSetting('workingStyle');
  const lastEnergy = useSetting('lastEnergy');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sortedTasks = useMemo(
    () => sortSuggestions(openTasks, { workingStyle, lastEnergy }),
    [openTasks, workingStyle, lastEnergy],
  );
  const matchingTasks = useMemo(
    () =>
      sortedTasks.filter(({ title }) =>
        title.toLowerCase().includes(deferredQuery.trim().toLowerCase()),
      ),
    [sortedTasks, deferredQuery],
  );
  const hasOpenTasks = openTasks.length > 0;

  const emptyState = hasOpenTasks ? (
    <EmptyState
      icon={SearchX}
      title={t('plan.noMatchTitle')}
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
          <TextField label={t('plan.search')} value={query} onChangeText={setQuery} />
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
