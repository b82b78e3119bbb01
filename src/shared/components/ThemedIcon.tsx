import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useIsRtl } from '@/shared/hooks/useIsRtl';
import type { ColorName } from '@/shared/theme/palette';
import { usePalette } from '@/shared/theme/ThemeScope';

export interface ThemedIconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout. For arrows and chevrons. */
  isDirectional?: boolean;
  strokeWidth?: number;
}

/** A decorative icon, hidden from screen readers. */
export function ThemedIcon({
  icon: Icon,
  size = 20,
  color = 'primary',
  isFilled = false,
  isDirectional = false,
  strokeWidth = 2,
}: ThemedIconProps) {
  const colorValue = usePalette()[color];
  const isMirrored = useIsRtl() && isDirectional;
  return (
    <View aria-hidden style={isMirrored ? { transform: [{ scaleX: -1 }] } : undefined}>
      <Icon
        size={size}
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
