import { View } from 'react-native';

import type { BadgeStatus } from '@/domain/rewards/badges';
import { LIST_ROW_CLASSES, RowLabel } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { BadgeMedal } from './BadgeMedal';
import { formatGoal } from '../goals/goalText';

export function UnlockedBadgeRow({ badge: { code, goal } }: { badge: BadgeStatus }) {
  const localizer = useLocalizer();
  const { t, joinDetails } = localizer;
  return (
    <View className={LIST_ROW_CLASSES}>
      <BadgeMedal code={code} fraction={1} size={40} />
      <RowLabel
        label={t(`rewards.badge_${code}`)}
        hint={joinDetails([t('rewards.newBadge'), goal && formatGoal(localizer, goal)])}
      />
    </View>
  );
}
