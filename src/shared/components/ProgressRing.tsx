import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clamp } from '@/domain/numbers';
import { usePalette } from '@/shared/theme/ThemeScope';

import { getArcOffset, getArcProps } from './ringGeometry';

interface ProgressRingProps extends PropsWithChildren {
  size: number;
  strokeWidth: number;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

/** A static progress arc around its children. */
export function ProgressRing({ size, strokeWidth, fraction, color, children }: ProgressRingProps) {
  const palette = usePalette();
  const radius = (size - strokeWidth) / 2;
  const arcProps = { ...getArcProps(size / 2, radius), strokeWidth };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...arcProps} stroke={palette.track} />
          {fraction > 0 && (
            <Circle
              {...arcProps}
              stroke={color ?? palette.accent}
              strokeDashoffset={getArcOffset(radius, clamp(fraction, 0, 1))}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
