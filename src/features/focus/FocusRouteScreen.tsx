import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getCountdown } from '@/domain/timer/countdown';
import { getTimerTaskId } from '@/domain/timer/timerPhase';
import { NightScreen } from '@/shared/layouts/NightScreen';
import { goBack } from '@/shared/navigation/goBack';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

import { ActiveSessionView } from './ActiveSessionView';
import { BreakOverView, BreakView } from './BreakView';
import { ResultView } from './ResultView';

function ScreenWakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function TimerView() {
  const timer = useAppState(({ data }) => data.timer);
  const isOnBreak = useAppState((state) => state.timerPhase === 'break');
  const { session, result, breakPeriod } = timer;
  const countdown = getCountdown(timer);
  const breakCountdown = isOnBreak ? countdown : null;

  if (session && countdown) {
    return <ActiveSessionView key={session.id} session={session} countdown={countdown} />;
  }
  if (result) return <ResultView result={result} breakCountdown={breakCountdown} />;
  if (breakCountdown) return <BreakView countdown={breakCountdown} />;
  return breakPeriod ? <BreakOverView /> : null;
}

/** Shows the session, its summary or its break, and closes itself when the timer is idle. */
export function FocusRouteScreen() {
  const isFocused = useIsFocused();
  const isIdle = useAppState(({ data }) => getTimerTaskId(data.timer) === null);
  const isCountingDown = useAppState(
    ({ timerPhase }) => timerPhase === 'running' || timerPhase === 'break',
  );
  const keepAwakeOn = useSetting('keepAwakeOn');

  useEffect(() => {
    if (isIdle && isFocused) goBack();
  }, [isIdle, isFocused]);

  return (
    <NightScreen>
      <TimerView />
      {keepAwakeOn && isFocused && isCountingDown && <ScreenWakeLock />}
    </NightScreen>
  );
}
