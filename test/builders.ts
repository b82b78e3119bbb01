import { createEmptyData, type AppData, type RuleContext } from '@/domain/appData';
import { getDateKey, toLocalTime } from '@/domain/dateKey';
import { groupSessionsByMonth } from '@/domain/history/sessionsByMonth';
import type { Progress } from '@/domain/schemas/progress';
import type { Project } from '@/domain/schemas/project';
import type { PlannedSession, Session } from '@/domain/schemas/session';
import type { Settings } from '@/domain/schemas/settings';
import type { Subtask, Task } from '@/domain/schemas/task';
import type { ActiveSession, Timer } from '@/domain/schemas/timer';
import { createTaskBuckets } from '@/domain/tasks/taskBuckets';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import { encodeShard, listChangedShards } from '@/shared/storage/shards';

/** A Sunday. */
export const TODAY = '2027-01-10';
/** 10:00 local time on `TODAY`. */
export const NOW_MS = toLocalTime(TODAY, 10 * 60).getTime();
export const TEST_DEVICE_LOCALE = { lang: 'en', firstWeekday: 1, uses24HourClock: true } as const;

let lastIdNumber = 0;

export function createTestId(): string {
  return `id-${++lastIdNumber}`;
}

export function buildContext(nowMs = NOW_MS): RuleContext {
  return { nowMs, today: getDateKey(nowMs), createId: createTestId };
}

export function buildSubtask(fields: Partial<Subtask> = {}): Subtask {
  return { id: createTestId(), title: 'Subtask', done: false, isRewarded: false, ...fields };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: createTestId(),
    title: 'Draft report',
    notes: '',
    energy: 'medium',
    estimateMin: 25,
    difficulty: 3,
    projectId: null,
    status: 'open',
    createdAtMs: NOW_MS - DAY_MS,
    completedAtMs: null,
    isRewarded: false,
    sortKey: lastIdNumber,
    subtasks: [],
    ...fields,
  };
}

export function buildProject(fields: Partial<Project> = {}): Project {
  const defaults = { name: 'Thesis', color: '#7C3AED', plannedSessions: 10, createdAtMs: NOW_MS };
  return { id: createTestId(), ...defaults, ...fields };
}

function buildStartedFields({ date = TODAY, startMinute = 10 * 60 }) {
  return {
    id: createTestId(),
    taskId: 'task',
    plannedFocusMin: 25,
    breakMin: 5,
    startedAtMs: toLocalTime(date, startMinute).getTime(),
    date,
    startMinute,
    energyAtStart: 'medium' as const,
    rescues: [],
  };
}

/** A completed session. Its timestamps follow `date`, `startMinute` and `actualFocusSec`. */
export function buildSession(fields: Partial<Session> = {}): Session {
  const started = buildStartedFields(fields);
  const { actualFocusSec = (fields.plannedFocusMin ?? 25) * 60, state = 'completed' } = fields;
  const endedAtMs = started.startedAtMs + actualFocusSec * SECOND_MS;
  return { ...started, endedAtMs, actualFocusSec, state, outcome: state, ...fields };
}

/** A 25/5 session that has been running since `NOW_MS`. */
export function buildActiveSession(fields: Partial<ActiveSession> = {}): ActiveSession {
  const started = buildStartedFields(fields);
  const timing = { accumulatedMs: 0, runningSinceMs: started.startedAtMs, pausedAtMs: null };
  return { ...started, ...timing, cycle: null, ...fields };
}

export function buildPlannedSession(fields: Partial<PlannedSession> = {}): PlannedSession {
  const defaults = { taskId: 'task', plannedFocusMin: 25, breakMin: 5, scheduledFor: TODAY };
  return { id: createTestId(), ...defaults, ...fields };
}

export interface DataFields {
  tasks?: Task[];
  projects?: Project[];
  sessions?: Session[];
  plannedSessions?: PlannedSession[];
  settings?: Partial<Settings>;
  progress?: Partial<Progress>;
  timer?: Partial<Timer>;
}

/** The data of a user who has already seen the notification explanation. */
export function buildData(fields: DataFields = {}): AppData {
  const empty = createEmptyData(TEST_DEVICE_LOCALE);
  return {
    settings: { ...empty.settings, hasSeenNotificationExplanation: true, ...fields.settings },
    progress: { ...empty.progress, ...fields.progress },
    timer: { ...empty.timer, ...fields.timer },
    projects: fields.projects ?? [],
    plannedSessions: fields.plannedSessions ?? [],
    taskBuckets: createTaskBuckets(fields.tasks ?? []),
    sessionsByMonth: groupSessionsByMonth(fields.sessions ?? []),
  };
}

/** Returns the keys and values under which the app stores `data`. */
export function toStoredEntries(data: AppData): [string, string][] {
  return [...listChangedShards(null, data)].flatMap(([key, shard]) => {
    const text = encodeShard(shard);
    return text === null ? [] : [[key, text]];
  });
}
