import { router } from 'expo-router';
import { useState } from 'react';

import { PLANNED_SESSIONS_RANGE, type Project } from '@/domain/schemas/project';
import { projectFormSchema } from '@/domain/tasks/formSchemas';
import { EditorFrame } from '@/features/tasks/forms/EditorFrame';
import { getTextError } from '@/features/tasks/forms/getTextError';
import { useEditorForm } from '@/features/tasks/forms/useEditorForm';
import { AppText } from '@/shared/components/AppText';
import { NumberField, TextField } from '@/shared/components/TextField';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { CompletionCard } from './CompletionCard';
import { MemberTaskList } from './MemberTaskList';
import { ProjectColorField, selectUnusedColor } from './ProjectColorField';
import { useProjectDeletion } from './useProjectDeletion';

const DEFAULT_PLANNED_SESSIONS = 10;

/** Edits `project`, or creates a project if it is omitted. */
export function ProjectEditor({ project }: { project?: Project }) {
  const { t, localizeDigits } = useLocalizer();
  const { services, store, actions } = useRuntime();
  const requestDeletion = useProjectDeletion();
  const [initialValues] = useState(() => ({
    id: project?.id ?? services.createId(),
    name: project?.name ?? '',
    color: project?.color ?? selectUnusedColor(store.getState().data.projects),
    plannedSessions: localizeDigits(String(project?.plannedSessions ?? DEFAULT_PLANNED_SESSIONS)),
  }));
  const { form, getInputProps, frameProps, closeEditor } = useEditorForm({
    initialValues,
    schema: projectFormSchema,
    getMessage: (field, issue) =>
      field === 'plannedSessions'
        ? t('common.rangeError', PLANNED_SESSIONS_RANGE)
        : getTextError(issue, t('projects.blankNameError'), t),
    onSave: actions.saveProject,
  });
  const { color, plannedSessions } = form.values;
  const typedPlannedCount = projectFormSchema.shape.plannedSessions.safeParse(plannedSessions).data;

  async function handleDelete(storedProject: Project): Promise<void> {
    if (await requestDeletion(storedProject)) closeEditor(() => router.dismissTo(routes.tasks));
  }

  return (
    <EditorFrame
      title={t(project ? 'projects.project' : 'projects.newProject')}
      {...frameProps}
      onDelete={project && (() => handleDelete(project))}
    >
      {project && (
        <CompletionCard
          project={{
            ...project,
            color,
            plannedSessions: typedPlannedCount ?? project.plannedSessions,
          }}
        />
      )}
      <TextField
        label={t('projects.name')}
        placeholder={t('projects.namePlaceholder')}
        autoFocus={!project}
        returnKeyType="done"
        {...getInputProps('name')}
      />
      <ProjectColorField value={color} onChange={(value) => form.setFieldValue('color', value)} />
      <NumberField label={t('projects.plannedSessions')} {...getInputProps('plannedSessions')} />
      <AppText variant="caption" color="secondary" className="mt-2 px-1">
        {t('projects.plannedSessionsHint')}
      </AppText>
      {project && <MemberTaskList projectId={project.id} />}
    </EditorFrame>
  );
}
