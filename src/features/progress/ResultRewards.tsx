import { MotiView } from 'moti';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getLevelStatus } from '@/domain/rewards/experience';
import type { SessionResult } from '@/domain/schemas/timer';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { GradientCard } from '@/shared/components/GradientCard';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { DURATION_MS, SPRINGS } from '@/shared/theme/tokens';

import { UnlockedBadgeRow } from './badges/UnlockedBadgeRow';
import { useBadges } from './badges/useBadges';
import { LevelProgress } from './overview/LevelProgress';

/** Scales its children in, or fades them in with reduced motion. */
function EntranceAnimation({ children }: PropsWithChildren) {
  const isReducedMotion = useReducedMotion();
  return (
    <MotiView
      from={{ opacity: 0, scale: isReducedMotion ? 1 : 0.8 }}
      animate={{ opacity: 1, scale: 1 }}
      transition={{
        opacity: { type: 'timing', duration: DURATION_MS.slow },
        scale: { type: 'spring', ...SPRINGS.gentle },
      }}
    >
      {children}
    </MotiView>
  );
}

function LevelUpCard({ level }: { level: number }) {
  const { t, formatNumber } = useLocalizer();
  return (
    <GradientCard accessible className="flex-row items-center gap-4 rounded-card p-4">
      <View className="min-h-14 min-w-14 items-center justify-center rounded-full border-4 border-white px-2">
        <AppText variant="heading" color="white" isTabular>
          {formatNumber(level)}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText variant="subheading" color="white">
          {t('rewards.levelUp')}
        </AppText>
        <AppText variant="footnote" color="white">
          {t('rewards.levelReached', { level })}
        </AppText>
      </View>
    </GradientCard>
  );
}

/** The level and the new badges of the session summary. */
export function ResultRewards({ result }: { result: SessionResult }) {
  const { totalXp, earnedXp, unlockedBadgeCodes } = result;
  const { level } = getLevelStatus(totalXp);
  const isLevelUp = level > getLevelStatus(totalXp - earnedXp).level;
  const unlockedBadges = useBadges().filter(({ code }) => unlockedBadgeCodes.includes(code));
  return (
    <>
      {isLevelUp && (
        <EntranceAnimation>
          <LevelUpCard level={level} />
        </EntranceAnimation>
      )}
      <Card className="p-4">
        <LevelProgress xp={totalXp} />
      </Card>
      {unlockedBadges.map((badge) => (
        <EntranceAnimation key={badge.code}>
          <Card accessible>
            <UnlockedBadgeRow badge={badge} />
          </Card>
        </EntranceAnimation>
      ))}
    </>
  );
}
