import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { getBadgeFraction, selectFeaturedBadges } from '@/domain/rewards/badges';
import { AppText } from '@/shared/components/AppText';
import { CARD_CLASSES } from '@/shared/components/Card';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';

import { BadgeMedal } from './BadgeMedal';
import { useBadges } from './useBadges';

const FEATURED_BADGE_COUNT = 4;

export function FeaturedBadgesCard() {
  const { t } = useLocalizer();
  const badges = useBadges();
  const label = t('rewards.badges');
  const value = t('common.partOfTotal', {
    part: badges.filter(({ unlockedAtMs }) => unlockedAtMs !== null).length,
    total: badges.length,
  });
  return (
    <PressTarget
      aria-label={t('progress.labelledValue', { label, value })}
      feedback="dim"
      onPress={() => router.navigate(routes.badges)}
      className={`${CARD_CLASSES} gap-3 py-4`}
    >
      <View className="flex-row items-center gap-1 pe-3 ps-4">
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        <AppText variant="footnote" color="secondary">
          {value}
        </AppText>
        <ThemedIcon icon={ChevronRight} size={18} color="secondary" isDirectional />
      </View>
      <View className="flex-row gap-1 px-2">
        {selectFeaturedBadges(badges, FEATURED_BADGE_COUNT).map((badge) => (
          <View key={badge.code} className="flex-1 items-center gap-1.5">
            <BadgeMedal code={badge.code} fraction={getBadgeFraction(badge)} size={52} />
            <AppText variant="tiny" color="secondary" align="center">
              {t(`rewards.badge_${badge.code}`)}
            </AppText>
          </View>
        ))}
      </View>
    </PressTarget>
  );
}
