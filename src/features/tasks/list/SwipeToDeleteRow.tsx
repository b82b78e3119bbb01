import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Task } from '@/domain/schemas/task';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useIsRtl } from '@/shared/hooks/useIsRtl';
import { usePalette } from '@/shared/theme/ThemeScope';
import { DURATION_MS } from '@/shared/theme/tokens';

import { TaskListRow } from '../TaskListRow';
import { useTaskDeletion } from '../useTaskDeletion';

const ARMED_DISTANCE = 40;
const OPEN_DISTANCE = 80;
const MAX_DISTANCE = 120;
const TIMING = { duration: DURATION_MS.fast };

/** A task row that asks to delete its task after a swipe towards the start edge. */
export const SwipeToDeleteRow = memo(function SwipeToDeleteRow({ task }: { task: Task }) {
  const requestDeletion = useTaskDeletion();
  const playHaptic = useHaptics();
  const { danger } = usePalette();
  const swipeSign = useIsRtl() ? 1 : -1;
  const distance = useSharedValue(0);

  async function confirmDeletion(): Promise<void> {
    await requestDeletion(task);
    distance.set(withTiming(0, TIMING));
  }

  const panGesture = Gesture.Pan()
    .withTestId(`swipe-${task.id}`)
    .activeOffsetX(swipeSign * 12)
    .failOffsetY([-10, 10])
    .onUpdate(({ translationX }) => {
      const nextDistance = Math.min(Math.max(swipeSign * translationX, 0), MAX_DISTANCE);
      const isArming = distance.get() < ARMED_DISTANCE && nextDistance >= ARMED_DISTANCE;
      if (isArming) scheduleOnRN(playHaptic, 'selection');
      distance.set(nextDistance);
    })
    .onEnd(({ translationX }, isReleased) => {
      const isArmed = isReleased && swipeSign * translationX >= ARMED_DISTANCE;
      distance.set(withTiming(isArmed ? OPEN_DISTANCE : 0, TIMING));
      if (isArmed) scheduleOnRN(confirmDeletion);
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: swipeSign * distance.get() }],
  }));
  // Hidden at rest, or its colour would show at the card's rounded corners.
  const actionStyle = useAnimatedStyle(() => ({ opacity: distance.get() > 0 ? 1 : 0 }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View
          style={[
            { position: 'absolute', top: 0, bottom: 0, end: 0, width: MAX_DISTANCE },
            { backgroundColor: danger },
            actionStyle,
          ]}
        >
          <View className="w-20 grow items-center justify-center self-end">
            <ThemedIcon icon={Trash} color="inverse" />
          </View>
        </Animated.View>
        <Animated.View style={rowStyle}>
          <TaskListRow task={task} onDelete={confirmDeletion} isSwiped={() => distance.get() > 0} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});
