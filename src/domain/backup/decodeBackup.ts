import * as z from 'zod/mini';

import { BackupError } from './backupError';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  countListedRecords,
  type Backup,
  type RecordListName,
} from './backupFormat';
import { createBatchMapper, type ProgressListener } from './batches';
import { projectSchema } from '../schemas/project';
import { plannedSessionSchema, sessionSchema } from '../schemas/session';
import { taskSchema } from '../schemas/task';

const formatMarkerSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME) });
const versionSchema = z.object({ version: z.int() });
const unvalidatedListSchema = z.array(z.unknown());
const recordListsSchema = z.object({
  projects: unvalidatedListSchema,
  tasks: unvalidatedListSchema,
  plannedSessions: unvalidatedListSchema,
  sessions: unvalidatedListSchema,
});

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const jsonText = text.trim();
  try {
    return JSON.parse(jsonText);
  } catch {
    const isDamagedBackup = jsonText === '' || jsonText.includes(`"${BACKUP_FORMAT_NAME}"`);
    throw new BackupError(isDamagedBackup ? 'malformed' : 'foreign');
  }
}

/** `path` is the location of `value` in the file. */
function validateValue<Value>(
  schema: z.ZodMiniType<Value>,
  value: unknown,
  path: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issuePath = result.error.issues[0]?.path ?? [];
  throw new BackupError('invalidValue', z.core.toDotPath([...path, ...issuePath]));
}

function assertUniqueIds(records: { id: string }[], listPath: string): void {
  const seenIds = new Set<string>();
  records.forEach(({ id }, index) => {
    if (seenIds.has(id)) throw new BackupError('duplicateId', `${listPath}[${index}]`);
    seenIds.add(id);
  });
}

/** Validates the text of a backup file and drops unknown fields. Rejects with a `BackupError`. */
export async function decodeBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const json = parseJson(text);
  if (!formatMarkerSchema.safeParse(json).success) throw new BackupError('foreign');
  const { version } = validateValue(versionSchema, json);
  if (version > BACKUP_FORMAT_VERSION) throw new BackupError('newerVersion');
  const header = validateValue(backupHeaderSchema, json);
  const lists = validateValue(recordListsSchema, json);
  const mapBatches = createBatchMapper(countListedRecords(lists), onProgress);

  async function validateList<Item extends { id: string }>(
    name: RecordListName,
    schema: z.ZodMiniType<Item>,
  ): Promise<Item[]> {
    const batches = await mapBatches(lists[name], (batch, startIndex) =>
      batch.map((record, index) => validateValue(schema, record, [name, startIndex + index])),
    );
    const records = batches.flat();
    assertUniqueIds(records, name);
    return records;
  }

  const projects = await validateList('projects', projectSchema);
  const tasks = await validateList('tasks', taskSchema);
  tasks.forEach((task, index) => assertUniqueIds(task.subtasks, `tasks[${index}].subtasks`));
  const plannedSessions = await validateList('plannedSessions', plannedSessionSchema);
  const sessions = await validateList('sessions', sessionSchema);
  return { ...header, projects, tasks, plannedSessions, sessions };
}
