import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import type { OperationStatus } from './useProgressTracker';

/** As high as the large button that it replaces while an operation runs. */
export function OperationProgress({ label, fraction }: OperationStatus) {
  const { t } = useLocalizer();
  return (
    <View className="min-h-[52px] justify-center gap-2 px-1">
      <View className="flex-row gap-3">
        <AppText variant="label" aria-live="polite" className="flex-1">
          {label}
        </AppText>
        <AppText variant="label" color="accent" isTabular aria-hidden>
          {t('common.percent', { value: Math.round(fraction * 100) })}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}
