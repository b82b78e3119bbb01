import { clsx } from 'clsx';
import { MotiView } from 'moti';
import { View } from 'react-native';

import { LIST_ROW_CLASSES, RowLabel, type RowLabelProps } from '@/shared/components/ListRow';
import { PressTarget } from '@/shared/components/PressTarget';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useIsRtl } from '@/shared/hooks/useIsRtl';
import { DURATION_MS } from '@/shared/theme/tokens';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const directionSign = useIsRtl() ? -1 : 1;
  return (
    <View className={clsx('w-12 flex-row rounded-full p-0.5', isOn ? 'bg-fill' : 'bg-track')}>
      <MotiView
        animate={{ translateX: isOn ? directionSign * THUMB_TRAVEL : 0 }}
        transition={{ type: 'timing', duration: DURATION_MS.fast }}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </MotiView>
    </View>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen reader stop. */
export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps) {
  const playHaptic = useHaptics();
  return (
    <PressTarget
      role="switch"
      aria-label={labelProps.label}
      aria-checked={isOn}
      accessibilityHint={labelProps.hint}
      feedback="dim"
      onPress={() => {
        onChange(!isOn);
        playHaptic('selection');
      }}
      className={LIST_ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      <SwitchTrack isOn={isOn} />
    </PressTarget>
  );
}
