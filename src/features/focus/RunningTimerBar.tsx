import { router } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { getCountdown, type Countdown } from '@/domain/timer/countdown';
import { AppText } from '@/shared/components/AppText';
import { GlowRing } from '@/shared/components/GlowRing';
import { IconButton } from '@/shared/components/IconButton';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useAppState, useTask } from '@/shared/store/RuntimeContext';
import { ThemeScope, usePalette } from '@/shared/theme/ThemeScope';
import { SHADOWS } from '@/shared/theme/tokens';

import { ClockText } from './ClockText';
import { usePauseToggle } from './usePauseToggle';
import { useRemainingFraction } from './useRemainingFraction';

function MiniRing({ countdown, color }: { countdown: Countdown; color: 'accent' | 'success' }) {
  return (
    <GlowRing
      size={30}
      strokeWidth={4}
      fraction={useRemainingFraction(countdown)}
      color={usePalette()[color]}
      isDimmed={countdown.endsAtMs === null}
    />
  );
}

/** Shown above the tab bar during a session or a break, and while a summary is pending. */
export function RunningTimerBar() {
  const { t } = useLocalizer();
  const timer = useAppState(({ data }) => data.timer);
  const isOnBreak = useAppState((state) => state.timerPhase === 'break');
  const task = useTask(timer.session?.taskId);
  const pauseToggle = usePauseToggle();
  const countdown = timer.session || isOnBreak ? getCountdown(timer) : null;
  if (!countdown && !timer.result) return null;

  const title = task?.title ?? (isOnBreak ? t('focus.break') : t('focus.sessionEnded'));
  return (
    <ThemeScope surface="night">
      <View
        className="min-h-[54px] flex-row items-center rounded-full border border-track bg-background pe-1 ps-3"
        style={SHADOWS.floating}
      >
        <PressTarget
          aria-label={t('focus.openFocus', { title })}
          onPress={() => router.navigate(routes.focus)}
          style={StyleSheet.absoluteFill}
        />
        <View pointerEvents="none" className="flex-1 flex-row items-center gap-3">
          {countdown ? (
            <MiniRing countdown={countdown} color={isOnBreak ? 'success' : 'accent'} />
          ) : (
            <ThemedIcon icon={CircleCheck} size={28} color="success" />
          )}
          <AppText aria-hidden variant="label" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          {countdown && <ClockText countdown={countdown} variant="label" />}
        </View>
        {timer.session ? (
          <IconButton {...pauseToggle} size={16} background="none" isFilled />
        ) : (
          <View pointerEvents="none" className="w-11 items-center">
            <ThemedIcon icon={ChevronUp} />
          </View>
        )}
      </View>
    </ThemeScope>
  );
}
