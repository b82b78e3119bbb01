import { clsx } from 'clsx';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import {
  getFirstDateOfWeek,
  listDates,
  listWeeksOfMonth,
  type DateKey,
  type MonthKey,
} from '@/domain/dateKey';
import { DAYS_PER_WEEK } from '@/domain/statistics/periods';
import { getMonthTotals } from '@/domain/statistics/sessionTotals';
import { isDateLocked, type VisibleHistory } from '@/domain/statistics/visibleHistory';
import { AppText } from '@/shared/components/AppText';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

interface DayNumberProps {
  date: DateKey;
  isActive: boolean;
  isToday: boolean;
}

function DayNumber({ date, isActive, isToday }: DayNumberProps) {
  const { formatDate } = useLocalizer();
  return (
    <View
      className={clsx(
        'h-8 w-8 items-center justify-center rounded-full border-[1.5px]',
        isToday ? 'border-accent' : 'border-transparent',
      )}
    >
      <AppText
        variant="footnote"
        weight={isActive || isToday ? 'bold' : 'regular'}
        color={isActive ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={1.4}
      >
        {formatDate(date, 'day')}
      </AppText>
    </View>
  );
}

/** A month in which consecutive active days of a week form one capsule. */
export function ActiveDaysGrid({ history, month }: { history: VisibleHistory; month: MonthKey }) {
  const { t, formatDate, joinDetails } = useLocalizer();
  const today = useAppState((state) => state.today);
  const firstWeekday = useSetting('firstWeekday');
  const { activeDates } = getMonthTotals(history.months, month);
  const isActive = (date?: DateKey | null) => activeDates.has(date ?? '');
  const activeDateNames = [...activeDates].sort().map((date) => formatDate(date, 'weekdayDay'));
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails([t('progress.activeDays'), ...activeDateNames])}
      className="gap-1"
    >
      <View className="flex-row">
        {listDates(getFirstDateOfWeek(today, firstWeekday), DAYS_PER_WEEK).map((date) => (
          <AppText key={date} variant="tiny" color="secondary" align="center" className="flex-1">
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {listWeeksOfMonth(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} testID="calendar-week" className="flex-row">
          {week.map((date, index) => (
            <View
              key={index}
              className={clsx(
                'h-9 flex-1 items-center justify-center',
                isActive(date) ? 'bg-tint' : 'bg-transparent',
                !isActive(week[index - 1]) && 'rounded-s-full',
                !isActive(week[index + 1]) && 'rounded-e-full',
              )}
            >
              {date &&
                (isDateLocked(history, date) ? (
                  <ThemedIcon icon={Lock} size={12} color="secondary" strokeWidth={1.5} />
                ) : (
                  <DayNumber date={date} isActive={isActive(date)} isToday={date === today} />
                ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
