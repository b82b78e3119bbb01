import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useColorMode } from '@/shared/theme/ThemeScope';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useLocalizer();
  const isDark = useColorMode() === 'dark';

  // After an error in the first render, the splash screen is still visible.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ScrollView contentContainerClassName="grow px-5 py-16">
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState
        icon={LifeBuoy}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.crashAction'), icon: RotateCw, onPress: onRetry }}
      />
    </ScrollView>
  );
}
