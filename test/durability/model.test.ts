import fc from 'fast-check';

import { MINUTE_MS } from '@/domain/time';
import { getRemainingMs } from '@/domain/timer/sessionTime';

import { createIdSequence, openStorageCopy, runTimersUntil } from './coreRuntime';
import { simulateUtcOffset } from './timeZone';
import { buildData, buildTask, NOW_MS, toStoredEntries } from '../builders';
import { createFakeClock } from '../fakes/clock';

/** An independent model of the timer and its XP, in whole minutes. */
class TimerModel {
  now = 0;
  xp = 0;
  history: { taskId: string; focusMin: number }[] = [];
  session = null;

  getElapsed() {
    const { banked, runningSince, duration } = this.session;
    const running = runningSince === null ? 0 : Math.max(0, this.now - runningSince);
    return Math.min(banked + running, duration);
  }

  start(taskId: string, planned: number) {
    this.session ??= { taskId, planned, duration: planned, banked: 0, runningSince: this.now };
  }

  pause() {
    if (this.session)
      Object.assign(this.session, { banked: this.getElapsed(), runningSince: null });
  }

  resume() {
    if (this.session) this.session.runningSince ??= this.now;
  }

  extend(minutes: number) {
    if (this.session) this.session.duration += minutes;
  }

  end() {
    if (!this.session) return;
    const focusMin = this.getElapsed();
    this.xp += focusMin + (focusMin * 2 >= this.session.planned ? 10 : 0);
    this.history.push({ taskId: this.session.taskId, focusMin });
    this.session = null;
  }

  moveClock(minutes: number) {
    this.now += minutes;
    if (this.session && this.getElapsed() === this.session.duration) this.end();
  }

  deleteTask(taskId: string) {
    this.history = this.history.filter((row) => row.taskId !== taskId);
    if (this.session?.taskId === taskId) this.session = null;
  }
}

const TASK_IDS = ['first', 'second'];
const taskId = fc.constantFrom(...TASK_IDS);

function createStep(name: string, ...parameters) {
  return fc.tuple(fc.constant(name), ...parameters);
}

const step = fc.oneof(
  { weight: 3, arbitrary: createStep('start', taskId, fc.integer({ min: 1, max: 90 })) },
  { weight: 4, arbitrary: createStep('moveClock', fc.integer({ min: -30, max: 60 })) },
  createStep('moveClock', fc.integer({ min: -100_000, max: 100_000 })),
  createStep('setUtcOffset', fc.integer({ min: -12, max: 14 })),
  createStep('deleteTask', taskId),
  ...['pause', 'resume', 'extend', 'finish', 'split', 'relaunch'].map((name) => createStep(name)),
);

async function createSystem() {
  const clock = createFakeClock(NOW_MS);
  const createId = createIdSequence();
  const data = buildData({
    tasks: TASK_IDS.map((id) => buildTask({ id })),
    settings: { isPro: true },
  });
  const open = (values) => openStorageCopy(values, clock, createId);
  return { clock, open, model: new TimerModel(), app: await open(new Map(toStoredEntries(data))) };
}

const STEP_HANDLERS = {
  start({ app, model }, id, focusMin) {
    app.actions.startSession(id, { preset: { focusMin, breakMin: 5 }, energy: 'medium' });
    model.start(id, focusMin);
  },
  pause({ app, model }) {
    app.actions.pauseSession();
    model.pause();
  },
  resume({ app, model }) {
    app.actions.resumeSession();
    model.resume();
  },
  extend({ app, model }) {
    app.actions.rescueSession({ kind: 'extend', minutes: 10 });
    model.extend(10);
  },
  finish({ app, model }) {
    app.actions.endSession();
    model.end();
  },
  split({ app, model }) {
    app.actions.rescueSession({ kind: 'split' });
    model.end();
  },
  moveClock({ app, model, clock }, minutes) {
    clock.advanceBy(minutes * MINUTE_MS);
    app.actions.refreshTime();
    model.moveClock(minutes);
  },
  setUtcOffset({ app }, offsetHours) {
    simulateUtcOffset(offsetHours);
    app.actions.refreshTime();
  },
  async deleteTask({ app, model }, id) {
    await runTimersUntil(app.actions.deleteTask(id));
    app.actions.saveTask(buildTask({ id }));
    model.deleteTask(id);
  },
  async relaunch(system) {
    await system.app.actions.saveChanges();
    const previousData = system.app.getData();
    system.app = await system.open(system.app.storage.values);
    expect(system.app.getData()).toEqual(previousData);
  },
};

function expectAgreement({ app, model, clock }) {
  const { progress, timer, sessionsByMonth } = app.getData();
  const historyRows = Object.values(sessionsByMonth)
    .flat()
    .map((session) => `${session.taskId} ${session.actualFocusSec / 60}`);
  const remainingMin = timer.session && getRemainingMs(timer.session, clock.getNowMs()) / MINUTE_MS;

  expect(progress.xp).toBe(model.xp);
  expect(historyRows.sort()).toEqual(
    model.history.map((row) => `${row.taskId} ${row.focusMin}`).sort(),
  );
  expect(remainingMin).toBe(model.session && model.session.duration - model.getElapsed());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('actions, clock jumps, time zones and relaunches agree with the model', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const system = await createSystem();
      for (const [name, ...parameters] of [...steps, ['relaunch']]) {
        await STEP_HANDLERS[name](system, ...parameters);
        expectAgreement(system);
      }
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 120 });
});
