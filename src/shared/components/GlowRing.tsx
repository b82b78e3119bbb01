import { MotiView } from 'moti';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/shared/theme/ThemeScope';

import { getArcOffset, getArcProps } from './ringGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The glow is a stack of translucent strokes: an SVG blur filter is too slow on a phone. */
const GLOW_WIDTH_RATIOS = [1.35, 1.7, 2.05, 2.4, 2.8, 3.2, 3.7, 4.2];
const GLOW_LAYER_OPACITY = 0.03;
const GLOW_PULSE = { type: 'timing', duration: 2600, loop: true } as const;

interface ArcProps {
  center: number;
  radius: number;
  fraction: SharedValue<number>;
  strokeWidth: number;
  color: string;
  opacity?: number;
}

function Arc({ center, radius, fraction, strokeWidth, color, opacity }: ArcProps) {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: getArcOffset(radius, fraction.get()),
  }));
  return (
    <AnimatedCircle
      {...getArcProps(center, radius)}
      animatedProps={animatedProps}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeOpacity={opacity}
    />
  );
}

function ArcTip({ center, radius, fraction, strokeWidth }: ArcProps) {
  const animatedProps = useAnimatedProps(() => {
    const angle = 2 * Math.PI * fraction.get();
    return { cx: center + radius * Math.sin(angle), cy: center - radius * Math.cos(angle) };
  });
  return <AnimatedCircle animatedProps={animatedProps} r={strokeWidth * 0.7} fill="white" />;
}

interface GlowRingProps extends PropsWithChildren {
  /** The outer diameter of the stroke. The glow extends beyond it. */
  size: number;
  strokeWidth: number;
  /** The filled part, from 0 to 1. It animates on the UI thread. */
  fraction: SharedValue<number>;
  color: string;
  isPulsing?: boolean;
  isDimmed?: boolean;
}

/** The glowing ring with its white tip, around its children. */
export function GlowRing(props: GlowRingProps) {
  const { size, strokeWidth, fraction, color, isPulsing, isDimmed, children } = props;
  const palette = usePalette();
  const isReducedMotion = useReducedMotion();
  const margin = strokeWidth * 2;
  const canvasSize = size + 2 * margin;
  const arc = { center: canvasSize / 2, radius: (size - strokeWidth) / 2, fraction, color };
  const glow = (
    <Svg width={canvasSize} height={canvasSize}>
      {GLOW_WIDTH_RATIOS.map((ratio) => (
        <Arc key={ratio} {...arc} strokeWidth={strokeWidth * ratio} opacity={GLOW_LAYER_OPACITY} />
      ))}
    </Svg>
  );

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        aria-hidden
        className="pointer-events-none absolute"
        style={{ width: canvasSize, height: canvasSize, opacity: isDimmed ? 0.45 : 1 }}
      >
        {isPulsing && !isReducedMotion ? (
          <MotiView from={{ opacity: 1 }} animate={{ opacity: 0.45 }} transition={GLOW_PULSE}>
            {glow}
          </MotiView>
        ) : (
          !isDimmed && glow
        )}
        <Svg width={canvasSize} height={canvasSize} style={StyleSheet.absoluteFill}>
          <Circle
            {...getArcProps(arc.center, arc.radius)}
            stroke={palette.track}
            strokeWidth={strokeWidth}
          />
          <Arc {...arc} strokeWidth={strokeWidth} />
          <ArcTip {...arc} strokeWidth={strokeWidth} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** The open ring of the app icon, as an illustration around its children. */
export function BrandRing({ size, children }: PropsWithChildren<{ size: number }>) {
  const fraction = useSharedValue(0.72);
  const { accent } = usePalette();
  return (
    <GlowRing size={size} strokeWidth={size / 16} fraction={fraction} color={accent}>
      {children}
    </GlowRing>
  );
}
