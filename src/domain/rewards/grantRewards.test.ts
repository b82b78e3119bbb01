import { rewardEndedSession } from './grantRewards';
import {
  buildActiveSession,
  buildContext,
  buildData,
  buildSession,
  buildSubtask,
  buildTask,
  NOW_MS,
} from '../../../test/builders';
import { progressSchema } from '../schemas/progress';
import type { TaskStatus } from '../schemas/task';
import { findTask } from '../tasks/taskBuckets';
import { purgeTasks } from '../tasks/taskDeletion';
import { applyTaskStatus } from '../tasks/taskStatus';
import { MINUTE_MS } from '../time';
import { endExpiredSession } from '../timer/sessionEnd';

test('a first 25-minute session earns exactly 35 XP, with its badge and its challenge', () => {
  // "Finish a session" is the challenge of 17 January.
  const session = buildActiveSession({ date: '2027-01-17' });
  const data = buildData({ tasks: [buildTask({ id: 'task' })], timer: { session } });

  const { progress } = endExpiredSession(data, session.startedAtMs + 25 * MINUTE_MS);

  expect(progress).toMatchObject({ xp: 35, streak: 1, counters: { completedChallenges: 1 } });
});

test('the summary lists the badges that the session unlocked', () => {
  const data = buildData({ timer: { session: buildActiveSession() } });

  const { timer } = endExpiredSession(data, NOW_MS + 25 * MINUTE_MS);

  expect(timer.result?.unlockedBadgeCodes).toEqual(['firstSession']);
});

test('an abandoned session counts its minutes only', () => {
  const session = buildSession({ state: 'abandoned', actualFocusSec: 600 });

  expect(rewardEndedSession(buildData(), session).progress.counters).toEqual({ focusMinutes: 10 });
});

test('a subtask counts in one session only', () => {
  const task = buildTask({ id: 'task', subtasks: [buildSubtask({ done: true })] });

  const { progress } = [buildSession(), buildSession()].reduce(
    rewardEndedSession,
    buildData({ tasks: [task] }),
  );

  expect(progress).toMatchObject({ xp: 72, counters: { checkedSubtasks: 1 } });
});

test('two sessions on one date count one active day', () => {
  const { progress } = [buildSession(), buildSession()].reduce(rewardEndedSession, buildData());

  expect(progress.counters.activeDays).toBe(1);
});

test('a task counts once, however often it is reopened', () => {
  let data = buildData({ tasks: [buildTask({ id: 'task' })] });

  for (const status of ['done', 'open', 'done'] satisfies TaskStatus[]) {
    data = applyTaskStatus(data, findTask(data.taskBuckets, 'task'), status, buildContext());
  }

  expect(data.progress.counters.finishedTasks).toBe(1);
});

test('deleting a task keeps its rewards', () => {
  const session = buildSession();
  const initialData = buildData({ tasks: [buildTask({ id: 'task' })], sessions: [session] });
  const data = rewardEndedSession(initialData, session);

  expect(purgeTasks(data, new Set(['task'])).progress).toBe(data.progress);
});

test('rewarded progress is valid after serialization', () => {
  const { progress } = rewardEndedSession(buildData(), buildSession());

  expect(progressSchema.parse(JSON.parse(JSON.stringify(progress)))).toEqual(progress);
});
