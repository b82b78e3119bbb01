import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';

import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { containsArabic } from '@/shared/i18n/textDirection';
import type { ColorName } from '@/shared/theme/palette';
import { usePalette } from '@/shared/theme/ThemeScope';
import { getTextStyle, type FontWeight, type TextVariant } from '@/shared/theme/typography';

// On a phone `left` and `right` follow the layout direction.
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: keyof typeof ALIGN_CLASSES;
  /** Gives all digits one width, for values that change. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primary',
  weight,
  align = 'start',
  isTabular = false,
  className,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const { language } = useLocalizer();
  const { children } = textProps;
  const isArabic = language === 'ar' || (typeof children === 'string' && containsArabic(children));
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={clsx(ALIGN_CLASSES[align], className)}
      style={[
        getTextStyle(variant, isArabic ? 'arabic' : 'latin', weight),
        { color: palette[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
