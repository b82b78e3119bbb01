import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  getFirstDateOfMonth,
  listWeeksOfMonth,
  toMonthKey,
  type DateKey,
  type MonthKey,
} from '@/domain/dateKey';
import { listSessionsInRange, sumPlannedMinutes } from '@/domain/plan/agenda';
import { getMonthRange } from '@/domain/plan/calendarPage';
import { useIsRtl } from '@/shared/hooks/useIsRtl';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { usePlanControllers } from '../PlanContext';
import { CalendarCell, CellDuration, CellText, getTense, TENSE_COLORS } from './CalendarCell';

const DOT_PITCH = 8;
/** Aligns the total of a four-week February with those of its neighbours. */
const MIN_DOT_ROW_COUNT = 5;

/** One dot for each day of `month`. Two paths render far faster than a view for each day. */
function MonthDots({ month, plannedDates }: { month: MonthKey; plannedDates: Set<DateKey> }) {
  const { secondary, accent } = usePalette();
  const isRtl = useIsRtl();
  const weeks = listWeeksOfMonth(month, useSetting('firstWeekday'));

  function createDotsPath(isPlanned: boolean, radius: number): string {
    const dots = weeks.flatMap((week, rowIndex) =>
      week.map((date, columnIndex) => {
        if (!date || plannedDates.has(date) !== isPlanned) return '';
        const x = ((isRtl ? 6 - columnIndex : columnIndex) + 0.5) * DOT_PITCH;
        const y = (rowIndex + 0.5) * DOT_PITCH;
        const halfCircle = `a${radius} ${radius} 0 1 0`;
        return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
      }),
    );
    return dots.join('');
  }

  return (
    <View aria-hidden className="my-0.5">
      <Svg width={7 * DOT_PITCH} height={Math.max(weeks.length, MIN_DOT_ROW_COUNT) * DOT_PITCH}>
        <Path d={createDotsPath(false, 1.75)} fill={secondary} fillOpacity={0.3} />
        {plannedDates.size > 0 && <Path d={createDotsPath(true, 3.25)} fill={accent} />}
      </Svg>
    </View>
  );
}

/** A month of the year view, with its planned days and their total. */
export function MonthCell({ month, isSelected }: { month: MonthKey; isSelected: boolean }) {
  const { t, formatDate } = useLocalizer();
  const { calendar } = usePlanControllers();
  const tense = useAppState(({ today }) => getTense(month, toMonthKey(today)));
  const plannedSessions = useAppState(({ data }) => data.plannedSessions);
  const sessions = listSessionsInRange(plannedSessions, getMonthRange(month));
  const firstDate = getFirstDateOfMonth(month);
  return (
    <CalendarCell
      cellKey={month}
      name={formatDate(firstDate, 'monthYear')}
      hint={isSelected ? t('plan.openMonthHint') : undefined}
      tense={tense}
      sessions={sessions}
      isSelected={isSelected}
      onSelect={calendar.selectMonth}
    >
      <View className="flex-1 items-center pt-1.5">
        <CellText variant="footnote" weight="semibold" color={TENSE_COLORS[tense]}>
          {formatDate(firstDate, 'monthShort')}
        </CellText>
        <MonthDots
          month={month}
          plannedDates={new Set(sessions.map((session) => session.scheduledFor))}
        />
        <CellDuration minutes={sumPlannedMinutes(sessions)} />
      </View>
    </CalendarCell>
  );
}
