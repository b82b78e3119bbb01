import * as z from 'zod/mini';

import {
  createIntegerSchema,
  createTitleSchema,
  hexColorSchema,
  idSchema,
  timestampSchema,
} from './fields';

const PROJECT_NAME_MAX_LENGTH = 60;
export const PLANNED_SESSIONS_RANGE = { min: 1, max: 100 };

export const projectSchema = z.object({
  id: idSchema,
  name: createTitleSchema(PROJECT_NAME_MAX_LENGTH),
  color: hexColorSchema,
  plannedSessions: createIntegerSchema(PLANNED_SESSIONS_RANGE),
  createdAtMs: timestampSchema,
});

export type Project = z.infer<typeof projectSchema>;
