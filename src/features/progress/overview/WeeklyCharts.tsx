import { View } from 'react-native';

import { getFirstDateOfWeek, shiftDate, toMonthKey } from '@/domain/dateKey';
import { countWeeks, DAYS_PER_WEEK } from '@/domain/statistics/periods';
import { isDateLocked, type VisibleHistory } from '@/domain/statistics/visibleHistory';
import { getWeekStatistics, type WeekStatistics } from '@/domain/statistics/weekStatistics';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

import { BestHoursCard } from '../charts/BestHoursCard';
import { PeriodPager } from '../charts/PeriodPager';
import { SelectableBarChart } from '../charts/SelectableBarChart';
import { usePeriodPaging } from '../charts/usePeriodPaging';

/** Returns a range such as "4 – 10 January", with the year if it ends in an earlier one. */
function useWeekTitle({ firstDate, lastDate }: WeekStatistics): string {
  const { t, formatDate } = useLocalizer();
  const isEarlierYear = useAppState(({ today }) => lastDate.slice(0, 4) < today.slice(0, 4));
  const isSameMonth = toMonthKey(firstDate) === toMonthKey(lastDate);
  const currentYearStyle = isSameMonth ? 'dayMonth' : 'dayMonthShort';
  const end = formatDate(lastDate, isEarlierYear ? 'dayMonthYear' : currentYearStyle);
  if (firstDate === lastDate) return end;
  const start = formatDate(firstDate, isSameMonth ? 'day' : 'dayMonthShort');
  return t('progress.range', { start, end });
}

function WeekTotal({ week: { totals, changeMinutes, lastDate } }: { week: WeekStatistics }) {
  const { t, formatDuration } = useLocalizer();
  const scope = useAppState(({ today }) => (today < lastDate ? 'partialWeek' : 'wholeWeek'));
  return (
    <View accessible className="-mt-2">
      <AppText variant="display">{formatDuration(totals.minutes)}</AppText>
      {changeMinutes ? (
        <AppText
          variant="footnote"
          weight="semibold"
          color={changeMinutes > 0 ? 'success' : 'secondary'}
        >
          {t(`progress.${changeMinutes > 0 ? 'gain' : 'loss'}_${scope}`, {
            duration: formatDuration(Math.abs(changeMinutes)),
          })}
        </AppText>
      ) : null}
    </View>
  );
}

/** The focus time of one week, by day and by hour. */
export function WeeklyCharts({ history }: { history: VisibleHistory }) {
  const { t, formatDate } = useLocalizer();
  const today = useAppState((state) => state.today);
  const firstWeekday = useSetting('firstWeekday');
  const paging = usePeriodPaging(countWeeks(history.firstDate ?? today, today, firstWeekday));
  const weekStart = shiftDate(
    getFirstDateOfWeek(today, firstWeekday),
    -paging.pageIndex * DAYS_PER_WEEK,
  );
  const week = getWeekStatistics(history, weekStart, today);
  return (
    <>
      <Card className="gap-3 p-4">
        <PeriodPager
          title={useWeekTitle(week)}
          period="week"
          paging={paging}
          hasLockedHistory={history.lockedBefore !== null}
        />
        <WeekTotal week={week} />
        <SelectableBarChart
          label={t('progress.weekChart')}
          bars={week.dates.map((date) => ({
            key: date,
            name: formatDate(date, 'weekday'),
            axisLabel: formatDate(date, 'weekdayInitial'),
            minutes: week.totals.minutesByDate.get(date) ?? 0,
            isLocked: isDateLocked(history, date),
          }))}
          bestLabel={t('progress.bestDay')}
          emptyMessage={t(
            paging.pageIndex === 0 ? 'progress.emptyCurrentWeek' : 'progress.emptyPeriod',
          )}
        />
      </Card>
      <BestHoursCard minutesByHour={week.totals.minutesByHour} />
    </>
  );
}
