import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Countdown } from '@/domain/timer/countdown';
import { AppText, type AppTextProps } from '@/shared/components/AppText';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

interface ClockTextProps extends AppTextProps {
  countdown: Countdown;
}

/** The only component that renders every second. Its accessible name changes by the minute. */
export function ClockText({ countdown, style, ...textProps }: ClockTextProps) {
  const { t, formatCountdown } = useLocalizer();
  const remainingMs = useClockValue(
    (nowMs) => Math.ceil(countdown.getRemainingMs(nowMs) / SECOND_MS) * SECOND_MS,
  );
  return (
    <AppText
      role="timer"
      aria-label={t('focus.minutesLeft', { count: Math.ceil(remainingMs / MINUTE_MS) })}
      isTabular
      numberOfLines={1}
      style={[{ writingDirection: 'ltr' }, style]}
      {...textProps}
    >
      {formatCountdown(remainingMs)}
    </AppText>
  );
}
