import { View } from 'react-native';

import { getLevelStatus } from '@/domain/rewards/experience';
import { AppText } from '@/shared/components/AppText';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

export function LevelBar() {
  const { t } = useLocalizer();
  const xp = useAppState(({ data }) => data.progress.xp);
  const { level, nextLevelXp, fraction } = getLevelStatus(xp);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="footnote" weight="bold">
          {t('common.level', { level })}
        </AppText>
        <AppText variant="footnote" color="secondary">
          {t('today.xpProgress', { xp, nextLevelXp })}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}
