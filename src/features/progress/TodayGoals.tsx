import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';

import { getChallengeCount, getDailyChallenge } from '@/domain/rewards/challenges';
import {
  countRemainingDays,
  getEventCount,
  listActiveEvents,
} from '@/domain/rewards/seasonalEvents';
import { RowGroup } from '@/shared/components/Card';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

import { BADGE_STYLES } from './badges/badgeStyles';
import { GoalRow } from './goals/GoalRow';
import { formatGoal } from './goals/goalText';

/** The challenge of today, and each active event until its goal is reached. */
export function TodayGoals() {
  const localizer = useLocalizer();
  const { t, language, joinDetails } = localizer;
  const today = useAppState((state) => state.today);
  const progress = useAppState(({ data }) => data.progress);
  const challenge = getDailyChallenge(today);
  const challengeCount = getChallengeCount(progress, today);
  const openEvents = listActiveEvents(today).filter(
    (event) => getEventCount(progress, event) < event.goal.target,
  );
  return (
    <RowGroup>
      <GoalRow
        icon={challengeCount >= challenge.target ? Check : Target}
        title={formatGoal(localizer, challenge)}
        caption={t('rewards.dailyChallenge')}
        goal={challenge}
        count={challengeCount}
      />
      {openEvents.map((event) => (
        <GoalRow
          key={event.code}
          icon={BADGE_STYLES[event.rewardBadge].icon}
          title={formatGoal(localizer, event.goal)}
          caption={joinDetails([
            event.name[language],
            t('rewards.daysLeft', { count: countRemainingDays(event, today) }),
          ])}
          goal={event.goal}
          count={getEventCount(progress, event)}
          onPress={() => router.navigate(routes.badges)}
        />
      ))}
    </RowGroup>
  );
}
