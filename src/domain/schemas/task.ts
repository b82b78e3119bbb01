import * as z from 'zod/mini';

import {
  countSchema,
  createIntegerSchema,
  createTitleSchema,
  energySchema,
  idSchema,
  timestampSchema,
} from './fields';

export const TITLE_MAX_LENGTH = 120;
const NOTES_MAX_LENGTH = 5000;
export const SUBTASK_MAX_COUNT = 100;
export const ESTIMATE_RANGE = { min: 5, max: 480 };
export const DIFFICULTY_RANGE = { min: 1, max: 5 };

export const subtaskSchema = z.object({
  id: idSchema,
  title: createTitleSchema(TITLE_MAX_LENGTH),
  done: z.boolean(),
  /** True once the subtask has paid its XP. */
  isRewarded: z.boolean(),
});

export const taskSchema = z.object({
  id: idSchema,
  title: createTitleSchema(TITLE_MAX_LENGTH),
  notes: z.string().check(z.maxLength(NOTES_MAX_LENGTH)),
  energy: energySchema,
  estimateMin: createIntegerSchema(ESTIMATE_RANGE),
  difficulty: createIntegerSchema(DIFFICULTY_RANGE),
  projectId: z.nullable(idSchema),
  status: z.enum(['open', 'done', 'archived']),
  createdAtMs: timestampSchema,
  completedAtMs: z.nullable(timestampSchema),
  /** True once the task has counted as finished for rewards. Reopening does not clear it. */
  isRewarded: z.boolean(),
  /** Orders the tasks that have the same `createdAtMs`. */
  sortKey: countSchema,
  /** The array index is the subtask's position. */
  subtasks: z.array(subtaskSchema).check(z.maxLength(SUBTASK_MAX_COUNT)),
});

export type Subtask = z.infer<typeof subtaskSchema>;
export type Task = z.infer<typeof taskSchema>;
export type TaskStatus = Task['status'];
