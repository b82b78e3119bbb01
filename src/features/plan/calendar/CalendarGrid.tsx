import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getFirstDateOfWeek, listDates, toMonthKey, type DateKey } from '@/domain/dateKey';
import { clamp } from '@/domain/numbers';
import { listSessionsOn, sumPlannedMinutes } from '@/domain/plan/agenda';
import { listPageCells, type CalendarPage } from '@/domain/plan/calendarPage';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

import { usePlanControllers } from '../PlanContext';
import { CellText, MAX_CELL_FONT_SCALE } from './CalendarCell';
import { DateCell } from './DateCell';
import { MonthCell } from './MonthCell';

/** Hit-testing divides the grid evenly, so all rows of a view have one height. */
const ROW_HEIGHTS = { week: 176, month: 52, year: 98 };
/** A bar is full at this total, or at the week's busiest day if that is longer. */
const MIN_BAR_SCALE_MINUTES = 120;

function WeekdayLabels({ dates }: { dates: DateKey[] }) {
  const { formatDate } = useLocalizer();
  return (
    <View aria-hidden className="flex-row pb-1">
      {dates.map((date) => (
        <CellText key={date} variant="tiny" color="secondary" className="flex-1">
          {formatDate(date, 'weekdayInitial')}
        </CellText>
      ))}
    </View>
  );
}

interface CalendarGridProps {
  page: CalendarPage;
  /** The accessible name of the grid. */
  label: string;
  selectedDate: DateKey;
}

export function CalendarGrid({ page, label, selectedDate }: CalendarGridProps) {
  const { attachGrid, refreshTarget } = usePlanControllers().dragController;
  const firstWeekday = useSetting('firstWeekday');
  const plannedSessions = useAppState(({ data }) => data.plannedSessions);
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_CELL_FONT_SCALE);
  const { view, date } = page;
  const weekDates = listDates(getFirstDateOfWeek(date, firstWeekday), 7);
  const dailyMinutes = weekDates.map((day) =>
    sumPlannedMinutes(listSessionsOn(plannedSessions, day)),
  );
  const barScaleMinutes = Math.max(MIN_BAR_SCALE_MINUTES, ...dailyMinutes);

  useEffect(refreshTarget, [refreshTarget, view, date]);

  function renderCell(key: string | null, columnIndex: number) {
    if (!key) return <View key={columnIndex} className="flex-1" />;
    if (view === 'year') {
      return <MonthCell key={key} month={key} isSelected={key === toMonthKey(selectedDate)} />;
    }
    return (
      <DateCell
        key={key}
        date={key}
        isSelected={key === selectedDate}
        barScaleMinutes={view === 'week' ? barScaleMinutes : undefined}
      />
    );
  }

  return (
    <>
      {view !== 'year' && <WeekdayLabels dates={weekDates} />}
      <View
        ref={attachGrid}
        collapsable={false}
        role="radiogroup"
        aria-label={label}
        testID="calendar-grid"
      >
        {listPageCells(page, firstWeekday).map((row, rowIndex) => (
          <View
            key={rowIndex}
            className="flex-row"
            style={{ height: ROW_HEIGHTS[view] * fontScale }}
          >
            {row.map(renderCell)}
          </View>
        ))}
      </View>
    </>
  );
}
