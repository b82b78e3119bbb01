import type { AppData } from '@/domain/appData';
import { getDateKey, toLocalTime, type DateKey } from '@/domain/dateKey';
import { groupSessionsByMonth } from '@/domain/history/sessionsByMonth';
import { rewardEndedSession, rewardFinishedTask } from '@/domain/rewards/grantRewards';
import { ENERGY_LEVELS } from '@/domain/schemas/fields';
import type { Session } from '@/domain/schemas/session';
import type { Settings } from '@/domain/schemas/settings';
import { listTasks } from '@/domain/tasks/taskBuckets';
import { SECOND_MS } from '@/domain/time';
import { POMODORO_PRESETS } from '@/domain/timer/presets';

import type { Random } from './random';

export interface SampleOptions {
  nowMs: number;
  settings: Settings;
}

// A repeated entry is more likely.
const START_HOURS = [8, 9, 9, 9, 10, 10, 10, 11, 14, 15, 15, 16, 17, 20];
const WEIGHTED_PRESETS = [
  ...Array(6).fill(POMODORO_PRESETS.classic),
  POMODORO_PRESETS.steady,
  POMODORO_PRESETS.steady,
  POMODORO_PRESETS.deep,
];

export function createRandomSession(random: Random, taskId: string, date: DateKey): Session {
  const { focusMin, breakMin } = random.pickItem(WEIGHTED_PRESETS);
  const startMinute = random.pickItem(START_HOURS) * 60 + random.getInteger(0, 45);
  const startedAtMs = toLocalTime(date, startMinute).getTime();
  const state = random.getInteger(1, 10) === 1 ? 'abandoned' : 'completed';
  const actualFocusSec = state === 'completed' ? focusMin * 60 : focusMin * 20;
  return {
    id: random.createId(),
    taskId,
    plannedFocusMin: focusMin,
    breakMin,
    startedAtMs,
    date,
    startMinute,
    energyAtStart: random.pickItem(ENERGY_LEVELS),
    rescues: [],
    endedAtMs: startedAtMs + actualFocusSec * SECOND_MS,
    actualFocusSec,
    state,
    outcome: state,
  };
}

/** Adds `sessions`, which are in date order, and the rewards for them and for the done tasks. */
export function addHistory(data: AppData, sessions: Session[]): AppData {
  const dataWithSessions = { ...data, sessionsByMonth: groupSessionsByMonth(sessions) };
  let rewardedData = sessions.reduce(rewardEndedSession, dataWithSessions);
  for (const { completedAtMs: nowMs } of listTasks(data.taskBuckets)) {
    if (nowMs !== null)
      rewardedData = rewardFinishedTask(rewardedData, { nowMs, today: getDateKey(nowMs) });
  }
  return rewardedData;
}
