import * as z from 'zod/mini';

import { createNumberFieldSchema } from '../schemas/fields';
import { PLANNED_SESSIONS_RANGE, projectSchema } from '../schemas/project';
import { ESTIMATE_RANGE, subtaskSchema, taskSchema, TITLE_MAX_LENGTH } from '../schemas/task';

const taskFields = taskSchema.shape;

/** The fields of the Task Editor, in the order in which they appear. */
export const taskFormSchema = z.object({
  id: taskFields.id,
  title: taskFields.title,
  notes: taskFields.notes,
  energy: taskFields.energy,
  estimateMin: createNumberFieldSchema(ESTIMATE_RANGE),
  difficulty: taskFields.difficulty,
  projectId: taskFields.projectId,
  subtasks: z.array(z.pick(subtaskSchema, { id: true, title: true })),
  /** Text that was typed for a subtask and not yet added. It may be blank. */
  nextSubtaskTitle: z.string().check(z.trim(), z.maxLength(TITLE_MAX_LENGTH)),
});

/** The fields of the Project Editor, in the order in which they appear. */
export const projectFormSchema = z.object({
  id: projectSchema.shape.id,
  name: projectSchema.shape.name,
  color: projectSchema.shape.color,
  plannedSessions: createNumberFieldSchema(PLANNED_SESSIONS_RANGE),
});

export type TaskFormValues = z.input<typeof taskFormSchema>;
