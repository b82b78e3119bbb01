import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';

import { listActiveEvents } from '@/domain/rewards/seasonalEvents';
import { AdBanner } from '@/features/upgrade/AdBanner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { TabScreen } from '@/shared/layouts/TabScreen';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

import { FeaturedBadgesCard } from './badges/FeaturedBadgesCard';
import { SeasonalEventCard } from './goals/SeasonalEventCard';
import { LevelTile } from './overview/LevelTile';
import { RhythmTile } from './overview/RhythmTile';
import { StreakCalendarCard } from './overview/StreakCalendarCard';
import { WeeklyCharts } from './overview/WeeklyCharts';
import { useVisibleHistory } from './useVisibleHistory';

export function ProgressScreen() {
  const { t } = useLocalizer();
  const today = useAppState((state) => state.today);
  const history = useVisibleHistory();
  return (
    <TabScreen
      title={t('common.tabProgress')}
      trailing={
        <Button
          label={t('progress.trends')}
          icon={TrendingUp}
          variant="tonal"
          size="small"
          className="max-w-[50%]"
          onPress={() => router.navigate(routes.trends)}
        />
      }
    >
      <View className="gap-3">
        <View className="flex-row flex-wrap gap-3">
          <LevelTile />
          <RhythmTile />
        </View>
        <WeeklyCharts history={history} />
        <FeaturedBadgesCard />
        <StreakCalendarCard history={history} />
        {listActiveEvents(today).map((event) => (
          <SeasonalEventCard key={event.code} event={event} />
        ))}
        {history.lockedBefore !== null && (
          <Card>
            <ListRow
              icon={Lock}
              label={t('progress.lockedRow')}
              hint={t('progress.lockedRowHint')}
              onPress={() => router.navigate(routes.upgrade)}
            />
          </Card>
        )}
      </View>
      <AdBanner />
    </TabScreen>
  );
}
