import { HStack, Image, ProgressView, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  activityBackgroundTint,
  environment,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment } from 'expo-widgets';

import type { LiveActivityContent } from '@/shared/services/widgetServices';

/** Compiled to a string, with the same restrictions as `HomeWidgetLayout`. */
export function LiveActivityLayout(props: LiveActivityContent, context: LiveActivityEnvironment) {
  'widget';
  const { colors, isRtl } = props;
  const content = (context.isStale && props.afterCountdown) || props.current;
  const { countdown, pausedClock } = content;
  const isFocus = content.state === 'running' || content.state === 'paused';
  const accent = isFocus ? colors.focus : colors.break;
  const alignment = isRtl ? 'trailing' : 'leading';
  const interval = countdown && {
    lower: new Date(countdown.startMs),
    upper: new Date(countdown.endMs),
  };

  const renderRing = (size: number) =>
    interval ? (
      <ProgressView
        timerInterval={interval}
        modifiers={[
          progressViewStyle('circular'),
          labelsHidden(),
          tint(accent),
          frame({ width: size, height: size }),
          accessibilityHidden(true),
        ]}
      />
    ) : (
      <Image
        systemName={pausedClock ? 'pause.circle' : 'checkmark.circle'}
        size={size}
        color={accent}
      />
    );

  // A timer text takes all the width that it is offered, so it needs a fixed one.
  const renderClock = (size: number, width: number) =>
    (interval || pausedClock) && (
      <Text
        timerInterval={interval}
        modifiers={[
          font({ size, weight: size > 20 ? 'light' : 'semibold' }),
          monospacedDigit(),
          foregroundStyle(pausedClock ? colors.secondary : colors.primary),
          lineLimit(1),
          minimumScaleFactor(0.6),
          multilineTextAlignment(isRtl ? 'leading' : 'trailing'),
          frame({ width, alignment: isRtl ? 'leading' : 'trailing' }),
          environment('locale', countdown ? countdown.locale : 'en_US'),
        ]}
      >
        {pausedClock ? pausedClock.text : ''}
      </Text>
    );

  const renderText = (text: string, size: number, color: string) => (
    <Text modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(color), lineLimit(1)]}>
      {text}
    </Text>
  );

  const labels = (
    <VStack alignment={alignment} spacing={2} modifiers={[frame({ maxWidth: 1000, alignment })]}>
      {renderText(content.heading, 12, accent)}
      {renderText(content.title, 17, colors.primary)}
      {!pausedClock && renderText(content.details, 12, colors.secondary)}
    </VStack>
  );
  const items = [renderRing(44), labels, renderClock(34, 108)].filter(Boolean);
  const row = <HStack spacing={12}>{isRtl ? items.reverse() : items}</HStack>;
  const bannerModifiers = [padding({ all: 16 }), activityBackgroundTint(colors.background)];

  return {
    banner: <VStack modifiers={bannerModifiers}>{row}</VStack>,
    bannerSmall: (
      <HStack spacing={8} modifiers={bannerModifiers}>
        {renderRing(28)}
        {renderClock(28, 88) || renderText(content.heading, 15, colors.primary)}
      </HStack>
    ),
    compactLeading: renderRing(20),
    compactTrailing: renderClock(15, 48),
    minimal: renderRing(20),
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8, bottom: 8 })]}>{row}</VStack>,
  };
}
