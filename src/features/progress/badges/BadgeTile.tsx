import { getDateKey } from '@/domain/dateKey';
import { getBadgeFraction, type BadgeStatus } from '@/domain/rewards/badges';
import { countRemainingDays } from '@/domain/rewards/seasonalEvents';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

import { BadgeMedal } from './BadgeMedal';
import { formatGoal, formatGoalProgress } from '../goals/goalText';

/** Returns the unlock date of a badge, the start date of its event, or its progress. */
function useStatusText({ goal, event, count, unlockedAtMs }: BadgeStatus): string {
  const localizer = useLocalizer();
  const { t, formatDate, joinDetails } = localizer;
  const today = useAppState((state) => state.today);
  const dayStartHour = useSetting('dayStartHour');
  if (unlockedAtMs !== null) {
    const date = formatDate(getDateKey(unlockedAtMs, dayStartHour), 'dayMonthYear');
    return t('rewards.unlockedOn', { date });
  }
  if (event && today < event.startsOn) {
    return t('rewards.startsOn', { date: formatDate(event.startsOn, 'dayMonth') });
  }
  return joinDetails([
    goal && formatGoalProgress(localizer, goal, count),
    event && t('rewards.daysLeft', { count: countRemainingDays(event, today) }),
  ]);
}

export function BadgeTile({ badge }: { badge: BadgeStatus }) {
  const localizer = useLocalizer();
  const { t, language, joinDetails } = localizer;
  const name = t(`rewards.badge_${badge.code}`);
  const condition = joinDetails([
    badge.event?.name[language],
    badge.goal && formatGoal(localizer, badge.goal),
  ]);
  const statusText = useStatusText(badge);
  return (
    <Card
      accessible
      role="group"
      aria-label={joinDetails([name, condition, statusText])}
      className="grow basis-[40%] items-center px-3 py-4"
    >
      <BadgeMedal code={badge.code} fraction={getBadgeFraction(badge)} size={64} />
      <AppText variant="label" align="center" className="mt-3">
        {name}
      </AppText>
      <AppText variant="caption" color="secondary" align="center" className="mt-0.5 grow">
        {condition}
      </AppText>
      <AppText
        variant="caption"
        weight="semibold"
        color={badge.unlockedAtMs === null ? 'accent' : 'success'}
        align="center"
        className="mt-2"
      >
        {statusText}
      </AppText>
    </Card>
  );
}
