import { View } from 'react-native';

import type { BadgeStatus } from '@/domain/rewards/badges';
import { AppText } from '@/shared/components/AppText';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { StackScreen } from '@/shared/layouts/StackScreen';

import { BadgeTile } from './BadgeTile';
import { useBadges } from './useBadges';

function BadgeGrid({ title, badges }: { title: string; badges: BadgeStatus[] }) {
  if (badges.length === 0) return null;
  return (
    <>
      <GroupHeading title={title} />
      <View className="flex-row flex-wrap gap-3">
        {badges.map((badge) => (
          <BadgeTile key={badge.code} badge={badge} />
        ))}
      </View>
    </>
  );
}

export function BadgesScreen() {
  const { t } = useLocalizer();
  const badges = useBadges();
  const unlockedCount = badges.filter(({ unlockedAtMs }) => unlockedAtMs !== null).length;
  return (
    <StackScreen title={t('rewards.badges')}>
      <View accessible className="items-center py-2">
        <AppText variant="display" align="center">
          {t('common.partOfTotal', { part: unlockedCount, total: badges.length })}
        </AppText>
        <AppText variant="footnote" color="secondary" align="center">
          {t('rewards.badgesUnlocked')}
        </AppText>
        <View className="mt-3 w-1/2">
          <ProgressBar fraction={unlockedCount / badges.length} />
        </View>
      </View>
      <BadgeGrid
        title={t('rewards.milestones')}
        badges={badges.filter(({ isSeasonal }) => !isSeasonal)}
      />
      <BadgeGrid
        title={t('rewards.seasonal')}
        badges={badges.filter(({ isSeasonal }) => isSeasonal)}
      />
    </StackScreen>
  );
}
