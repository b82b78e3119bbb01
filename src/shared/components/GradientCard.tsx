import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/shared/theme/ThemeScope';

/** The accent surface behind white text. The caller sets its radius and padding. */
export function GradientCard({ className, children, ...viewProps }: ViewProps) {
  const { gradientStart, gradientEnd } = usePalette();
  return (
    <View className={clsx('overflow-hidden bg-fill', className)} {...viewProps}>
      <LinearGradient
        colors={[gradientStart, gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
