// What the browser preview lacks: insets, the keyboard, the back button and font scaling.
import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, Dimensions, KeyboardAvoidingView, Modal, Platform } from 'react-native';
import * as Reanimated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINUTE_MS } from '@/domain/time';

import { buildActiveSession, buildData, buildSession, buildTask } from '../builders';
import { launchApp, pressControl, settleApp } from '../launchApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

const tasks = [buildTask({ id: 'task' })];
const runningData = buildData({ tasks, timer: { session: buildActiveSession() } });

function listAncestorStyles(element) {
  return element
    ? [element.props.style ?? [], listAncestorStyles(element.parent)].flat(Infinity)
    : [];
}

describe('with a notch and a home bar', () => {
  beforeEach(() => useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 }));

  test.each([
    ['/', 'Today', { paddingTop: 59 }],
    ['/task/new', 'New task', { paddingTop: 59, paddingBottom: 34 }],
    ['/focus', 'Focus', { marginTop: 59, marginBottom: 34 }],
  ])('%s is inset', async (path, name, expectedStyle) => {
    await launchApp({ path, data: runningData });

    expect(listAncestorStyles(screen.getByRole('heading', { name }))).toContainEqual(expectedStyle);
  });

  test('the tab bar is above the home bar', async () => {
    await launchApp();

    const tab = screen.getByRole('tab', { name: 'Today' });
    expect(listAncestorStyles(tab)).toContainEqual({ paddingBottom: 34 });
  });
});

test.each([
  ['/task/new', 'Save'],
  ['/project/new', 'Save'],
  ['/task/task/setup', 'Start'],
])('on %s the %s button moves above the keyboard', async (path, name) => {
  await launchApp({ path, data: buildData({ tasks }) });

  const avoidingView = within(screen.UNSAFE_getByType(KeyboardAvoidingView));
  expect(avoidingView.getByRole('button', { name })).toBeOnTheScreen();
});

test('the back button cancels a dialog and leaves the session running', async () => {
  const app = await launchApp({ path: '/focus', data: runningData });
  await pressControl('Finish early');

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await settleApp();

  expect(screen.queryByRole('button', { name: 'Finish anyway' })).toBeNull();
  expect(app.store.getState().timerPhase).toBe('running');
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet and stays on its screen', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await launchApp({ path: '/focus', data: runningData });
    await pressControl('Rescue');
    const [, handleBackPress] = addListener.mock.lastCall;

    act(() => void handleBackPress());
    await settleApp();

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/focus');
  });
}

test('at 200% font size the history table becomes sentences', async () => {
  const window = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...window, width: 390, fontScale: 2 } }));

  await launchApp({ path: '/task/task', data: buildData({ tasks, sessions: [buildSession()] }) });

  expect(screen.getByText(/planned 25 min, actual 25 min/)).toBeOnTheScreen();
  act(() => Dimensions.set({ window }));
});

test('reduced motion shows the summary without confetti', async () => {
  Reanimated.useReducedMotion.mockReturnValue(true);
  const app = await launchApp({ path: '/focus', data: runningData });

  await app.advanceClock(25 * MINUTE_MS);

  expect(screen.getByText('+35 XP')).toBeOnTheScreen();
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
});
