import { getFirstDateOfMonth, shiftMonth, toMonthKey, type MonthKey } from '@/domain/dateKey';
import { sumBy } from '@/domain/numbers';
import { countMonths, MONTHS_PER_YEAR } from '@/domain/statistics/periods';
import { getMonthTotals } from '@/domain/statistics/sessionTotals';
import type { VisibleHistory } from '@/domain/statistics/visibleHistory';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import type { DateStyle } from '@/shared/i18n/dateFormats';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

import { HeatmapCard } from './HeatmapCard';
import { PeriodPager } from '../charts/PeriodPager';
import { SelectableBarChart } from '../charts/SelectableBarChart';
import { usePeriodPaging } from '../charts/usePeriodPaging';

/** The focus time of twelve consecutive months, by month and by day. */
export function YearlyCharts({ history }: { history: VisibleHistory }) {
  const { t, formatDate, formatDuration } = useLocalizer();
  const today = useAppState((state) => state.today);
  const monthCount = countMonths(history.firstDate ?? today, today);
  const paging = usePeriodPaging(Math.ceil(monthCount / MONTHS_PER_YEAR));
  const lastMonth = shiftMonth(toMonthKey(today), -paging.pageIndex * MONTHS_PER_YEAR);
  const firstMonth = shiftMonth(lastMonth, 1 - MONTHS_PER_YEAR);
  const formatMonth = (month: MonthKey, style: DateStyle) =>
    formatDate(getFirstDateOfMonth(month), style);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const month = shiftMonth(firstMonth, index);
    return { month, totals: getMonthTotals(history.months, month) };
  });
  return (
    <>
      <Card className="gap-3 p-4">
        <PeriodPager
          title={t('progress.range', {
            start: formatMonth(firstMonth, 'monthYear'),
            end: formatMonth(lastMonth, 'monthYear'),
          })}
          period="year"
          paging={paging}
        />
        <AppText variant="display" className="-mt-2">
          {formatDuration(sumBy(months, ({ totals }) => totals.minutes))}
        </AppText>
        <SelectableBarChart
          label={t('progress.monthChart')}
          bars={months.map(({ month, totals }) => ({
            key: month,
            name: formatMonth(month, 'monthYear'),
            axisLabel: formatMonth(month, 'monthInitial'),
            minutes: totals.minutes,
          }))}
          bestLabel={t('progress.bestMonth')}
          emptyMessage={t('progress.emptyPeriod')}
        />
      </Card>
      <HeatmapCard months={months} />
    </>
  );
}
