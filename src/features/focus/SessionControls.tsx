import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { View } from 'react-native';

import { countRemainingRescues } from '@/domain/freeLimits';
import type { ActiveSession } from '@/domain/schemas/timer';
import { RescueSheet } from '@/features/rescue/RescueSheet';
import { AppText } from '@/shared/components/AppText';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';
import { applyOpacity } from '@/shared/theme/palette';
import { usePalette } from '@/shared/theme/ThemeScope';

import { useEarlyFinish } from './useEarlyFinish';
import { usePauseToggle } from './usePauseToggle';

interface RoundControlProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

function RoundControl({ icon, label, onPress, isPrimary = false }: RoundControlProps) {
  const { fill } = usePalette();
  return (
    <PressTarget aria-label={label} onPress={onPress} className="max-w-[112px] flex-1 items-center">
      <View className="h-[72px] justify-center">
        {isPrimary ? (
          <View
            className="h-[72px] w-[72px] items-center justify-center rounded-full bg-fill"
            style={{ boxShadow: `0 0 32px ${applyOpacity(fill, 0.55)}` }}
          >
            <ThemedIcon icon={icon} size={26} color="white" isFilled />
          </View>
        ) : (
          <View className="h-14 w-14 items-center justify-center rounded-full bg-card">
            <ThemedIcon icon={icon} size={22} />
          </View>
        )}
      </View>
      <AppText
        variant="footnote"
        color="secondary"
        align="center"
        className="mt-1"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

export function SessionControls({ session }: { session: ActiveSession }) {
  const { t } = useLocalizer();
  const { setReachedLimit } = useActions();
  const pauseToggle = usePauseToggle();
  const handleEarlyFinish = useEarlyFinish(session);
  const canRescue = useAppState(({ data, today }) => countRemainingRescues(data, today) > 0);
  const [isRescueOpen, setIsRescueOpen] = useState(false);
  return (
    <View className="flex-row justify-center pb-2 pt-2">
      <RoundControl
        icon={LifeBuoy}
        label={t('focus.rescue')}
        onPress={() => (canRescue ? setIsRescueOpen(true) : setReachedLimit('rescues'))}
      />
      <RoundControl {...pauseToggle} isPrimary />
      <RoundControl icon={Flag} label={t('focus.endEarly')} onPress={handleEarlyFinish} />
      {isRescueOpen && <RescueSheet session={session} onClose={() => setIsRescueOpen(false)} />}
    </View>
  );
}
