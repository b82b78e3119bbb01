import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { hasTasks } from '@/domain/tasks/taskBuckets';
import { listMatchingTasks, type TaskListFilter } from '@/domain/tasks/taskFilter';
import { ProjectCards } from '@/features/projects/ProjectCards';
import { CardSegment } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { IconButton } from '@/shared/components/IconButton';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useTabContentStyle } from '@/shared/layouts/tabLayout';
import { TabFrame, TabTitle } from '@/shared/layouts/TabScreen';
import { routes } from '@/shared/navigation/routes';
import { useAppState, useIsHistoryLoaded } from '@/shared/store/RuntimeContext';

import { ADD_BUTTON_CLEARANCE, AddTaskButton } from './list/AddTaskButton';
import { EmptyTaskList } from './list/EmptyTaskList';
import { QuickAddField } from './list/QuickAddField';
import { SwipeToDeleteRow } from './list/SwipeToDeleteRow';
import { TaskFilterControls } from './list/TaskFilterControls';

const INITIAL_FILTER: TaskListFilter = { status: 'open', energy: null, query: '' };

export function TasksScreen() {
  const { t } = useLocalizer();
  const taskBuckets = useAppState(({ data }) => data.taskBuckets);
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  // The controls respond first, and the list follows.
  const listFilter = useDeferredValue(filter);
  const isHistoryLoaded = useIsHistoryLoaded();
  const isListLoaded = isHistoryLoaded || listFilter.status === 'open';
  const tasks = useMemo(
    () => (isListLoaded ? listMatchingTasks(taskBuckets, listFilter) : []),
    [isListLoaded, taskBuckets, listFilter],
  );
  const hasAnyTask = !isHistoryLoaded || hasTasks(taskBuckets);
  const isMainView = !hasAnyTask || (listFilter.status === 'open' && !isSearchOpen);
  const isQuickAdding = isMainView && isQuickAddOpen;

  function changeFilter(changes: Partial<TaskListFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    changeFilter({ query: '' });
  }

  /** Also resets the filters, which could hide the new task. */
  function openTaskEditor(): void {
    setFilter(INITIAL_FILTER);
    router.navigate(routes.newTask);
  }

  const searchButton = (
    <IconButton
      icon={isSearchOpen ? X : Search}
      label={t(isSearchOpen ? 'tasks.closeSearch' : 'tasks.search')}
      onPress={toggleSearch}
    />
  );
  const quickAddAction = {
    label: t(isQuickAdding ? 'common.close' : 'tasks.quickAdd'),
    onPress: () => setIsQuickAddOpen(!isQuickAddOpen),
  };
  const header = (
    <>
      <TabTitle title={t('common.tabTasks')} trailing={hasAnyTask && searchButton} />
      {hasAnyTask && (
        <TaskFilterControls filter={filter} isSearchOpen={isSearchOpen} onChange={changeFilter} />
      )}
      {/* Without the cards, the quick add field stays above the keyboard on a small phone. */}
      {isMainView && !isQuickAdding && <ProjectCards />}
      {(tasks.length > 0 || isQuickAdding) && (
        <GroupHeading
          title={t(`tasks.count_${listFilter.status}`, { count: tasks.length })}
          action={isMainView ? quickAddAction : undefined}
        />
      )}
      <QuickAddField isOpen={isQuickAdding} energy={filter.energy} />
    </>
  );

  return (
    <TabFrame>
      <FlatList
        data={tasks}
        keyExtractor={({ id }) => id}
        initialNumToRender={10}
        windowSize={5}
        // Android would otherwise detach the search field when it scrolls out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useTabContentStyle(ADD_BUTTON_CLEARANCE)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyTaskList
            status={listFilter.status}
            onClearFilters={() => changeFilter({ energy: null, query: '' })}
          />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === tasks.length - 1}>
            <SwipeToDeleteRow task={item} />
          </CardSegment>
        )}
      />
      {!isSearchOpen && <AddTaskButton onPress={openTaskEditor} />}
    </TabFrame>
  );
}
