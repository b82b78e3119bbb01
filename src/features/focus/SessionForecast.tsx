import { isQuietTime } from '@/domain/quietHours';
import type { Preset } from '@/domain/schemas/session';
import { MINUTE_MS } from '@/domain/time';
import { getNextBreakMin } from '@/domain/timer/sessionStart';
import { AppText } from '@/shared/components/AppText';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

/** Says when a session with `preset` would end if it started now, and whether silently. */
export function SessionForecast({ preset }: { preset: Preset }) {
  const { t, formatTime, joinDetails } = useLocalizer();
  const settings = useAppState(({ data }) => data.settings);
  const breakMin = useAppState(({ data, today }) => getNextBreakMin(data, preset.breakMin, today));
  const startMs = useClockValue((nowMs) => nowMs - (nowMs % MINUTE_MS));
  const endMs = startMs + preset.focusMin * MINUTE_MS;
  return (
    <>
      <AppText variant="footnote" color="secondary" align="center">
        {joinDetails([
          t('focus.endsAt', { time: formatTime(endMs) }),
          breakMin > 0 && t('focus.breakUntil', { time: formatTime(endMs + breakMin * MINUTE_MS) }),
        ])}
      </AppText>
      {isQuietTime(endMs, settings) && (
        <AppText variant="footnote" weight="semibold" color="accent" align="center">
          {t('focus.endsSilently')}
        </AppText>
      )}
    </>
  );
}
