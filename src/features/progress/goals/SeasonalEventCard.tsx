import { View } from 'react-native';

import {
  countRemainingDays,
  getEventCount,
  type SeasonalEvent,
} from '@/domain/rewards/seasonalEvents';
import { AppText } from '@/shared/components/AppText';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

import { formatGoal, formatGoalProgress } from './goalText';
import { BadgeMedal } from '../badges/BadgeMedal';
import { ChartCard } from '../charts/ChartCard';
import { LabelledBar } from '../charts/LabelledBar';

export function SeasonalEventCard({ event }: { event: SeasonalEvent }) {
  const localizer = useLocalizer();
  const { t, language } = localizer;
  const remainingDayCount = useAppState(({ today }) => countRemainingDays(event, today));
  const count = useAppState(({ data }) => getEventCount(data.progress, event));
  const fraction = Math.min(count / event.goal.target, 1);
  return (
    <ChartCard
      title={t('rewards.seasonalEvent')}
      detail={t('rewards.daysLeft', { count: remainingDayCount })}
    >
      <View className="flex-row items-center gap-3">
        <BadgeMedal code={event.rewardBadge} fraction={fraction} size={52} />
        <View className="flex-1">
          <AppText variant="subheading">{event.name[language]}</AppText>
          <AppText variant="footnote" color="secondary">
            {t('rewards.eventReward', { name: t(`rewards.badge_${event.rewardBadge}`) })}
          </AppText>
        </View>
      </View>
      <LabelledBar
        label={formatGoal(localizer, event.goal)}
        value={formatGoalProgress(localizer, event.goal, count)}
        fraction={fraction}
      />
    </ChartCard>
  );
}
