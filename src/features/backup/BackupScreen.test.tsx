import { fireEvent, screen } from '@testing-library/react-native';

import { encodeBackup } from '@/domain/backup/encodeBackup';
import { IDLE_TIMER } from '@/domain/schemas/timer';
import { listTasks } from '@/domain/tasks/taskBuckets';
import { DAY_MS } from '@/domain/time';
import { getSessionsKey } from '@/shared/storage/storageKeys';

import {
  buildActiveSession,
  buildData,
  buildSession,
  buildTask,
  NOW_MS,
  type DataFields,
} from '../../../test/builders';
import { buildPickedFile } from '../../../test/fakes/fileServices';
import { FakeStorage } from '../../../test/fakes/storage';
import { launchApp, pressControl, settleApp } from '../../../test/launchApp';

const DEVICE_FIELDS: DataFields = {
  tasks: [buildTask({ id: 'task', title: 'On the device' })],
  sessions: [buildSession({ date: '2024-03-01' }), buildSession()],
  progress: { xp: 70 },
};

function launchBackup(fields: DataFields = {}, services = {}) {
  const data = buildData({ ...DEVICE_FIELDS, ...fields });
  return launchApp({ path: '/settings/backup', data, services });
}

function createBackupText(fields: DataFields = {}): Promise<string> {
  const tasks = [buildTask({ id: 'task', title: 'In the backup' })];
  return encodeBackup(buildData({ tasks, ...fields }), NOW_MS - DAY_MS);
}

async function pickFile({ services }, file: ReturnType<typeof buildPickedFile>) {
  services.pickFile.mockResolvedValue(file);
  await pressControl('Restore from a backup');
  // The sheet mounts after the validation, and presents one frame later.
  await settleApp();
}

async function restoreText(app, text: string) {
  await pickFile(app, buildPickedFile(text));
  await pressControl('Replace my data');
}

function listTitles(app): string[] {
  return listTasks(app.getData().taskBuckets).map(({ title }) => title);
}

describe('export', () => {
  test('shares a backup that includes the older months', async () => {
    const { services } = await launchBackup();

    await pressControl('Back up now');

    const [{ name, text }] = services.shareFile.mock.lastCall;
    expect(name).toBe('ringlow-backup-2027-01-10.json');
    expect(JSON.parse(text).sessions).toHaveLength(2);
  });

  test('shares the sessions as CSV', async () => {
    const { services } = await launchBackup();

    await pressControl('Export sessions as CSV');

    expect(services.shareFile).toHaveBeenCalledWith({
      name: 'ringlow-sessions-2027-01-10.csv',
      type: 'csv',
      text: expect.stringContaining('2024-03-01,10:00,On the device'),
    });
  });

  test.each(['Back up now', 'Export sessions as CSV'])(
    '%s shares nothing if an older month cannot be read',
    async (buttonName) => {
      const storage = new FakeStorage();
      const readValues = storage.multiGet.bind(storage);
      storage.multiGet = (keys) =>
        keys.includes(getSessionsKey('2024-03')) ? Promise.reject(new Error()) : readValues(keys);
      const { services } = await launchBackup({}, { storage });

      await pressControl(buttonName);

      expect(screen.getByText(/the file would be incomplete/)).toBeOnTheScreen();
      expect(services.shareFile).not.toHaveBeenCalled();
    },
  );

  test('reports a file that cannot be shared', async () => {
    const { services } = await launchBackup();
    services.shareFile.mockRejectedValue(new Error('Disk full'));

    await pressControl('Back up now');

    expect(screen.getByText(/could not be saved or shared/)).toBeOnTheScreen();
  });

  test('shows progress until the file is ready', async () => {
    await launchBackup();

    fireEvent.press(screen.getByRole('button', { name: 'Back up now' }));

    expect(screen.getByRole('progressbar', { name: 'Preparing your file…' })).toBeOnTheScreen();
    await settleApp();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('restore', () => {
  test('shows what a backup holds before it changes anything', async () => {
    const app = await launchBackup();

    await pickFile(app, buildPickedFile(await createBackupText({ progress: { xp: 1500 } })));

    expect(screen.getByText('Made on 9 Jan 2027 at 10:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('XP · On this device 70 · In the backup 1,500')).toBeOnTheScreen();
    expect(listTitles(app)).toEqual(['On the device']);
  });

  test('stores the backup in place of all data', async () => {
    const app = await launchBackup();
    await restoreText(app, await createBackupText());
    app.kill();

    const relaunchedApp = await launchApp({ services: app.services });

    expect(listTitles(relaunchedApp)).toEqual(['In the backup']);
    expect(relaunchedApp.getData().sessionsByMonth).toEqual({});
  });

  test('ignores the free limits', async () => {
    const app = await launchBackup();
    const tasks = Array.from({ length: 21 }, () => buildTask());

    await restoreText(app, await createBackupText({ tasks }));

    expect(listTitles(app)).toHaveLength(21);
  });

  test('does not grant the upgrade from an edited backup', async () => {
    const app = await launchBackup();
    const json = JSON.parse(await createBackupText());
    const proStatus = { isPro: true, proCheckedAt: NOW_MS };
    const editedJson = { ...json, ...proStatus, settings: { ...json.settings, ...proStatus } };

    await restoreText(app, JSON.stringify(editedJson));

    expect(listTitles(app)).toEqual(['In the backup']);
    expect(app.getData().settings.isPro).toBe(false);
  });

  test('stops the active session without a reward', async () => {
    const app = await launchBackup({ timer: { session: buildActiveSession() } });
    await restoreText(app, await createBackupText());

    await app.advanceClock(DAY_MS);

    expect(app.getData()).toMatchObject({ timer: IDLE_TIMER, progress: { xp: 0 } });
  });

  test('offers a restart when the backup has a right-to-left language', async () => {
    const app = await launchBackup();

    await restoreText(app, await createBackupText({ settings: { lang: 'ar' } }));

    expect(screen.getByRole('button', { name: 'إعادة التشغيل الآن' })).toBeOnTheScreen();
  });

  test('leaves the data whole when a write fails midway', async () => {
    const app = await launchBackup();
    const expectedData = app.getData();
    app.services.storage.remainingWriteCount = 2;

    await restoreText(app, await createBackupText());

    expect(screen.getByRole('heading', { name: 'The backup was not restored' })).toBeOnTheScreen();
    app.kill();
    const storage = new FakeStorage(new Map(app.services.storage.values));
    expect((await launchApp({ services: { storage } })).getData()).toEqual(expectedData);
  });

  test.each([
    ['This file is incomplete or damaged', (text: string) => text.slice(0, -40)],
    ['This is not a Ringlow backup', () => '{"notes":[]}'],
    [/from a newer version/, (text: string) => text.replace('"version": 1', '"version": 2')],
    [/value at tasks\[0\]\.title is missing/, (text: string) => text.replace('In the backup', '')],
  ])('shows %s and changes nothing', async (expectedMessage, damageText) => {
    const app = await launchBackup();
    const expectedValues = new Map(app.services.storage.values);

    await pickFile(app, buildPickedFile(damageText(await createBackupText())));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.services.storage.values).toEqual(expectedValues);
  });

  test('rejects a file over 100 MB without reading it', async () => {
    const app = await launchBackup();
    const file = buildPickedFile(await createBackupText(), 100_000_001);

    await pickFile(app, file);

    expect(screen.getByText(/up to 100 MB.*Your data has not changed/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read', async () => {
    const app = await launchBackup();
    const file = buildPickedFile('');
    file.readText.mockRejectedValue(new Error('Permission denied'));

    await pickFile(app, file);

    expect(
      screen.getByRole('heading', { name: 'This file could not be opened' }),
    ).toBeOnTheScreen();
  });

  test('returns to the screen when the picker is cancelled', async () => {
    await launchBackup();

    await pressControl('Restore from a backup');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  async function openConfirmation() {
    const app = await launchApp({ path: '/settings', data: buildData(DEVICE_FIELDS) });
    await pressControl('Delete all data');
    return app;
  }

  test('acceptance check 12: returns to the empty state', async () => {
    await openConfirmation();

    await pressControl('Delete everything');

    expect(screen.getByRole('heading', { name: 'Add your first task' })).toBeOnTheScreen();
  });

  test('leaves no task or session in storage', async () => {
    const { services } = await openConfirmation();

    await pressControl('Delete everything');

    expect([...services.storage.values.keys()].join()).not.toMatch(/tasks|sessions/);
  });

  test('shares a backup without deleting anything', async () => {
    const app = await openConfirmation();

    await pressControl('Back up first');

    expect(app.services.shareFile.mock.lastCall[0].text).toContain('On the device');
    expect(listTitles(app)).toEqual(['On the device']);
  });

  test('reports a failed deletion', async () => {
    const { services } = await openConfirmation();
    services.storage.remainingWriteCount = 0;

    await pressControl('Delete everything');

    expect(screen.getByRole('heading', { name: 'Your data was not deleted' })).toBeOnTheScreen();
  });
});
