import { LinearGradient } from 'expo-linear-gradient';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useOverlays } from '@/shared/overlays/OverlayContext';
import { NIGHT_GRADIENT } from '@/shared/theme/palette';
import { ThemeScope, usePalette } from '@/shared/theme/ThemeScope';

function NightBackground() {
  const { fill } = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient colors={NIGHT_GRADIENT} style={StyleSheet.absoluteFill} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="33%" r="50%">
            <Stop offset={0} stopColor={fill} stopOpacity={0.2} />
            <Stop offset={1} stopColor={fill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** A screen that is dark in both colour modes, inset by the safe area. */
export function NightScreen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { setIsOverNightScreen } = useOverlays();

  useFocusEffect(
    useCallback(() => {
      setIsOverNightScreen(true);
      return () => setIsOverNightScreen(false);
    }, [setIsOverNightScreen]),
  );

  return (
    <ThemeScope surface="night" className="flex-1 overflow-hidden bg-background">
      {isFocused && <StatusBar style="light" />}
      <NightBackground />
      <View className="flex-1" style={{ marginTop: insets.top, marginBottom: insets.bottom }}>
        {children}
      </View>
    </ThemeScope>
  );
}
