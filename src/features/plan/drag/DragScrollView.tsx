import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTabContentStyle } from '@/shared/layouts/tabLayout';

import { useCalendarState, usePlanControllers } from '../PlanContext';
import { DragPreview } from './DragPreview';

/** Scrolls `header` and `children`. A drag scrolls the start of `children` back into view. */
export function DragScrollView({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const { attachFrame, refreshTarget } = usePlanControllers().dragController;
  const drag = useCalendarState((state) => state.drag);
  const isDragging = drag !== null;
  const isReducedMotion = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const headerHeight = useRef(0);

  useEffect(() => {
    if (!isDragging || scrollOffset.current <= headerHeight.current) return;
    scrollViewRef.current?.scrollTo({ y: headerHeight.current, animated: !isReducedMotion });
  }, [isDragging, isReducedMotion]);

  return (
    <View ref={attachFrame} collapsable={false} className="flex-1">
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={useTabContentStyle()}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
          refreshTarget();
        }}
      >
        <View
          onLayout={({ nativeEvent }) => {
            headerHeight.current = nativeEvent.layout.height;
          }}
        >
          {header}
        </View>
        {children}
      </ScrollView>
      {drag && <DragPreview drag={drag} />}
    </View>
  );
}
