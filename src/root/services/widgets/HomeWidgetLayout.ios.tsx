import { HStack, Image, Link, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  clipShape,
  containerBackground,
  environment,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  opacity,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { WidgetSnapshot } from '@/shared/services/widgetServices';

/** Both are absent while iOS draws the placeholder. */
interface HomeWidgetProps {
  snapshot?: WidgetSnapshot;
  actionUrl?: string;
}

/**
 * The `widget` directive compiles this function to a string that the widget extension evaluates.
 * It can use only its parameters and the exports of @expo/ui, under their original names.
 */
export function HomeWidgetLayout(props: HomeWidgetProps, context: WidgetEnvironment) {
  'widget';
  const { snapshot, actionUrl } = props;
  if (!snapshot || !actionUrl) {
    return (
      <VStack modifiers={[containerBackground('clear', 'widget')]}>
        <Image systemName="timer" size={34} />
      </VStack>
    );
  }

  const { countdown, pausedClock, suggestion, isRtl } = snapshot;
  const colors = snapshot.colors[context.colorScheme === 'dark' ? 'dark' : 'light'];
  const isSmall = context.widgetFamily === 'systemSmall';
  // In the tinted and clear appearances every opaque colour becomes white.
  const isTinted = context.widgetRenderingMode === 'accented';
  const alignment = isRtl ? 'trailing' : 'leading';
  const interval = countdown && {
    lower: new Date(countdown.startMs),
    upper: new Date(countdown.endMs),
  };

  const renderRow = (spacing: number, items: ReactNode[]) => (
    <HStack spacing={spacing}>{(isRtl ? items.reverse() : items).filter(Boolean)}</HStack>
  );
  const renderText = (text: string, size: number, color: string, maxLineCount = 1) => (
    <Text
      modifiers={[
        font({ size, weight: size >= 15 ? 'bold' : 'semibold' }),
        foregroundStyle(color),
        lineLimit(maxLineCount),
        minimumScaleFactor(0.85),
        multilineTextAlignment(alignment),
      ]}
    >
      {text}
    </Text>
  );

  const details = renderRow(4, [
    suggestion && <Image systemName="circle.fill" size={8} color={colors.energy} />,
    suggestion && renderText(suggestion.energyLabel, 12, colors.energy),
    renderText(snapshot.details, 12, colors.secondary),
  ]);

  const clock = (
    <Text
      timerInterval={interval}
      modifiers={[
        font({ size: 34, weight: 'light' }),
        monospacedDigit(),
        foregroundStyle(pausedClock ? colors.secondary : colors.primary),
        lineLimit(1),
        minimumScaleFactor(0.6),
        multilineTextAlignment(alignment),
        environment('locale', countdown ? countdown.locale : 'en_US'),
      ]}
    >
      {pausedClock ? pausedClock.text : ''}
    </Text>
  );

  const ring = (
    <ProgressView
      timerInterval={interval}
      value={pausedClock ? pausedClock.remainingFraction : 1}
      modifiers={[
        progressViewStyle('circular'),
        labelsHidden(),
        tint(colors.accent),
        opacity(pausedClock ? 0.5 : 1),
        frame({ width: 96, height: 96 }),
        accessibilityHidden(true),
      ]}
    />
  );

  const button = (
    <HStack
      modifiers={[
        padding({ horizontal: 8 }),
        frame({ maxWidth: 1000, minHeight: isSmall ? 36 : 44 }),
        background(isTinted ? '#FFFFFF33' : colors.fill),
        clipShape('capsule'),
      ]}
    >
      {renderRow(6, [
        <Image
          key="icon"
          systemName={suggestion ? 'play.fill' : 'plus'}
          size={12}
          color={colors.onFill}
        />,
        renderText(snapshot.action.label, 15, colors.onFill),
        suggestion && !isSmall && renderText(suggestion.presetLabel, 13, colors.onFill),
      ])}
    </HStack>
  );

  const hasClock = Boolean(countdown || pausedClock);
  // A small widget has one tap target. In a medium one, only the button starts a session.
  const hasSingleTarget = isSmall || hasClock;
  const actionControl = hasSingleTarget ? button : <Link destination={actionUrl}>{button}</Link>;

  const column = (
    <VStack alignment={alignment} spacing={2} modifiers={[frame({ maxWidth: 1000, alignment })]}>
      {renderText(snapshot.heading, 12, colors.accent)}
      {renderText(snapshot.title, isSmall ? 15 : 17, colors.primary, 2)}
      {hasClock ? <Spacer minLength={0} /> : details}
      {hasClock ? clock : <Spacer minLength={0} />}
      {!hasClock && actionControl}
      {countdown && details}
    </VStack>
  );

  const rootModifiers = [containerBackground(colors.background, 'widget')];
  // iOS 16 adds no margins and ignores the container background.
  if (!context.widgetContentMargins) {
    rootModifiers.push(padding({ all: 16 }), background(colors.background));
  }
  if (hasSingleTarget) rootModifiers.push(widgetURL(actionUrl));
  return (
    <VStack modifiers={rootModifiers}>
      {renderRow(16, [column, hasClock && !isSmall && ring])}
    </VStack>
  );
}
