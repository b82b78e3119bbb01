import { View } from 'react-native';

import { sortByScheduledDate } from '@/domain/plannedSessions';
import { DIFFICULTY_RANGE, type Task } from '@/domain/schemas/task';
import { findProject } from '@/domain/tasks/projects';
import { PlannedSessionRow } from '@/features/focus/PlannedSessionRow';
import { AppText } from '@/shared/components/AppText';
import { Card, RowGroup } from '@/shared/components/Card';
import { CheckRow } from '@/shared/components/CheckCircle';
import { EnergyLabel } from '@/shared/components/EnergyLabel';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

interface SectionProps {
  task: Task;
}

export function TaskHeading({ task }: SectionProps) {
  const { t, joinDetails } = useLocalizer();
  const project = useAppState(({ data }) => findProject(data.projects, task.projectId));
  const details = joinDetails([
    t('tasks.difficultyValue', { level: task.difficulty, max: DIFFICULTY_RANGE.max }),
    task.status !== 'open' && t(`tasks.status_${task.status}`),
  ]);
  return (
    <View className="gap-1.5">
      {project && (
        <View className="flex-row items-center gap-2">
          <View className="h-3 w-1 rounded-full" style={{ backgroundColor: project.color }} />
          <AppText variant="overline" color="secondary" className="shrink">
            {project.name}
          </AppText>
        </View>
      )}
      <AppText role="heading" variant="heading">
        {task.title}
      </AppText>
      <EnergyLabel energy={task.energy} details={details} />
    </View>
  );
}

export function NotesSection({ task }: SectionProps) {
  const { t } = useLocalizer();
  const notes = task.notes.trim();
  if (notes === '') return null;
  return (
    <>
      <GroupHeading title={t('tasks.notes')} />
      <Card className="p-4">
        <AppText selectable>{notes}</AppText>
      </Card>
    </>
  );
}

export function SubtaskSection({ task }: SectionProps) {
  const { t } = useLocalizer();
  const { setSubtaskDone } = useActions();
  const { subtasks } = task;
  if (subtasks.length === 0) return null;
  const doneCount = subtasks.filter((subtask) => subtask.done).length;
  return (
    <>
      <GroupHeading
        title={t('tasks.subtaskProgress', { done: doneCount, count: subtasks.length })}
      />
      <RowGroup>
        {subtasks.map(({ id, title, done }) => (
          <CheckRow
            key={id}
            label={title}
            isChecked={done}
            onChange={(isChecked) => setSubtaskDone(task.id, id, isChecked)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function PlannedSection({ task }: SectionProps) {
  const { t } = useLocalizer();
  const allPlannedSessions = useAppState(({ data }) => data.plannedSessions);
  const plannedSessions = allPlannedSessions.filter(({ taskId }) => taskId === task.id);
  if (plannedSessions.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('projects.plannedSessions')} />
      <RowGroup>
        {sortByScheduledDate(plannedSessions).map((plannedSession) => (
          <PlannedSessionRow
            heading="date"
            key={plannedSession.id}
            plannedSession={plannedSession}
          />
        ))}
      </RowGroup>
    </>
  );
}
