import '../../global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Runtime } from '@/shared/store/runtime';

import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../../app');

/** The root component of both entry points. */
export function AppRoot({ runtime }: { runtime: Runtime }) {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
