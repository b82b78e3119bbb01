import { View } from 'react-native';

import { applyOpacity } from '@/shared/theme/palette';
import { usePalette } from '@/shared/theme/ThemeScope';

const MIN_BAR_HEIGHT = 4;
const INACTIVE_OPACITY = 0.3;

interface ChartBarProps {
  value: number;
  maxValue: number;
  maxHeight: number;
  isHighlighted: boolean;
}

export function ChartBar({ value, maxValue, maxHeight, isHighlighted }: ChartBarProps) {
  const { accent, track } = usePalette();
  const fraction = value === 0 ? 0 : value / maxValue;
  const inactiveColor = value === 0 ? track : applyOpacity(accent, INACTIVE_OPACITY);
  return (
    <View
      className="w-full rounded-control"
      style={{
        height: MIN_BAR_HEIGHT + fraction * (maxHeight - MIN_BAR_HEIGHT),
        backgroundColor: isHighlighted ? accent : inactiveColor,
      }}
    />
  );
}
