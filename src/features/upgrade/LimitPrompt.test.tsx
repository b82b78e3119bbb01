import { act, screen } from '@testing-library/react-native';

import { listOpenTasks } from '@/domain/tasks/taskBuckets';

import {
  buildActiveSession,
  buildData,
  buildPlannedSession,
  buildProject,
  buildTask,
  TODAY,
} from '../../../test/builders';
import { enterText, launchApp, pressControl, settleApp } from '../../../test/launchApp';
import { launchRuntime } from '../../../test/launchRuntime';

function buildTasks(count: number) {
  return Array.from({ length: count }, (_, index) => buildTask({ title: `Task ${101 + index}` }));
}

function buildProjects(count: number) {
  return Array.from({ length: count }, () => buildProject());
}

async function purchaseFromPrompt() {
  await pressControl('See Ringlow Pro');
  await pressControl(/^Upgrade/);
  await pressControl('Continue');
}

const ACTIVE_SESSION_FIELDS = {
  tasks: [buildTask({ id: 'task' })],
  timer: { session: buildActiveSession() },
};

const REFUSED_ACTIONS = [
  {
    name: 'creating a 21st task',
    fields: { tasks: buildTasks(20) },
    runAction: (actions) => actions.saveTask(buildTask()),
    expectedTitle: 'You’ve reached 20 open tasks',
  },
  {
    name: 'reopening a 21st task',
    fields: { tasks: [...buildTasks(20), buildTask({ id: 'done', status: 'done' })] },
    runAction: (actions) => actions.setTaskStatus('done', 'open'),
    expectedTitle: 'You’ve reached 20 open tasks',
  },
  {
    name: 'unarchiving a 21st task',
    fields: { tasks: [...buildTasks(20), buildTask({ id: 'archived', status: 'archived' })] },
    runAction: (actions) => actions.setTaskStatus('archived', 'open'),
    expectedTitle: 'You’ve reached 20 open tasks',
  },
  {
    name: 'creating a 4th project',
    fields: { projects: buildProjects(3) },
    runAction: (actions) => actions.saveProject(buildProject()),
    expectedTitle: 'You’ve reached 3 projects',
  },
  {
    name: 'a 4th rescue',
    fields: { ...ACTIVE_SESSION_FIELDS, progress: { rescueUsage: { date: TODAY, count: 3 } } },
    runAction: (actions) => actions.rescueSession({ kind: 'extend', minutes: 5 }),
    expectedTitle: 'You’ve used today’s 3 rescues',
  },
  {
    name: 'rescheduling past tomorrow',
    fields: ACTIVE_SESSION_FIELDS,
    runAction: (actions) => actions.rescueSession({ kind: 'reschedule', date: '2027-01-12' }),
    expectedTitle: 'Pick any date with Pro',
  },
  {
    name: 'a Pro theme',
    fields: {},
    runAction: (actions) => actions.updateSettings({ theme: 'iris' }),
    expectedTitle: 'More themes with Pro',
  },
  {
    name: 'turning reminders on',
    fields: {},
    runAction: (actions) => actions.updateSettings({ remindersOn: true }),
    expectedTitle: 'Reminders come with Pro',
  },
  {
    name: 'planning a session',
    fields: { tasks: [buildTask({ id: 'task' })] },
    runAction: (actions) => actions.planSession(buildPlannedSession()),
    expectedTitle: 'Planning comes with Pro',
  },
];

describe.each(REFUSED_ACTIONS)('$name', ({ fields, runAction, expectedTitle }) => {
  test('is refused for a free user, with a prompt that names the limit', async () => {
    const { actions, getData } = await launchApp({ data: buildData(fields) });
    const dataBefore = getData();

    act(() => void runAction(actions));
    await settleApp();

    expect(getData()).toBe(dataBefore);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('is allowed for an upgraded user', async () => {
    const data = buildData({ ...fields, settings: { isPro: true } });
    const { actions, getData } = await launchApp({ data });
    const dataBefore = getData();

    act(() => void runAction(actions));

    expect(getData()).not.toBe(dataBefore);
  });
});

describe('the prompt', () => {
  async function showPrompt(actions, limit) {
    act(() => actions.setReachedLimit(limit));
    await settleApp();
  }

  test('names the history limit', async () => {
    const { actions } = await launchApp();

    await showPrompt(actions, 'history');

    expect(screen.getByRole('heading', { name: 'See more than 14 days' })).toBeOnTheScreen();
  });

  test('closes without navigating on Not now', async () => {
    const { actions, getPathname } = await launchApp();
    await showPrompt(actions, 'plan');

    await pressControl('Not now');

    expect(screen.queryByText('Planning comes with Pro')).toBeNull();
    expect(getPathname()).toBe('/');
  });

  test('appears again when the same limit is reached again', async () => {
    const { actions } = await launchApp();
    await showPrompt(actions, 'plan');
    await pressControl('Not now');

    await showPrompt(actions, 'plan');

    expect(screen.getByText('Planning comes with Pro')).toBeOnTheScreen();
  });

  test('leads from Rescue to Upgrade and back while the timer runs on', async () => {
    const progress = { rescueUsage: { date: TODAY, count: 3 } };
    const data = buildData({ ...ACTIVE_SESSION_FIELDS, progress });
    const { store, getPathname } = await launchApp({ path: '/focus', data });
    await pressControl('Rescue');

    await purchaseFromPrompt();

    expect(getPathname()).toBe('/focus');
    expect(store.getState().timerPhase).toBe('running');
  });
});

describe('a draft over the limit', () => {
  async function submit21stTask() {
    const app = await launchApp({ path: '/task/new', data: buildData({ tasks: buildTasks(20) }) });
    await enterText('Title', 'Book the venue');
    await pressControl('Save');
    return app;
  }

  async function submit4thProject() {
    const data = buildData({ projects: buildProjects(3) });
    const app = await launchApp({ path: '/project/new', data });
    await enterText('Name', 'Wedding');
    await pressControl('Save');
    return app;
  }

  test('prompts in the task editor', async () => {
    await submit21stTask();

    expect(screen.getByRole('heading', { name: /20 open tasks/ })).toBeOnTheScreen();
  });

  test('prompts in the project editor', async () => {
    await submit4thProject();

    expect(screen.getByRole('heading', { name: /3 projects/ })).toBeOnTheScreen();
  });

  test('is saved as the 21st task after a purchase, without retyping', async () => {
    const { getData } = await submit21stTask();

    await purchaseFromPrompt();
    await pressControl('Save');

    const titles = listOpenTasks(getData().taskBuckets).map((task) => task.title);
    expect(titles).toHaveLength(21);
    expect(titles).toContain('Book the venue');
  });

  test('is saved as the 4th project after a purchase, without retyping', async () => {
    const { getData } = await submit4thProject();

    await purchaseFromPrompt();
    await pressControl('Save');

    expect(getData().projects).toHaveLength(4);
    expect(getData().projects.map((project) => project.name)).toContain('Wedding');
  });

  test('survives closing Upgrade without a purchase', async () => {
    await submit21stTask();

    await pressControl('See Ringlow Pro');
    await pressControl('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Book the venue');
  });
});

describe('a lapsed user with 40 tasks', () => {
  const tasks = buildTasks(40);

  async function launchAndLapse(path = '/') {
    const app = await launchApp({ path, data: buildData({ tasks, settings: { isPro: true } }) });
    act(() => app.services.billing.setEntitled(false));
    await settleApp();
    return app;
  }

  test('keeps every task after a relaunch', async () => {
    const { services, kill } = await launchAndLapse();
    kill();

    const { getData } = await launchRuntime({ services });

    expect(getData().settings.isPro).toBe(false);
    expect(new Set(listOpenTasks(getData().taskBuckets))).toEqual(new Set(tasks));
  });

  test('sees all of them counted in Tasks', async () => {
    await launchAndLapse('/tasks');

    expect(screen.getByRole('heading', { name: '40 open tasks' })).toBeOnTheScreen();
  });

  test('finds the row of each one in Tasks', async () => {
    await launchAndLapse('/tasks');
    await pressControl('Search');

    for (const { title } of tasks) {
      await enterText('Search tasks', title);

      expect(screen.getByText(title)).toBeOnTheScreen();
    }
  });

  test('can edit one without a prompt', async () => {
    const { getData } = await launchAndLapse(`/task/${tasks[39].id}/edit`);

    await enterText('Title', 'Renamed');
    await pressControl('Save');

    expect(listOpenTasks(getData().taskBuckets).map((task) => task.title)).toContain('Renamed');
  });
});
