import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';

import { getCurrentStreak } from '@/domain/rewards/streak';
import { AppText } from '@/shared/components/AppText';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

/** The flame is filled once today has a completed session. */
export function StreakPill() {
  const { t, formatNumber } = useLocalizer();
  const streak = useAppState(({ data, today }) => getCurrentStreak(data.progress, today));
  const isActiveToday = useAppState(({ data, today }) => data.progress.lastActiveDate === today);
  const color = streak > 0 ? 'streak' : 'secondary';
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.streak', { count: streak })}
      className="min-h-10 flex-row items-center gap-1.5 rounded-full border border-outline bg-card px-3"
    >
      <ThemedIcon icon={Flame} size={18} color={color} isFilled={isActiveToday} />
      <AppText variant="label" weight="bold" color={color} isTabular>
        {formatNumber(streak)}
      </AppText>
    </View>
  );
}
