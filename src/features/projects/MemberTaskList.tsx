import { router } from 'expo-router';
import { memo, useMemo, useState } from 'react';

import { listProjectTasks } from '@/domain/tasks/projects';
import { sortByStatus } from '@/domain/tasks/taskFilter';
import { TaskListRow } from '@/features/tasks/TaskListRow';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

const PAGE_SIZE = 20;

/** The tasks of a project, open ones first, one page at a time. */
export const MemberTaskList = memo(function MemberTaskList({ projectId }: { projectId: string }) {
  const { t } = useLocalizer();
  const taskBuckets = useAppState(({ data }) => data.taskBuckets);
  const tasks = useMemo(
    () => sortByStatus(listProjectTasks(taskBuckets, projectId)),
    [taskBuckets, projectId],
  );
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <GroupHeading
        title={t('common.tabTasks')}
        action={{
          label: t('tasks.addTask'),
          onPress: () => router.navigate({ pathname: routes.newTask, params: { projectId } }),
        }}
      />
      <RowGroup className="overflow-hidden">
        {tasks.length === 0 && (
          <AppText variant="footnote" color="secondary" align="center" className="p-5">
            {t('projects.noTasks')}
          </AppText>
        )}
        {tasks.slice(0, visibleCount).map((task) => (
          <TaskListRow key={task.id} task={task} />
        ))}
        {tasks.length > visibleCount && (
          <Button
            variant="link"
            label={t('projects.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
});
