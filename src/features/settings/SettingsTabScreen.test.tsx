import { screen } from '@testing-library/react-native';

import { toLocalTime } from '@/domain/dateKey';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { getRemainingMs } from '@/domain/timer/sessionTime';

import { version } from '../../../package.json';
import {
  buildActiveSession,
  buildData,
  buildTask,
  NOW_MS,
  TEST_DEVICE_LOCALE,
  TODAY,
  type DataFields,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/services';
import { launchApp, pressControl, selectPickerValue } from '../../../test/launchApp';

function launchSettings(fields: DataFields = {}, services = {}) {
  return launchApp({ path: '/settings', data: buildData(fields), services });
}

async function selectOption(rowName: string, optionName: string) {
  await pressControl(rowName);
  await pressControl(optionName, 'radio');
}

function createRtlServices() {
  return { layoutDirection: { ...createFakeServices().layoutDirection, isRtl: true } };
}

describe('acceptance check 7: working style', () => {
  const tasks = [
    buildTask({
      title: 'Oldest',
      estimateMin: 30,
      difficulty: 1,
      createdAtMs: NOW_MS - 9 * DAY_MS,
    }),
    buildTask({ title: 'Shortest', estimateMin: 15, difficulty: 2 }),
    buildTask({ title: 'Hardest', estimateMin: 60, difficulty: 5 }),
  ];

  test.each([
    ['consistency', 'Finisher', 'Shortest'],
    ['finisher', 'Deep Worker', 'Hardest'],
    ['finisher', 'Consistency Builder', 'Oldest'],
  ] as const)(
    'from %s, %s suggests the task %s',
    async (workingStyle, styleName, expectedTitle) => {
      await launchSettings({ tasks, settings: { workingStyle } });

      await selectOption('Working style', styleName);
      await pressControl('Today', 'tab');
      await pressControl('Start');

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});

describe('preferences', () => {
  test.each([
    ['Quiet hours', { quietHoursOn: true }],
    ['Long break', { longBreakOn: true }],
    ['Auto-start', { autoStartOn: true }],
    ['Keep screen awake', { keepAwakeOn: true }],
    ['Sound', { soundOn: false }],
    ['Haptics', { hapticsOn: false }],
  ])('toggles %s', async (switchName, expectedSettings) => {
    const app = await launchSettings();

    await pressControl(switchName, 'switch');

    expect(app.getData().settings).toMatchObject(expectedSettings);
  });

  test.each([
    ['How often', 'Every 3 sessions', { longBreakInterval: 3 }],
    ['How long', '60 min', { longBreakMin: 60 }],
    ['Time format', '12-hour', { timeFormat: '12h' }],
    ['Day starts at', '06:00', { dayStartHour: 6 }],
    ['Week starts on', 'Saturday', { firstWeekday: 6 }],
  ])('sets %s to %s', async (rowName, optionName, expectedSettings) => {
    const app = await launchSettings({ settings: { longBreakOn: true } });

    await selectOption(rowName, optionName);

    expect(app.getData().settings).toMatchObject(expectedSettings);
  });

  test('keeps dark mode after a relaunch', async () => {
    const app = await launchSettings();
    await pressControl('Dark', 'radio');
    app.kill();

    await launchApp({ path: '/settings', services: app.services });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('sets the start of quiet hours with the time picker', async () => {
    await launchSettings({ settings: { quietHoursOn: true } });

    await pressControl('Quiet from');
    await selectPickerValue(toLocalTime(TODAY, 23 * 60 + 30));

    expect(screen.getByText('No alerts from 23:30 to 07:00')).toBeOnTheScreen();
  });

  test('refuses quiet hours that end when they start', async () => {
    const app = await launchSettings({ settings: { quietHoursOn: true } });

    await pressControl('Quiet until');
    await selectPickerValue(toLocalTime(TODAY, 22 * 60));

    expect(app.getData().settings.quietEnd).toBe(7 * 60);
    expect(screen.getByText(/need different start and end times/)).toBeOnTheScreen();
  });

  test('does not turn reminders on for a free user', async () => {
    const app = await launchSettings();

    await pressControl('Reminders', 'switch');

    expect(app.getData().settings.remindersOn).toBe(false);
  });

  test('shows reminders as off after the upgrade lapses', async () => {
    await launchSettings({ settings: { remindersOn: true, isPro: false } });

    expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  });

  test('switches Arabic to Latin digits', async () => {
    await launchSettings({ settings: { lang: 'ar' } }, createRtlServices());

    await selectOption('الأرقام', '123');

    expect(screen.getByText('لا تنبيهات من 22:00 إلى 07:00')).toBeOnTheScreen();
  });

  test('shows the version on the About page', async () => {
    await launchSettings();

    await pressControl('About');

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });
});

describe('layout direction', () => {
  test('acceptance check 10: restarts into a right-to-left Arabic interface', async () => {
    const app = await launchSettings();
    await selectOption('Language', 'العربية');
    await pressControl('إعادة التشغيل الآن');
    expect(app.services.layoutDirection.setNextDirection).toHaveBeenLastCalledWith(true);
    expect(app.services.layoutDirection.restartApp).toHaveBeenCalledTimes(1);
    app.kill();

    await launchApp({ services: { ...app.services, ...createRtlServices() } });

    expect(screen.getByRole('heading', { name: 'أضف مهمتك الأولى' })).toBeOnTheScreen();
  });

  test('offers a restart into a left-to-right layout', async () => {
    const { services } = await launchSettings({ settings: { lang: 'ar' } }, createRtlServices());

    await selectOption('اللغة', 'English');
    await pressControl('Restart now');

    expect(services.layoutDirection.setNextDirection).toHaveBeenLastCalledWith(false);
    expect(services.layoutDirection.restartApp).toHaveBeenCalledTimes(1);
  });

  test('switches to French without a restart', async () => {
    await launchSettings();

    await selectOption('Language', 'Français');

    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Redémarrer/ })).toBeNull();
  });

  test('keeps a running session across the restart', async () => {
    const timer = { session: buildActiveSession() };
    const app = await launchSettings({ tasks: [buildTask({ id: 'task' })], timer });
    await selectOption('Language', 'العربية');
    await pressControl('إعادة التشغيل الآن');
    app.kill();

    const restartedApp = await launchApp({ services: { ...app.services, ...createRtlServices() } });

    const { session } = restartedApp.getData().timer;
    expect(getRemainingMs(session, NOW_MS + MINUTE_MS)).toBe(24 * MINUTE_MS);
  });

  test('does not restart while the language is unsaved', async () => {
    const { services } = await launchSettings();
    services.storage.remainingWriteCount = 0;

    await selectOption('Language', 'العربية');
    await pressControl('إعادة التشغيل الآن');

    expect(services.layoutDirection.restartApp).not.toHaveBeenCalled();
  });

  test('prompts without restarting when the first launch has the wrong direction', async () => {
    const getDeviceLocale = () => ({ ...TEST_DEVICE_LOCALE, lang: 'ar' });

    const { services } = await launchApp({ services: { getDeviceLocale } });

    expect(screen.getByRole('button', { name: 'إعادة التشغيل الآن' })).toBeOnTheScreen();
    expect(services.layoutDirection.restartApp).not.toHaveBeenCalled();
  });

  test('keeps a postponed restart available in Settings', async () => {
    const { services } = await launchSettings({}, createRtlServices());

    await pressControl('Later');
    await pressControl('Restart');

    expect(services.layoutDirection.restartApp).toHaveBeenCalledTimes(1);
  });

  test('reverts the next direction when the language is changed back', async () => {
    const { services } = await launchSettings({ settings: { lang: 'ar' } });
    await pressControl('لاحقًا');

    await selectOption('اللغة', 'English');

    expect(services.layoutDirection.setNextDirection.mock.calls).toEqual([[true], [false]]);
  });

  test('offers a restart after delete all data resets the language', async () => {
    await launchSettings({ settings: { lang: 'ar' } }, createRtlServices());

    await pressControl('حذف كل البيانات');
    await pressControl('حذف كل شيء');

    expect(screen.getByRole('button', { name: 'Restart now' })).toBeOnTheScreen();
  });
});
