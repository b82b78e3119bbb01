import { View } from 'react-native';

import { getFirstDateOfMonth, shiftMonth, toMonthKey } from '@/domain/dateKey';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { countMonths } from '@/domain/statistics/periods';
import { getMonthTotals } from '@/domain/statistics/sessionTotals';
import type { VisibleHistory } from '@/domain/statistics/visibleHistory';
import { Card, Divider } from '@/shared/components/Card';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

import { ActiveDaysGrid } from './ActiveDaysGrid';
import { ChartCaption } from '../charts/ChartCard';
import { PeriodPager } from '../charts/PeriodPager';
import { Statistic } from '../charts/Statistic';
import { usePeriodPaging } from '../charts/usePeriodPaging';

function StreakStatistics() {
  const { t } = useLocalizer();
  const streak = useAppState(({ data, today }) => getCurrentStreak(data.progress, today));
  const bestStreak = useAppState(({ data }) => data.progress.bestStreak);
  return (
    <View className="flex-row flex-wrap gap-3 p-4">
      <Statistic
        label={t('progress.currentStreak')}
        value={t('common.days', { count: streak })}
        color={streak > 0 ? 'streak' : 'primary'}
      />
      <Statistic label={t('progress.bestStreak')} value={t('common.days', { count: bestStreak })} />
    </View>
  );
}

export function StreakCalendarCard({ history }: { history: VisibleHistory }) {
  const { t, formatDate, formatNumber } = useLocalizer();
  const today = useAppState((state) => state.today);
  const { months, firstDate, lockedBefore } = history;
  const paging = usePeriodPaging(countMonths(firstDate ?? today, today));
  const month = shiftMonth(toMonthKey(today), -paging.pageIndex);
  const monthStart = getFirstDateOfMonth(month);
  const activeDayCount = getMonthTotals(months, month).activeDates.size;
  const countLabel =
    lockedBefore !== null && monthStart < lockedBefore
      ? t('progress.activeDaysSince', { date: formatDate(lockedBefore, 'dayMonth') })
      : t('progress.activeDays');
  return (
    <Card>
      <StreakStatistics />
      <Divider />
      <View className="gap-3 p-4">
        <PeriodPager
          title={formatDate(monthStart, 'monthYear')}
          period="month"
          paging={paging}
          hasLockedHistory={lockedBefore !== null}
        />
        <ActiveDaysGrid history={history} month={month} />
        {activeDayCount === 0 && paging.pageIndex === 0 ? (
          <ChartCaption label={t('progress.emptyCalendar')} />
        ) : (
          <ChartCaption label={countLabel} value={formatNumber(activeDayCount)} />
        )}
      </View>
    </Card>
  );
}
