import { unparse } from 'papaparse';

import type { AppData } from '@/domain/appData';
import { createBatchMapper, type ProgressListener } from '@/domain/backup/batches';
import type { Session } from '@/domain/schemas/session';
import { listTasks } from '@/domain/tasks/taskBuckets';
import { toWholeMinutes } from '@/domain/time';
import type { Localizer } from '@/shared/i18n/localizer';

const COLUMN_NAMES = [
  'date',
  'start',
  'task',
  'project',
  'plannedMinutes',
  'actualMinutes',
  'breakMinutes',
  'outcome',
  'energy',
  'rescues',
] as const;

type CsvRow = Record<(typeof COLUMN_NAMES)[number], string | number | undefined>;

/** Without it, Excel decodes the file in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
/** The default pattern of `escapeFormulae` does not match a value that has a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function encodeRows(rows: unknown[][]): string {
  return unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PREFIX }) + NEWLINE;
}

function formatClockTime(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function listSessionsChronologically({ sessionsByMonth }: AppData): Session[] {
  return Object.keys(sessionsByMonth)
    .sort()
    .flatMap((month) =>
      [...(sessionsByMonth[month] ?? [])].sort(
        (first, second) => first.startedAtMs - second.startedAtMs,
      ),
    );
}

/**
 * Returns one row per session, oldest first. `data` must hold the whole history. Words are
 * translated; dates, times and numbers are not, so that a spreadsheet recognizes them.
 */
export async function encodeSessionsCsv(
  data: AppData,
  { t }: Localizer,
  onProgress?: ProgressListener,
): Promise<string> {
  const tasksById = new Map(listTasks(data.taskBuckets).map((task) => [task.id, task]));
  const projectNamesById = new Map(data.projects.map(({ id, name }) => [id, name]));

  function toCells(session: Session) {
    const task = tasksById.get(session.taskId);
    const row: CsvRow = {
      date: session.date,
      start: formatClockTime(session.startMinute),
      task: task?.title,
      project: task?.projectId ? projectNamesById.get(task.projectId) : undefined,
      plannedMinutes: session.plannedFocusMin,
      actualMinutes: toWholeMinutes(session.actualFocusSec),
      breakMinutes: session.breakMin,
      outcome: t(`history.outcome_${session.outcome}`),
      energy: t(`common.energy_${session.energyAtStart}`),
      rescues: session.rescues.length,
    };
    return COLUMN_NAMES.map((name) => row[name]);
  }

  const sessions = listSessionsChronologically(data);
  const mapBatches = createBatchMapper(sessions.length, onProgress);
  const headerText = encodeRows([COLUMN_NAMES.map((name) => t(`backup.column_${name}`))]);
  const batchTexts = await mapBatches(sessions, (batch) => encodeRows(batch.map(toCells)));
  return BYTE_ORDER_MARK + headerText + batchTexts.join('');
}
