import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import type { Countdown } from '@/domain/timer/countdown';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

/** Tells a screen reader the remaining time once a minute. */
export function MinuteAnnouncer({ countdown }: { countdown: Countdown }) {
  const { t } = useLocalizer();
  const isFocused = useIsFocused();
  const count = useClockValue((nowMs) => Math.ceil(countdown.getRemainingMs(nowMs) / MINUTE_MS));
  useEffect(() => {
    if (isFocused && count > 0) {
      AccessibilityInfo.announceForAccessibility(t('focus.minutesLeft', { count }));
    }
  }, [count, isFocused, t]);
  return null;
}
