import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

/** Returns the props of a button that pauses a running session and resumes a paused one. */
export function usePauseToggle() {
  const { t } = useLocalizer();
  const { pauseSession, resumeSession } = useActions();
  const playHaptic = useHaptics();
  const isPaused = useAppState((state) => state.timerPhase === 'paused');
  return {
    icon: isPaused ? Play : Pause,
    label: isPaused ? t('focus.resume') : t('focus.pause'),
    onPress() {
      playHaptic('confirmation');
      if (isPaused) resumeSession();
      else pauseSession();
    },
  };
}
