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
    <View>
      <View className="flex-row items-center gap-3">
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        <AppText variant="footnote" color="secondary" align="end" className="max-w-[60%]">
          {value}
        </AppText>
      </View>
      {caption ? (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      ) : null}
      <View className="mt-1.5">
        <ProgressBar fraction={fraction} color={color} />
      </View>
    </View>
  );
}
