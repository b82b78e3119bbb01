import fc from 'fast-check';

import { getMinuteOfDay, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { getRemainingMs } from '@/domain/timer/sessionTime';

import { buildData, buildTask } from '../../../test/builders';
import { flushAsyncWork, launchRuntime } from '../../../test/launchRuntime';

const TASK_IDS = ['first', 'second', 'third'];
const TITLES = {
  en: { focusEnd: 'Session complete', breakEnd: 'Break is over' },
  fr: { focusEnd: 'Session terminée', breakEnd: 'La pause est finie' },
  ar: { focusEnd: 'اكتملت الجلسة', breakEnd: 'انتهت الاستراحة' },
};

const taskIdArbitrary = fc.constantFrom(...TASK_IDS);
const presetArbitrary = fc.record({
  focusMin: fc.constantFrom(1, 25, 50),
  breakMin: fc.constantFrom(0, 5, 30),
});
// Near the launch time of 10:00, so that the boundaries fall inside sessions.
const minuteArbitrary = fc.integer({ min: 10 * 60, max: 12 * 60 });
const settingsArbitrary = fc.oneof(
  fc.record({ lang: fc.constantFrom('en', 'fr', 'ar') }),
  fc.record({ soundOn: fc.boolean() }),
  fc.record({ quietHoursOn: fc.boolean(), quietStart: minuteArbitrary, quietEnd: minuteArbitrary }),
);

function createStepArbitrary(name: string, weight: number, argument = fc.constant(null)) {
  // A step that does not settle overlaps the next one, as quick taps do.
  return {
    weight,
    arbitrary: fc.record({ name: fc.constant(name), argument, settles: fc.boolean() }),
  };
}

const stepArbitrary = fc.oneof(
  createStepArbitrary('start', 4, fc.record({ taskId: taskIdArbitrary, preset: presetArbitrary })),
  createStepArbitrary('pause', 2),
  createStepArbitrary('resume', 3),
  createStepArbitrary('extend', 2, fc.constantFrom(5, 10, 15)),
  createStepArbitrary('finish', 2),
  createStepArbitrary('skipBreak', 1),
  createStepArbitrary('deleteTask', 1, taskIdArbitrary),
  createStepArbitrary('updateSettings', 4, settingsArbitrary),
  createStepArbitrary('advanceClock', 4, fc.integer({ min: SECOND_MS, max: 30 * MINUTE_MS })),
  createStepArbitrary('setVisible', 1, fc.boolean()),
  createStepArbitrary('relaunch', 1),
);

/** Applies one step, and returns the runtime that is running after it. */
async function applyStep(runtime, { name, argument }) {
  const { actions, services } = runtime;
  if (name === 'relaunch') {
    runtime.stop();
    await flushAsyncWork();
    return launchRuntime({ services });
  }
  const handlers = {
    start: () => actions.startSession(argument.taskId, { preset: argument.preset, energy: 'low' }),
    pause: actions.pauseSession,
    resume: actions.resumeSession,
    extend: () => actions.rescueSession({ kind: 'extend', minutes: argument }),
    finish: actions.endSession,
    skipBreak: actions.dismissBreak,
    deleteTask: () => actions.deleteTask(argument),
    updateSettings: () => actions.updateSettings(argument),
    advanceClock: () => services.clock.advanceBy(argument),
    setVisible: () => services.appVisibility.setVisible(argument),
  };
  await handlers[name]();
  return runtime;
}

/** Restates the rules from the remaining time on screen, without the code under test. */
function listExpectedNotifications({ timer, settings }, nowMs: number) {
  const { session, breakPeriod } = timer;
  const ends = [];
  if (session && session.pausedAtMs === null) {
    const endMs = nowMs + getRemainingMs(session, nowMs);
    ends.push(['focusEnd', endMs]);
    if (session.breakMin > 0) ends.push(['breakEnd', endMs + session.breakMin * MINUTE_MS]);
  }
  if (breakPeriod?.endsAtMs > nowMs) ends.push(['breakEnd', breakPeriod.endsAtMs]);

  const countMinutesAfterStart = (minute) => (minute - settings.quietStart + 1440) % 1440;
  const isQuiet = (atMs) =>
    settings.quietHoursOn &&
    countMinutesAfterStart(getMinuteOfDay(atMs)) < countMinutesAfterStart(settings.quietEnd);
  return ends
    .filter(([, atMs]) => !isQuiet(atMs))
    .map(([kind, atMs]) => ({
      atMs,
      title: TITLES[settings.lang][kind],
      options: { hasSound: settings.soundOn },
    }));
}

test('any sequence of actions leaves exactly the expected notifications', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const tasks = TASK_IDS.map((id) => buildTask({ id }));
    let runtime = await launchRuntime({ data: buildData({ tasks }) });
    const { notifier, clock } = runtime.services;

    for (const [index, step] of steps.entries()) {
      runtime = await applyStep(runtime, step);
      if (!step.settles && index < steps.length - 1) continue;
      await flushAsyncWork();
      notifier.deliverDue(clock.getNowMs());
      const expected = listExpectedNotifications(runtime.getData(), clock.getNowMs());
      expect(notifier.listPending()).toMatchObject(expected);
    }
    runtime.stop();
  });

  await fc.assert(property, { seed: 20270110, numRuns: 150 });
});
