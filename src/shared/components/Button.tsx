import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/shared/theme/palette';
import { usePalette } from '@/shared/theme/ThemeScope';

import { AppText } from './AppText';
import { PressTarget, type PressTargetProps } from './PressTarget';
import { ThemedIcon } from './ThemedIcon';

const VARIANTS = {
  primary: { className: 'bg-fill', color: 'white' },
  tonal: { className: 'bg-tint', color: 'accent' },
  success: { className: 'bg-success', color: 'inverse' },
  danger: { className: 'bg-danger', color: 'inverse' },
  plain: { className: '', color: 'secondary' },
  link: { className: '', color: 'accent' },
  dangerLink: { className: '', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<PressTargetProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isIconFilled,
  isLoading = false,
  className,
  onPress,
  ...pressProps
}: ButtonProps) {
  const { className: variantClassName, color } = VARIANTS[variant];
  const palette = usePalette();
  const isLarge = size === 'large' && variantClassName !== '';
  return (
    <PressTarget
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        isLarge ? 'min-h-[52px] px-6' : 'min-h-11 px-4',
        variantClassName,
        className,
      )}
      {...pressProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isLoading && (
        <ThemedIcon
          icon={icon}
          size={isIconFilled ? 14 : 18}
          color={color}
          isFilled={isIconFilled}
        />
      )}
      <AppText
        variant={isLarge ? 'headline' : 'label'}
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </AppText>
    </PressTarget>
  );
}
