import { clsx } from 'clsx';
import Ban from 'lucide-react-native/icons/ban';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { isPastTarget, type DropTarget } from '@/domain/plan/dropTarget';
import { AppText } from '@/shared/components/AppText';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useTask } from '@/shared/store/RuntimeContext';
import { SHADOWS } from '@/shared/theme/tokens';

import type { SessionDrag } from '../calendarStore';

const PREVIEW_WIDTH = 232;
const SCREEN_MARGIN = 8;
/** Keeps the preview clear of the finger and of the cell under it. */
const FINGER_GAP = 40;

/** The dragged session. It follows the finger on the UI thread, and names the target. */
export function DragPreview({ drag }: { drag: SessionDrag }) {
  const { t, formatDate } = useLocalizer();
  const { session, pointer, previewOrigin, frameWidth, target } = drag;
  const task = useTask(session.taskId);
  const isRefused = useAppState(({ today }) => target !== null && isPastTarget(target, today));
  const [height, setHeight] = useState(0);
  const color = isRefused ? 'inverse' : 'white';
  const maxTranslateX = (frameWidth - PREVIEW_WIDTH) / 2 - SCREEN_MARGIN;

  // The preview is laid out centred, since a phone swaps `left` and `right` in Arabic.
  const positionStyle = useAnimatedStyle(() => {
    const x = pointer.get().x - previewOrigin.x;
    const y = pointer.get().y - previewOrigin.y;
    const fitsAboveFinger = y >= FINGER_GAP + height;
    return {
      transform: [
        { translateX: clamp(x, -maxTranslateX, maxTranslateX) },
        { translateY: fitsAboveFinger ? y - FINGER_GAP : y + FINGER_GAP + height },
      ],
    };
  });

  function describeTarget({ kind, key }: DropTarget): string {
    if (isRefused) return t('plan.dragPast');
    if (kind === 'date') return formatDate(key, 'weekdayDayMonth');
    if (kind === 'month') return t('plan.dragHoldMonth');
    return t(key === 1 ? 'plan.dragHoldNext' : 'plan.dragHoldPrevious');
  }

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 bottom-full items-center">
      <Animated.View style={[{ width: PREVIEW_WIDTH }, positionStyle]}>
        <View
          testID="drag-preview"
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          className={clsx(
            'flex-row items-center gap-3 rounded-card px-4 py-2',
            isRefused ? 'bg-danger' : 'bg-fill',
          )}
          style={SHADOWS.floating}
        >
          <ThemedIcon icon={isRefused ? Ban : CalendarArrowUp} color={color} />
          <View className="flex-1">
            <AppText variant="footnote" weight="bold" color={color} numberOfLines={1}>
              {task?.title}
            </AppText>
            <AppText variant="caption" color={color} numberOfLines={2}>
              {target ? describeTarget(target) : t('plan.dragPrompt')}
            </AppText>
          </View>
        </View>
      </Animated.View>
    </View>
  );
}
