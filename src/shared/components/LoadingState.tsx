import { ActivityIndicator, View } from 'react-native';

import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { usePalette } from '@/shared/theme/ThemeScope';

export function LoadingState() {
  const { t } = useLocalizer();
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().accent} />
    </View>
  );
}
