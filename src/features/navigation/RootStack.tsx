import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ResultNavigator } from '@/features/focus/ResultNavigator';
import { NotificationHost } from '@/features/notifications/NotificationHost';
import { BadgeAnnouncer } from '@/features/progress/BadgeAnnouncer';
import { StorageNotice } from '@/features/recovery/StorageNotice';
import { DirectionGuard } from '@/features/settings/DirectionGuard';
import { LimitPrompt } from '@/features/upgrade/LimitPrompt';
import { useIsRtl } from '@/shared/hooks/useIsRtl';
import { OverlayProvider } from '@/shared/overlays/OverlayProvider';
import { useColorMode, usePalette } from '@/shared/theme/ThemeScope';

/** These screens slide up. None is a native modal, which would cover sheets and toasts on iOS. */
const SLIDE_UP_ROUTES = [
  'focus',
  'upgrade',
  'task/new',
  'project/new',
  'task/[id]/setup',
  'task/[id]/session/new',
];

export function RootStack() {
  const { background } = usePalette();
  const isDark = useColorMode() === 'dark';
  const isReducedMotion = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );

  function getAnimation(routeName: string) {
    if (isReducedMotion) return 'fade';
    return SLIDE_UP_ROUTES.includes(routeName) ? 'slide_from_bottom' : 'default';
  }

  return (
    <LocaleProvider direction={useIsRtl() ? 'rtl' : 'ltr'}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <OverlayProvider>
          <StorageNotice />
          {/* Measures the insets again, since the notice may already cover the top one. */}
          <SafeAreaProvider>
            <Stack
              screenOptions={({ route }) => ({
                headerShown: false,
                animation: getAnimation(route.name),
              })}
            />
          </SafeAreaProvider>
          <ResultNavigator />
          <NotificationHost />
          <BadgeAnnouncer />
          <LimitPrompt />
          <DirectionGuard />
        </OverlayProvider>
      </ThemeProvider>
    </LocaleProvider>
  );
}
