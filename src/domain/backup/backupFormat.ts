import * as z from 'zod/mini';

import { sumBy } from '../numbers';
import { timestampSchema } from '../schemas/fields';
import { progressSchema } from '../schemas/progress';
import type { Project } from '../schemas/project';
import type { PlannedSession, Session } from '../schemas/session';
import { settingsSchema } from '../schemas/settings';
import type { Task } from '../schemas/task';

export const BACKUP_FORMAT_NAME = 'ringlow-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

/** Strips the upgraded status, which only the store grants, and the state of this device. */
const portableSettingsSchema = z.omit(settingsSchema, {
  isPro: true,
  proCheckedAt: true,
  hasSeenNotificationExplanation: true,
  startLinkSequence: true,
});

/** The fields that are not record lists. The timer is absent: restoring it would earn XP. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.literal(BACKUP_FORMAT_VERSION),
  exportedAtMs: timestampSchema,
  settings: portableSettingsSchema,
  progress: progressSchema,
});

export const RECORD_LIST_NAMES = ['projects', 'tasks', 'plannedSessions', 'sessions'] as const;
export type RecordListName = (typeof RECORD_LIST_NAMES)[number];

export interface BackupRecords {
  projects: Project[];
  tasks: Task[];
  plannedSessions: PlannedSession[];
  sessions: Session[];
}

export type Backup = z.infer<typeof backupHeaderSchema> & BackupRecords;

export function countListedRecords(lists: Record<RecordListName, unknown[]>): number {
  return sumBy(RECORD_LIST_NAMES, (name) => lists[name].length);
}
