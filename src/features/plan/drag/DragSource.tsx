import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DropTarget, Point } from '@/domain/plan/dropTarget';
import type { PlannedSession } from '@/domain/schemas/session';

import { usePlanControllers } from '../PlanContext';

export const LONG_PRESS_MS = 350;
/** Below the distance at which the scroll view takes the touch. */
const HANDLE_ACTIVATION_DISTANCE = 2;

interface DragSourceProps extends PropsWithChildren {
  session: PlannedSession;
  /** A row is dragged after a long press, so that it still scrolls. A handle needs no delay. */
  kind: 'row' | 'handle';
  className: string;
  onDrop: (target: DropTarget) => void;
}

/** A view from which `session` can be dragged onto the calendar. */
export function DragSource({ session, kind, className, onDrop, children }: DragSourceProps) {
  const { dragController } = usePlanControllers();
  const [view, setView] = useState<View | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const testId = `drag-${kind}-${session.id}`;

  useEffect(() => () => dragController.cancelDrag(pointer), [dragController, pointer]);

  function handleStart(windowPoint: Point, pointInView: Point): void {
    if (!view) return;
    const { x, y } = view.getBoundingClientRect();
    const layoutPoint = { x: x + pointInView.x, y: y + pointInView.y };
    dragController.startDrag({ session, pointer, windowPoint, layoutPoint });
  }

  function handleMove(windowPoint: Point): void {
    dragController.moveDrag(pointer, windowPoint);
  }

  function handleEnd(windowPoint: Point, isReleased: boolean): void {
    if (!isReleased) return dragController.cancelDrag(pointer);
    const target = dragController.finishDrag(pointer, windowPoint);
    if (target) onDrop(target);
  }

  const pan = Gesture.Pan()
    .withTestId(testId)
    .maxPointers(1)
    .onStart(({ absoluteX, absoluteY, x, y }) => {
      pointer.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(handleStart, { x: absoluteX, y: absoluteY }, { x, y });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      pointer.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(handleMove, { x: absoluteX, y: absoluteY });
    })
    .onEnd(({ absoluteX, absoluteY }, isReleased) => {
      scheduleOnRN(handleEnd, { x: absoluteX, y: absoluteY }, isReleased);
    });
  const gesture =
    kind === 'row'
      ? pan.activateAfterLongPress(LONG_PRESS_MS)
      : pan.minDistance(HANDLE_ACTIVATION_DISTANCE);

  return (
    <GestureDetector gesture={gesture}>
      <View ref={setView} collapsable={false} testID={testId} className={className}>
        {children}
      </View>
    </GestureDetector>
  );
}
