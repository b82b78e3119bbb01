import type { View } from 'react-native';

import { getFirstDateOfMonth } from '@/domain/dateKey';
import { shiftPage, type CalendarPage } from '@/domain/plan/calendarPage';
import {
  findDropTarget,
  isPastTarget,
  type DropTarget,
  type Point,
} from '@/domain/plan/dropTarget';
import { playPermittedHaptic } from '@/shared/store/feedback';
import type { Runtime } from '@/shared/store/runtime';

import type { CalendarStore, SessionDrag } from '../calendarStore';

/** How long the finger must stay on a paging button or a month before the page changes. */
const HOVER_DELAY_MS = 700;
/** A drag has no target until it has moved this far, since the calendar can scroll under it. */
const MIN_DRAG_DISTANCE = 10;

type MeasuredViewName = 'frame' | 'grid' | 'previousButton' | 'nextButton';
type DragPointer = SessionDrag['pointer'];

interface DragStart extends Pick<SessionDrag, 'session' | 'pointer'> {
  /** The finger as the gesture reports it, in window coordinates. */
  windowPoint: Point;
  /** The same position in the coordinates of `getBoundingClientRect`. */
  layoutPoint: Point;
}

/**
 * Resolves the finger to a calendar target. Views are measured at each hit test, so scrolling and
 * paging cannot leave stale positions. Window and layout coordinates can differ by a system bar;
 * their offset is taken from the first point of each drag.
 */
export function createDragController(calendar: CalendarStore, runtime: Runtime) {
  const views: Partial<Record<MeasuredViewName, View | null>> = {};
  let offset: Point = { x: 0, y: 0 };
  let startPoint: Point = { x: 0, y: 0 };
  /** Null until the finger has moved `MIN_DRAG_DISTANCE`. */
  let currentPoint: Point | null = null;
  let hoverTimeout: ReturnType<typeof setTimeout> | undefined;

  const getDrag = () => calendar.store.getState().drag;
  const isActive = (pointer: DragPointer) => getDrag()?.pointer === pointer;

  function createViewRef(name: MeasuredViewName) {
    return (view: View | null) => {
      views[name] = view;
    };
  }

  function findTarget(page: CalendarPage): DropTarget | null {
    const { grid, previousButton, nextButton } = views;
    if (!currentPoint || !grid || !previousButton || !nextButton) return null;
    const layoutPoint = { x: currentPoint.x + offset.x, y: currentPoint.y + offset.y };
    return findDropTarget(layoutPoint, {
      page,
      firstWeekday: runtime.store.getState().data.settings.firstWeekday,
      isRtl: runtime.services.layoutDirection.isRtl,
      grid: grid.getBoundingClientRect(),
      previousButton: previousButton.getBoundingClientRect(),
      nextButton: nextButton.getBoundingClientRect(),
    });
  }

  function schedulePage(drag: SessionDrag, page: CalendarPage): void {
    hoverTimeout = setTimeout(() => {
      playPermittedHaptic(runtime, 'confirmation');
      calendar.store.setState({ drag: { ...drag, page, target: null } });
    }, HOVER_DELAY_MS);
  }

  /** Repeats the hit test. Call it whenever the calendar has moved or shows another page. */
  function refreshTarget(): void {
    const drag = getDrag();
    if (!drag) return;
    const target = findTarget(drag.page);
    if (target?.key === drag.target?.key) return;
    clearTimeout(hoverTimeout);
    calendar.store.setState({ drag: { ...drag, target } });
    if (!target || isPastTarget(target, runtime.store.getState().today)) return;
    playPermittedHaptic(runtime, 'selection');
    if (target.kind === 'pageStep') schedulePage(drag, shiftPage(drag.page, target.key));
    if (target.kind === 'month') {
      schedulePage(drag, { view: 'month', date: getFirstDateOfMonth(target.key) });
    }
  }

  function startDrag({ session, pointer, windowPoint, layoutPoint }: DragStart): void {
    if (getDrag() || !views.frame) return;
    offset = { x: layoutPoint.x - windowPoint.x, y: layoutPoint.y - windowPoint.y };
    startPoint = windowPoint;
    currentPoint = null;
    const { x, y, width: frameWidth } = views.frame.getBoundingClientRect();
    const previewOrigin = { x: x + frameWidth / 2 - offset.x, y: y - offset.y };
    const page = calendar.getSelectedPage();
    playPermittedHaptic(runtime, 'confirmation');
    calendar.store.setState({
      drag: { session, pointer, previewOrigin, frameWidth, page, target: null },
    });
  }

  function moveDrag(pointer: DragPointer, windowPoint: Point): void {
    if (!isActive(pointer)) return;
    const distance = Math.hypot(windowPoint.x - startPoint.x, windowPoint.y - startPoint.y);
    if (currentPoint || distance >= MIN_DRAG_DISTANCE) currentPoint = windowPoint;
    refreshTarget();
  }

  function cancelDrag(pointer: DragPointer): void {
    if (!isActive(pointer)) return;
    clearTimeout(hoverTimeout);
    calendar.store.setState({ drag: null });
  }

  /** Ends the drag and returns the target at `windowPoint`. */
  function finishDrag(pointer: DragPointer, windowPoint: Point): DropTarget | null {
    if (!isActive(pointer)) return null;
    moveDrag(pointer, windowPoint);
    const target = getDrag()?.target ?? null;
    cancelDrag(pointer);
    return target;
  }

  return {
    attachFrame: createViewRef('frame'),
    attachGrid: createViewRef('grid'),
    attachPreviousButton: createViewRef('previousButton'),
    attachNextButton: createViewRef('nextButton'),
    startDrag,
    moveDrag,
    finishDrag,
    cancelDrag,
    refreshTarget,
  };
}

export type DragController = ReturnType<typeof createDragController>;
