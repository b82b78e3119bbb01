import { toLocalTime } from '@/domain/dateKey';
import { getOpenBucketIndex, listTasks } from '@/domain/tasks/taskBuckets';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import {
  buildActiveSession,
  buildData,
  buildProject,
  buildSession,
  buildTask,
  toStoredEntries,
} from '../../../test/builders';
import { FakeStorage } from '../../../test/fakes/storage';
import { flushAsyncWork, launchRuntime } from '../../../test/launchRuntime';

const task = buildTask({ id: 'task' });
const TASK_KEY = `ringlow/v1/openTasks/${getOpenBucketIndex('task')}`;
const PROJECTS_KEY = 'ringlow/v1/projects';

function createStorage(fields = {}) {
  return new FakeStorage(new Map(toStoredEntries(buildData({ tasks: [task], ...fields }))));
}

function launchOn(storage: FakeStorage) {
  return launchRuntime({ services: { storage } });
}

async function renameTask(app, title: string) {
  app.actions.saveTask({ ...task, title });
  await flushAsyncWork();
}

async function readTitles(storage: FakeStorage) {
  const app = await launchOn(new FakeStorage(new Map(storage.values)));
  void app.actions.loadHistory();
  await flushAsyncWork(SECOND_MS);
  return listTasks(app.getData().taskBuckets).map(({ title }) => title);
}

describe('sharding', () => {
  test('an edit writes one key', async () => {
    const otherTasks = Array.from({ length: 200 }, () => buildTask());
    const storage = createStorage({ tasks: [task, ...otherTasks] });
    const app = await launchOn(storage);
    storage.writtenKeys = [];

    await renameTask(app, 'Renamed');

    expect(storage.writtenKeys).toEqual([TASK_KEY]);
  });

  test('launch reads only the current and the previous month', async () => {
    const sessions = ['2026-11-30', '2026-12-01', '2027-01-05'].map((date) =>
      buildSession({ date }),
    );

    const app = await launchOn(createStorage({ sessions }));

    expect(Object.keys(app.getData().sessionsByMonth)).toEqual(['2026-12', '2027-01']);
  });

  test('launch reads no closed task', async () => {
    const app = await launchOn(createStorage({ tasks: [task, buildTask({ status: 'done' })] }));

    expect(listTasks(app.getData().taskBuckets)).toEqual([task]);
  });

  test('launch reads the closed task of the active session', async () => {
    const doneTask = { ...task, status: 'done' };
    const timer = { session: buildActiveSession() };

    const app = await launchOn(createStorage({ tasks: [doneTask], timer }));

    expect(listTasks(app.getData().taskBuckets)).toEqual([doneTask]);
  });

  test('a task closed before the history is loaded keeps the stored closed tasks', async () => {
    const doneTasks = Array.from({ length: 500 }, () => buildTask({ status: 'done' }));
    const storage = createStorage({ tasks: [task, ...doneTasks] });
    const app = await launchOn(storage);

    app.actions.setTaskStatus('task', 'done');
    await flushAsyncWork();

    expect(await readTitles(storage)).toHaveLength(501);
  });

  test('loading the history writes nothing', async () => {
    const storage = createStorage({ sessions: [buildSession({ date: '2025-03-01' })] });
    const app = await launchOn(storage);
    storage.writtenKeys = [];

    void app.actions.loadHistory();
    await flushAsyncWork(SECOND_MS);
    await app.actions.saveChanges();

    expect(app.getData().sessionsByMonth['2025-03']).toHaveLength(1);
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a session in a month that is not loaded keeps the stored sessions of that month', async () => {
    const storage = createStorage({ sessions: [buildSession({ date: '2025-03-01' })] });
    const { actions, services } = await launchOn(storage);

    services.clock.setTime(toLocalTime('2025-03-15').getTime());
    actions.startSession('task');
    services.clock.advanceBy(25 * MINUTE_MS);
    await flushAsyncWork();

    expect(JSON.parse(storage.values.get('ringlow/v1/sessions/2025-03'))).toHaveLength(2);
  });
});

describe('a failed read', () => {
  async function launchWithFailingReads() {
    const storage = createStorage();
    storage.isReadFailing = true;
    return launchOn(storage);
  }

  test('is an error, and no action writes', async () => {
    const app = await launchWithFailingReads();

    await renameTask(app, 'Renamed');

    expect(app.store.getState().loadStatus).toBe('failed');
    expect(app.services.storage.writtenKeys).toEqual([]);
  });

  test('can be retried', async () => {
    const app = await launchWithFailingReads();

    app.services.storage.isReadFailing = false;
    await app.actions.loadData();

    expect(listTasks(app.getData().taskBuckets)).toEqual([task]);
  });

  test('of the history prevents a deletion that would leave orphan sessions', async () => {
    const app = await launchOn(createStorage({ sessions: [buildSession({ date: '2025-03-01' })] }));
    app.services.storage.isReadFailing = true;

    const deletion = app.actions.deleteTask('task');
    await flushAsyncWork(SECOND_MS);

    expect(await deletion).toBe(false);
    expect(app.store.getState().historyStatus).toBe('failed');
  });
});

describe('a full disk', () => {
  async function editOnFullDisk() {
    const app = await launchOn(createStorage());
    app.services.storage.remainingWriteCount = 0;
    await renameTask(app, 'Renamed');
    return app;
  }

  test('is reported', async () => {
    const app = await editOnFullDisk();

    expect(app.store.getState().hasUnsavedChanges).toBe(true);
  });

  test('loses no change once a retry succeeds', async () => {
    const app = await editOnFullDisk();

    app.services.storage.remainingWriteCount = Infinity;
    await flushAsyncWork(5 * SECOND_MS);

    expect(app.store.getState().hasUnsavedChanges).toBe(false);
    expect(await readTitles(app.services.storage)).toEqual(['Renamed']);
  });
});

describe('damaged data', () => {
  const TRUNCATED_TEXT = '[{"id":"thesis","name":"The';

  async function launchWithProjectsText(text: string) {
    const storage = createStorage();
    storage.values.set(PROJECTS_KEY, text);
    return launchOn(storage);
  }

  test('an invalid record is skipped and its neighbours load', async () => {
    const validProject = buildProject();

    const app = await launchWithProjectsText(JSON.stringify([{ id: 7 }, validProject]));

    expect(app.getData().projects).toEqual([validProject]);
    expect(app.store.getState().hasSkippedRecords).toBe(true);
  });

  test('truncated JSON is copied before its key is overwritten', async () => {
    const app = await launchWithProjectsText(TRUNCATED_TEXT);

    app.actions.saveProject(buildProject());
    await flushAsyncWork();

    expect([...app.services.storage.values.values()]).toContain(TRUNCATED_TEXT);
  });

  test('the notice outlasts a rewrite of the damaged key and the loading of the history', async () => {
    const storage = createStorage({ sessions: [buildSession({ date: '2025-03-01' })] });
    storage.values.set(PROJECTS_KEY, TRUNCATED_TEXT);
    const app = await launchOn(storage);

    app.actions.saveProject(buildProject());
    void app.actions.loadHistory();
    await flushAsyncWork(SECOND_MS);

    expect(app.store.getState().hasSkippedRecords).toBe(true);
  });

  test('a dismissed notice does not return, and the raw text remains', async () => {
    const { actions, services } = await launchWithProjectsText(TRUNCATED_TEXT);

    await actions.dismissSkippedRecords();
    const relaunched = await launchOn(services.storage);

    expect(relaunched.store.getState().hasSkippedRecords).toBe(false);
    expect([...services.storage.values.values()]).toContain(TRUNCATED_TEXT);
  });

  test('Delete all data removes the copies too', async () => {
    const { actions, services } = await launchWithProjectsText(TRUNCATED_TEXT);
    await actions.dismissSkippedRecords();

    await actions.deleteAllData();

    expect([...services.storage.values.values()]).not.toContain(TRUNCATED_TEXT);
  });
});

test('data of a newer format version is left untouched', async () => {
  const storage = createStorage();
  storage.values.set('ringlow/v2/settings', '{}');
  const app = await launchOn(storage);

  await renameTask(app, 'Renamed');

  expect(app.store.getState().loadStatus).toBe('newerFormat');
  expect(storage.writtenKeys).toEqual([]);
});

test('a value too large to read back is refused, and the previous data stays', async () => {
  const storage = createStorage();
  const app = await launchOn(storage);
  const sessions = Array.from({ length: 10_000 }, () => buildSession());

  const replacement = app.actions.replaceData(buildData({ sessions }));
  await flushAsyncWork(SECOND_MS);

  expect(await replacement).toBe(false);
  expect(await readTitles(storage)).toEqual([task.title]);
});
