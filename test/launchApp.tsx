import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/root/AppProviders';

import { flushAsyncWork, launchRuntime, type LaunchOptions } from './launchRuntime';

/** Lets promises, short timers and the resulting renders finish. */
export async function settleApp(durationMs = 100) {
  await act(() => flushAsyncWork(durationMs));
}

function isLoadingHistory({ loadStatus, historyStatus }) {
  return loadStatus === 'ready' && historyStatus === 'loading';
}

/** Renders the whole app, with its real routes, at `path`. */
export async function launchApp({
  path = '/',
  ...options
}: LaunchOptions & { path?: string } = {}) {
  const runtime = await launchRuntime(options);
  const view = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  do await settleApp();
  while (isLoadingHistory(runtime.store.getState()));

  return {
    ...runtime,
    getPathname: view.getPathname,
    /** Moves the device clock. */
    async advanceClock(durationMs: number) {
      act(() => runtime.services.clock.advanceBy(durationMs));
      await settleApp();
    },
    /** Ends the process. Pass `services` to `launchApp` to launch it again. */
    kill() {
      view.unmount();
      runtime.stop();
    },
  };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Confirms the open date or time picker with `value`, or cancels it with null. */
export async function selectPickerValue(value: Date | null) {
  act(() => screen.getByTestId('date-time-picker').props.onClose(value));
  await settleApp();
}
