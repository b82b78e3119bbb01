import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { useHaptics } from '@/shared/hooks/useHaptics';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { ThemedIcon } from './ThemedIcon';

/** The mark of a checkbox. The enclosing control carries the role and the name. */
export function CheckCircle({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={clsx(
        'h-[22px] w-[22px] items-center justify-center rounded-full border-[1.5px]',
        isChecked ? 'border-accent bg-accent' : 'border-secondary bg-transparent',
      )}
    >
      {isChecked && <ThemedIcon icon={Check} size={13} color="inverse" strokeWidth={3} />}
    </View>
  );
}

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Secondary text at the end of the row. */
  detail?: string;
}

/** A checkbox row whose label is struck through while it is checked. */
export function CheckRow({ label, isChecked, onChange, detail }: CheckRowProps) {
  const playHaptic = useHaptics();
  return (
    <PressTarget
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      feedback="dim"
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      className="min-h-12 flex-row items-center gap-3 px-4 py-3"
    >
      <CheckCircle isChecked={isChecked} />
      <AppText
        weight="medium"
        color={isChecked ? 'secondary' : 'primary'}
        className={clsx('flex-1', isChecked && 'line-through')}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" weight="semibold" color="accent">
          {detail}
        </AppText>
      ) : null}
    </PressTarget>
  );
}
