import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import type { BadgeCode } from '@/domain/rewards/badges';
import { ProgressRing } from '@/shared/components/ProgressRing';
import { ThemedIcon } from '@/shared/components/ThemedIcon';

import { BADGE_STYLES, MEDAL_ICON_COLOR } from './badgeStyles';

interface BadgeMedalProps {
  code: BadgeCode;
  /** 1 draws the medal, and a lower value a progress arc. */
  fraction: number;
  size: number;
}

export function BadgeMedal({ code, fraction, size }: BadgeMedalProps) {
  const { icon: Icon, gradient } = BADGE_STYLES[code];
  const iconSize = Math.round(size * 0.44);
  if (fraction < 1) {
    return (
      <ProgressRing size={size} strokeWidth={size / 16} fraction={fraction}>
        <ThemedIcon icon={Icon} size={iconSize} color="secondary" strokeWidth={1.75} />
      </ProgressRing>
    );
  }
  return (
    <View aria-hidden className="overflow-hidden rounded-full">
      <LinearGradient
        colors={gradient}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.7, y: 0.8 }}
        style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      >
        <Icon size={iconSize} color={MEDAL_ICON_COLOR} />
      </LinearGradient>
    </View>
  );
}
