import type { BadgeGoal } from '@/domain/rewards/badges';
import type { Localizer } from '@/shared/i18n/localizer';

const MIN_MINUTES_SHOWN_AS_HOURS = 120;

function isShownInHours({ metric, target }: BadgeGoal): boolean {
  return metric === 'focusMinutes' && target >= MIN_MINUTES_SHOWN_AS_HOURS && target % 60 === 0;
}

/** Formats `goal` as an instruction, such as "Finish 3 sessions". */
export function formatGoal({ t }: Localizer, goal: BadgeGoal): string {
  if (isShownInHours(goal)) return t('rewards.goal_focusHours', { count: goal.target / 60 });
  return t(`rewards.goal_${goal.metric}`, { count: goal.target });
}

/** Formats `count` as "2 of 3", in the unit of `formatGoal`, or as "Done" from the target on. */
export function formatGoalProgress({ t }: Localizer, goal: BadgeGoal, count: number): string {
  if (count >= goal.target) return t('common.done');
  const divisor = isShownInHours(goal) ? 60 : 1;
  return t('common.partOfTotal', {
    part: Math.floor(count / divisor),
    total: goal.target / divisor,
  });
}
