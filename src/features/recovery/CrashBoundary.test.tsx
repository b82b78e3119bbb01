import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import { AppProviders } from '@/root/AppProviders';

import { launchRuntime } from '../../../test/launchRuntime';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const renderError = new Error('Render failed');
let shouldThrow: boolean;

function FailingScreen() {
  if (shouldThrow) throw renderError;
  return <Text>Content</Text>;
}

async function renderFailingScreen() {
  const runtime = await launchRuntime();
  render(
    <AppProviders runtime={runtime}>
      <FailingScreen />
    </AppProviders>,
  );
  await screen.findByRole('heading');
  return runtime;
}

beforeEach(() => {
  shouldThrow = true;
  jest.clearAllMocks();
  // React logs every caught error.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('shows the recovery screen after a render error', async () => {
  await renderFailingScreen();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('reports the error once', async () => {
  const { services } = await renderFailingScreen();

  expect(services.reportError.mock.calls).toEqual([[renderError]]);
});

test('hides the splash screen after an error in the first render', async () => {
  await renderFailingScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('renders the app again on a retry', async () => {
  await renderFailingScreen();
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
