import type { AppData } from '../appData';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  countListedRecords,
  RECORD_LIST_NAMES,
  type BackupRecords,
} from './backupFormat';
import { createBatchMapper, type ProgressListener } from './batches';
import { listTasks } from '../tasks/taskBuckets';

function encodeRecords(records: object[]): string {
  return records.map((record) => JSON.stringify(record)).join(',\n');
}

/** Returns the JSON text of a backup, one record a line. `data` must hold the whole history. */
export async function encodeBackup(
  data: AppData,
  exportedAtMs: number,
  onProgress?: ProgressListener,
): Promise<string> {
  const header = backupHeaderSchema.parse({
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    exportedAtMs,
    settings: data.settings,
    progress: data.progress,
  });
  const records: BackupRecords = {
    projects: data.projects,
    tasks: listTasks(data.taskBuckets),
    plannedSessions: data.plannedSessions,
    sessions: Object.values(data.sessionsByMonth).flat(),
  };

  const members = Object.entries(header).map(
    ([name, value]) => `"${name}": ${JSON.stringify(value)}`,
  );
  const mapBatches = createBatchMapper(countListedRecords(records), onProgress);
  for (const name of RECORD_LIST_NAMES) {
    const batchTexts = await mapBatches<object, string>(records[name], encodeRecords);
    members.push(`"${name}": [\n${batchTexts.join(',\n')}\n]`);
  }
  return `{\n${members.join(',\n')}\n}\n`;
}
