import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, TextInput, View } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/** Leaves room below an input for its error message. */
const BOTTOM_MARGIN = 48;

/**
 * Scrolls the focused input into view when it gains focus, when the keyboard shrinks the viewport,
 * and when the content grows. `contentProps` belong on the scroll view's only child.
 */
export function useFocusedInputScroll(getFocusedInput: () => TextInput | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const heightsRef = useRef({ viewport: 0, content: 0 });
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  function scrollToFocusedInput(): void {
    if (!contentRef.current) return;
    getFocusedInput()?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const minOffset = top + height + BOTTOM_MARGIN - heightsRef.current.viewport;
      // An input that is taller than the viewport is left to the platform, which follows the caret.
      if (minOffset > top) return;
      if (scrollOffset.get() < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
      if (scrollOffset.get() > top) scrollRef.current?.scrollTo({ y: top - BOTTOM_MARGIN });
    });
  }

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    const hasShrunk = nativeEvent.layout.height < heightsRef.current.viewport;
    heightsRef.current.viewport = nativeEvent.layout.height;
    if (hasShrunk) scrollToFocusedInput();
  }

  function handleContentSizeChange(_width: number, height: number): void {
    const hasGrown = height > heightsRef.current.content;
    heightsRef.current.content = height;
    if (hasGrown) scrollToFocusedInput();
  }

  return {
    scrollProps: {
      ref: scrollRef,
      onScroll,
      onLayout: handleViewportLayout,
      onContentSizeChange: handleContentSizeChange,
    },
    contentProps: { ref: contentRef, onFocus: scrollToFocusedInput },
  };
}
