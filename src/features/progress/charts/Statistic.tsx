import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import type { ColorName } from '@/shared/theme/palette';

interface StatisticProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** One figure above its label, in a row that wraps. */
export function Statistic({ label, value, color }: StatisticProps) {
  const { t } = useLocalizer();
  return (
    <View
      accessible
      role="group"
      aria-label={t('progress.labelledValue', { label, value })}
      className="grow"
    >
      <AppText variant="heading" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </View>
  );
}
