import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashBoundary } from '@/features/recovery/CrashBoundary';
import { LoadFailureScreen } from '@/features/recovery/LoadFailureScreen';
import { LocalizerProvider } from '@/shared/i18n/LocalizerContext';
import type { Runtime } from '@/shared/store/runtime';
import { RuntimeContext, useAppState } from '@/shared/store/RuntimeContext';
import { FONT_ASSETS } from '@/shared/theme/fontAssets';
import { ThemeScope } from '@/shared/theme/ThemeScope';

/** Keeps the splash screen until fonts and data are loaded, then loads the older history. */
function LaunchGate({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useAppState((state) => state.loadStatus);
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (isLoading) return;
    SplashScreen.hide();
    if (loadStatus === 'ready') void runtime.actions.loadHistory();
  }, [isLoading, loadStatus, runtime]);

  if (isLoading) return null;
  return loadStatus === 'ready' ? children : <LoadFailureScreen status={loadStatus} />;
}

export function AppProviders({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <LocalizerProvider>
          <ThemeScope className="flex-1 bg-background">
            <CrashBoundary>
              <LaunchGate runtime={runtime}>{children}</LaunchGate>
            </CrashBoundary>
          </ThemeScope>
        </LocalizerProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
