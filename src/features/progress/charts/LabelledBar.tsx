import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ProgressBar } from '@/shared/components/ProgressBar';

interface LabelledBarProps {
  label: string;
  value: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  caption?: string;
}

export function LabelledBar({ label, value, fraction, color, caption }: LabelledBarProps) {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="label">{label}</AppText>
          {caption ? (
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
          ) : null}
        </View>
        <AppText variant="footnote" color="secondary" align="end" className="max-w-[60%]">
          {value}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
}
