import { View } from 'react-native';

import { clamp } from '@/domain/numbers';
import { usePalette } from '@/shared/theme/ThemeScope';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. Omit it where adjacent text already gives the value. */
  label?: string;
  color?: string;
}

export function ProgressBar({ fraction, label, color }: ProgressBarProps) {
  const palette = usePalette();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-track"
    >
      <View
        className="rounded-full"
        style={{ width: `${percent}%`, backgroundColor: color ?? palette.accent }}
      />
    </View>
  );
}
