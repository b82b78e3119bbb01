import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { FREE_LIMITS, getEarliestVisibleDate } from '@/domain/freeLimits';
import { sumMonths } from '@/domain/statistics/sessionTotals';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { LoadingState } from '@/shared/components/LoadingState';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { StackScreen } from '@/shared/layouts/StackScreen';
import { routes } from '@/shared/navigation/routes';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

import { EnergyBreakdown, ProjectBreakdown } from './Breakdowns';
import { EstimateCard } from './EstimateCard';
import { TotalsCard } from './TotalsCard';
import { YearlyCharts } from './YearlyCharts';
import { BestHoursCard } from '../charts/BestHoursCard';
import { useVisibleHistory } from '../useVisibleHistory';

function RecentTrends() {
  const { t } = useLocalizer();
  const totals = sumMonths(useVisibleHistory().months);
  return (
    <View className="gap-3">
      <TotalsCard
        title={t('progress.lastDays', { dayCount: FREE_LIMITS.historyDayCount })}
        totals={totals}
      />
      <ProjectBreakdown totals={totals} />
      <EnergyBreakdown totals={totals} />
      <Card className="px-3">
        <EmptyState
          isCompact
          icon={Lock}
          title={t('progress.trendsLockedTitle')}
          message={t('progress.trendsLockedMessage')}
          action={{ label: t('progress.seePro'), onPress: () => router.navigate(routes.upgrade) }}
        />
      </Card>
    </View>
  );
}

function AllTimeTrends() {
  const { t } = useLocalizer();
  const history = useVisibleHistory();
  const totals = sumMonths(history.months);
  if (totals.minutes === 0) {
    return (
      <EmptyState
        icon={TrendingUp}
        title={t('progress.trendsEmptyTitle')}
        message={t('progress.trendsEmptyMessage')}
        action={{ label: t('common.goToToday'), onPress: () => router.dismissTo(routes.today) }}
      />
    );
  }
  return (
    <View className="gap-3">
      <TotalsCard title={t('progress.allTime')} totals={totals} />
      <EstimateCard totals={totals} />
      <YearlyCharts history={history} />
      <ProjectBreakdown totals={totals} />
      <EnergyBreakdown totals={totals} />
      <BestHoursCard minutesByHour={totals.minutesByHour} />
    </View>
  );
}

function TrendsContent() {
  const { t } = useLocalizer();
  const { loadHistory } = useActions();
  const historyStatus = useAppState((state) => state.historyStatus);
  const isLimited = useAppState(
    ({ data, today }) => getEarliestVisibleDate(data.settings, today) !== null,
  );
  if (historyStatus === 'loading') return <LoadingState />;
  if (historyStatus === 'ready') return isLimited ? <RecentTrends /> : <AllTimeTrends />;
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('progress.trendsFailedTitle')}
      message={t('progress.trendsFailedMessage')}
      action={{ label: t('common.retry'), onPress: loadHistory }}
    />
  );
}

export function TrendsScreen() {
  return (
    <StackScreen title={useLocalizer().t('progress.trends')}>
      <TrendsContent />
    </StackScreen>
  );
}
