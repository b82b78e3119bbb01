import { clsx } from 'clsx';

import { PressTarget } from './PressTarget';
import { ThemedIcon, type ThemedIconProps } from './ThemedIcon';

const BACKGROUND_CLASSES = { card: 'bg-card', tint: 'bg-tint', none: '' };

interface IconButtonProps extends ThemedIconProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  background?: keyof typeof BACKGROUND_CLASSES;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  background = 'card',
  disabled,
  ...iconProps
}: IconButtonProps) {
  return (
    <PressTarget
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        BACKGROUND_CLASSES[background],
      )}
    >
      <ThemedIcon {...iconProps} />
    </PressTarget>
  );
}
