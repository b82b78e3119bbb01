import type { SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import { toMonthKey, type DateKey, type MonthKey } from '@/domain/dateKey';
import {
  getDefaultDate,
  getMonthRange,
  getPageRange,
  isInRange,
  shiftPage,
  type CalendarPage,
  type CalendarView,
  type PageStep,
} from '@/domain/plan/calendarPage';
import type { DropTarget, Point } from '@/domain/plan/dropTarget';
import type { PlannedSession } from '@/domain/schemas/session';
import type { AppStore } from '@/shared/store/appState';

export interface SessionDrag {
  session: PlannedSession;
  /** The finger in window coordinates, written on the UI thread. Identifies the drag's source. */
  pointer: SharedValue<Point>;
  /** The top centre of the screen's frame, in the coordinates of `pointer`. */
  previewOrigin: Point;
  frameWidth: number;
  /** Paging during a drag changes only this page, so the dragged row stays mounted. */
  page: CalendarPage;
  target: DropTarget | null;
}

interface CalendarState {
  view: CalendarView;
  /** Null follows today, also past midnight. */
  selectedDate: DateKey | null;
  drag: SessionDrag | null;
}

/** Holds the view, the selection and the drag of the Plan tab. None of it is stored. */
export function createCalendarStore(appStore: AppStore) {
  const store = createStore<CalendarState>(() => ({
    view: 'month',
    selectedDate: null,
    drag: null,
  }));
  const getToday = () => appStore.getState().today;
  const getFirstWeekday = () => appStore.getState().data.settings.firstWeekday;

  function getSelectedPage(): CalendarPage {
    const { view, selectedDate } = store.getState();
    return { view, date: selectedDate ?? getToday() };
  }

  function selectDate(date: DateKey): void {
    store.setState({ selectedDate: date === getToday() ? null : date });
  }

  /** Selects `month` in the year view, or opens its days if it is already selected. */
  function selectMonth(month: MonthKey): void {
    if (month === toMonthKey(getSelectedPage().date)) store.setState({ view: 'month' });
    else selectDate(getDefaultDate(getMonthRange(month), getToday()));
  }

  function shiftSelectedPage(step: PageStep): void {
    const range = getPageRange(shiftPage(getSelectedPage(), step), getFirstWeekday());
    selectDate(getDefaultDate(range, getToday()));
  }

  /** Selects `date`, unless it is in the selected week (week view) or month (other views). */
  function revealDate(date: DateKey): void {
    const selectedPage = getSelectedPage();
    const view = selectedPage.view === 'week' ? 'week' : 'month';
    const range = getPageRange({ ...selectedPage, view }, getFirstWeekday());
    if (!isInRange(date, range)) selectDate(date);
  }

  return {
    store,
    getSelectedPage,
    selectDate,
    selectMonth,
    shiftSelectedPage,
    revealDate,
    selectView: (view: CalendarView) => store.setState({ view }),
  };
}

export type CalendarStore = ReturnType<typeof createCalendarStore>;
export type CalendarSelector<Selection> = (state: CalendarState) => Selection;
