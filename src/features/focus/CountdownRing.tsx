import { useWindowDimensions } from 'react-native';

import type { Countdown } from '@/domain/timer/countdown';
import { AppText } from '@/shared/components/AppText';
import { GlowRing } from '@/shared/components/GlowRing';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { usePalette } from '@/shared/theme/ThemeScope';
import { MAX_CONTENT_WIDTH } from '@/shared/theme/tokens';

import { ClockText } from './ClockText';
import { MinuteAnnouncer } from './MinuteAnnouncer';
import { useRemainingFraction } from './useRemainingFraction';

const RING_WIDTH_RATIO = 0.72;
const MAX_RING_HEIGHT_RATIO = 0.36;
/** The font size times the character count, relative to the diameter. */
const CLOCK_WIDTH_RATIO = 1.2;

interface CountdownRingProps {
  countdown: Countdown;
  color: 'accent' | 'success';
  hasCaption?: boolean;
}

export function CountdownRing({ countdown, color, hasCaption = true }: CountdownRingProps) {
  const { t, formatCountdown, formatTime } = useLocalizer();
  const { width, height } = useWindowDimensions();
  const palette = usePalette();
  const fraction = useRemainingFraction(countdown);
  const { endsAtMs, durationMs } = countdown;
  const size = Math.round(
    Math.min(Math.min(width, MAX_CONTENT_WIDTH) * RING_WIDTH_RATIO, height * MAX_RING_HEIGHT_RATIO),
  );
  const fontSize = Math.round((size * CLOCK_WIDTH_RATIO) / formatCountdown(durationMs).length);
  const isPaused = endsAtMs === null;

  return (
    <GlowRing
      size={size}
      strokeWidth={10}
      fraction={fraction}
      color={palette[color]}
      isPulsing={!isPaused}
      isDimmed={isPaused}
    >
      <ClockText
        countdown={countdown}
        weight="thin"
        align="center"
        color={isPaused ? 'secondary' : 'primary'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      />
      {(hasCaption || isPaused) && (
        <AppText variant="footnote" color="secondary" align="center" maxFontSizeMultiplier={1.4}>
          {isPaused ? t('focus.paused') : t('focus.endsAt', { time: formatTime(endsAtMs) })}
        </AppText>
      )}
      <MinuteAnnouncer countdown={countdown} />
    </GlowRing>
  );
}
