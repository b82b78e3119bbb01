import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_SCALE } from '@/shared/theme/tokens';

const PRESSED_STYLES = {
  scale: { opacity: 0.85, transform: [{ scale: PRESSED_SCALE }] },
  dim: { opacity: 0.6 },
};

export interface PressTargetProps extends Omit<PressableProps, 'style'> {
  /** Rows dim, since a scaled row would detach from its card. */
  feedback?: keyof typeof PRESSED_STYLES;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Its role defaults to `button`. */
export function PressTarget({
  feedback = 'scale',
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressTargetProps) {
  // NativeWind does not support Pressable's function form of `style`.
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      style={[
        style,
        isPressed && PRESSED_STYLES[feedback],
        pressableProps.disabled && { opacity: 0.4 },
      ]}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}
