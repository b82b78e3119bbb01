import { act, screen } from '@testing-library/react-native';

import { ProPromotion } from './ProPromotion';
import { buildActiveSession, buildData, buildSession, buildTask } from '../../../test/builders';
import { enterText, launchApp, pressControl, settleApp } from '../../../test/launchApp';

describe('ads', () => {
  function buildActiveUserData(isPro: boolean) {
    return buildData({
      tasks: [buildTask({ id: 'task' })],
      sessions: [buildSession({ date: '2027-01-09' })],
      timer: { session: buildActiveSession() },
      settings: { isPro },
    });
  }

  test.each(['/', '/progress'])('appear on %s for a free user', async (path) => {
    await launchApp({ path, data: buildActiveUserData(false) });

    expect(screen.getByTestId('ad-placeholder')).toBeOnTheScreen();
  });

  test.each(['/', '/progress'])('are absent from %s for an upgraded user', async (path) => {
    await launchApp({ path, data: buildActiveUserData(true) });

    expect(screen.queryByTestId('ad-placeholder')).toBeNull();
  });

  test.each(['/focus', '/tasks', '/plan', '/settings', '/task/task', '/upgrade'])(
    'are absent from %s for a free user',
    async (path) => {
      await launchApp({ path, data: buildActiveUserData(false) });

      expect(screen.queryByTestId('ad-placeholder')).toBeNull();
    },
  );

  test('in production are a labelled promotion that opens Upgrade', async () => {
    const services = { AdSlot: ProPromotion };
    const { getPathname } = await launchApp({ data: buildActiveUserData(false), services });

    await pressControl('Ad · Ringlow Pro');

    expect(getPathname()).toBe('/upgrade');
  });
});

describe('Settings', () => {
  async function openSettings(settings = {}) {
    const app = await launchApp({ path: '/settings', data: buildData({ settings }) });
    return { ...app, getSettings: () => app.getData().settings };
  }

  async function submitHexCode(text: string) {
    await pressControl('Custom colour');
    await enterText('Hex code', text);
    await pressControl('Use this colour');
  }

  test.each([false, true])('opens Upgrade from the Pro card when isPro is %s', async (isPro) => {
    const { getPathname } = await openSettings({ isPro });

    await pressControl('Ringlow Pro');

    expect(getPathname()).toBe('/upgrade');
  });

  test('lets a free user select the second free theme', async () => {
    await openSettings();

    await pressControl('Lagoon', 'radio');

    expect(screen.getByRole('radio', { name: 'Lagoon' })).toBeChecked();
  });

  test.each([
    ['Iris, needs Pro', 'radio'],
    ['Custom colour, needs Pro', 'button'],
  ])('shows a free user the prompt for "%s"', async (name, role) => {
    await openSettings();

    await pressControl(name, role);

    expect(screen.getByRole('heading', { name: 'More themes with Pro' })).toBeOnTheScreen();
  });

  test('shows the default theme as selected after a lapse', async () => {
    const { services } = await openSettings({ isPro: true, theme: 'iris' });

    act(() => services.billing.setEntitled(false));
    await settleApp();

    expect(screen.getByRole('radio', { name: 'Cobalt' })).toBeChecked();
  });

  test('saves a suggested colour as the custom accent', async () => {
    const { getSettings } = await openSettings({ isPro: true });
    await pressControl('Custom colour');

    await pressControl('Orange', 'radio');
    await pressControl('Use this colour');

    expect(getSettings()).toMatchObject({ theme: 'custom', customAccent: '#EA580C' });
  });

  test('returns from the editor once the colour is saved', async () => {
    const { getPathname } = await openSettings({ isPro: true });

    await submitHexCode('FF8800');

    expect(getPathname()).toBe('/settings');
  });

  test('refuses a custom accent from a free user who links to the editor', async () => {
    const { getData } = await launchApp({ path: '/settings/accent', data: buildData() });

    await pressControl('Use this colour');

    expect(screen.getByRole('heading', { name: 'More themes with Pro' })).toBeOnTheScreen();
    expect(getData().settings.theme).toBe('cobalt');
  });

  test.each(['ff8800', ' #FF8800 '])('saves the hex code "%s"', async (text) => {
    const { getSettings } = await openSettings({ isPro: true });

    await submitHexCode(text);

    expect(getSettings()).toMatchObject({ theme: 'custom', customAccent: '#FF8800' });
  });

  test.each(['', 'FF880', 'orange'])('refuses the hex code "%s" with a message', async (text) => {
    const { getSettings } = await openSettings({ isPro: true });

    await submitHexCode(text);

    expect(screen.getByText(/Enter six characters/)).toBeOnTheScreen();
    expect(getSettings().theme).toBe('cobalt');
  });
});
