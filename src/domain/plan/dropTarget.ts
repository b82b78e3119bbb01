import { toMonthKey, type DateKey, type MonthKey } from '../dateKey';
import { listPageCells, type CalendarPage, type PageStep } from './calendarPage';

/** `x` grows to the right in both layout directions. */
export interface Point {
  x: number;
  y: number;
}

export interface LayoutRect extends Point {
  width: number;
  height: number;
}

/** The visible calendar. All rectangles share one coordinate system. */
export interface CalendarLayout {
  page: CalendarPage;
  firstWeekday: number;
  isRtl: boolean;
  /** Divided evenly into the rows and columns of `listPageCells`. */
  grid: LayoutRect;
  previousButton: LayoutRect;
  nextButton: LayoutRect;
}

export type DropTarget =
  | { kind: 'date'; key: DateKey }
  | { kind: 'month'; key: MonthKey }
  | { kind: 'pageStep'; key: PageStep };

function containsPoint({ x, y, width, height }: LayoutRect, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

function findCellTarget(point: Point, layout: CalendarLayout): DropTarget | null {
  const { page, firstWeekday, isRtl, grid } = layout;
  const rows = listPageCells(page, firstWeekday);
  const row = rows[Math.floor(((point.y - grid.y) / grid.height) * rows.length)] ?? [];
  const indexFromLeft = Math.floor(((point.x - grid.x) / grid.width) * row.length);
  const key = row[isRtl ? row.length - 1 - indexFromLeft : indexFromLeft];
  return key ? { kind: page.view === 'year' ? 'month' : 'date', key } : null;
}

/** Returns the target at `point`. The margins beside the grid act as the paging buttons. */
export function findDropTarget(point: Point, layout: CalendarLayout): DropTarget | null {
  const { grid, previousButton, nextButton, isRtl } = layout;
  if (containsPoint(previousButton, point)) return { kind: 'pageStep', key: -1 };
  if (containsPoint(nextButton, point)) return { kind: 'pageStep', key: 1 };
  if (containsPoint(grid, point)) return findCellTarget(point, layout);
  if (point.y < grid.y || point.y >= grid.y + grid.height) return null;
  const isLeftOfGrid = point.x < grid.x;
  return { kind: 'pageStep', key: isLeftOfGrid === isRtl ? 1 : -1 };
}

/** Returns true for a date before `today`, and for a month that ended before it. */
export function isPastTarget({ kind, key }: DropTarget, today: DateKey): boolean {
  if (kind === 'pageStep') return false;
  return key < (kind === 'month' ? toMonthKey(today) : today);
}
