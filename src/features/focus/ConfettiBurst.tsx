import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const PIECE_COUNT = 56;
const BURST_DURATION_MS = 3600;
const COLORS = ['#86AEFF', '#34D399', '#FBBF24', '#F87171', '#A78BFA'];
/** Successive multiples of the golden angle spread evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const FALL_DISTANCE = 200;
const UPWARD_BIAS = 0.45;

interface PieceProps {
  index: number;
  progress: SharedValue<number>;
  maxDistance: number;
}

function ConfettiPiece({ index, progress, maxDistance }: PieceProps) {
  const angle = index * GOLDEN_ANGLE;
  const distance = maxDistance * Math.sqrt((index + 4) / (PIECE_COUNT + 4));
  const turnCount = (index % 7) - 3.5;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = distance * (1 - (1 - time) ** 8);
    return {
      opacity: interpolate(time, [0, 0.02, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * spread },
        { translateY: (Math.sin(angle) - UPWARD_BIAS) * spread * 0.55 + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + turnCount * time * Math.PI}rad` },
      ],
    };
  });
  const shapeStyle = {
    position: 'absolute',
    width: 6 + (index % 3) * 3,
    height: 7,
    borderRadius: 2,
    backgroundColor: COLORS[index % COLORS.length],
  } as const;
  return <Animated.View style={[shapeStyle, animatedStyle]} />;
}

/** Bursts once from the centre of its parent. */
export function ConfettiBurst() {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return (
    <View
      testID="confetti"
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center"
    >
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} maxDistance={width * 0.55} />
      ))}
    </View>
  );
}
