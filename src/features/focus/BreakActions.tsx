import Coffee from 'lucide-react-native/icons/coffee';

import type { Countdown } from '@/domain/timer/countdown';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions } from '@/shared/store/RuntimeContext';

import { ClockText } from './ClockText';

/** The actions of the summary while its break runs. */
export function BreakActions({ countdown }: { countdown: Countdown }) {
  const { t } = useLocalizer();
  const { dismissResult, dismissBreak } = useActions();
  return (
    <>
      <PressTarget
        aria-label={t('focus.break')}
        onPress={dismissResult}
        className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-full bg-success px-6"
      >
        <ThemedIcon icon={Coffee} size={18} color="inverse" />
        <AppText variant="headline" color="inverse">
          {t('focus.break')}
        </AppText>
        <ClockText countdown={countdown} variant="headline" color="inverse" />
      </PressTarget>
      <Button label={t('focus.skipBreak')} variant="plain" onPress={dismissBreak} />
    </>
  );
}
