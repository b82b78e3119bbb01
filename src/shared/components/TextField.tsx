import { clsx } from 'clsx';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { useIsRtl } from '@/shared/hooks/useIsRtl';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { containsArabic } from '@/shared/i18n/textDirection';
import { usePalette } from '@/shared/theme/ThemeScope';
import { getTextStyle } from '@/shared/theme/typography';

import { AppText } from './AppText';

/** Returns the style of a text input that holds `value`. */
export function useInputStyle(value = ''): TextStyle {
  const { language } = useLocalizer();
  const script = language === 'ar' || containsArabic(value) ? 'arabic' : 'latin';
  const { fontFamily, fontSize } = getTextStyle('body', script, value ? 'medium' : 'regular');
  return {
    fontFamily,
    fontSize,
    color: usePalette().primary,
    textAlign: useIsRtl() ? 'right' : 'left',
    outlineWidth: 0,
    outlineStyle: 'solid',
  };
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="footnote"
      color="danger"
      className="mt-1 px-1"
    >
      {message}
    </AppText>
  );
}

export interface TextFieldProps extends TextInputProps {
  /** Shown above the input, and used as its accessible name. */
  label: string;
  error?: string;
  /** Text after the value, such as a unit. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  suffix,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const inputStyle = useInputStyle(inputProps.value);
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderClass = isFocused ? 'border-accent' : 'border-track';
  return (
    <View className={className}>
      <AppText aria-hidden variant="overline" color="secondary" className="px-1 pb-2 pt-5">
        {label}
      </AppText>
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-card',
          error ? 'border-danger' : restingBorderClass,
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.secondary}
          cursorColor={palette.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          style={[
            inputStyle,
            { flex: 1, minWidth: 0, paddingHorizontal: 16, paddingVertical: 12 },
            { minHeight: inputProps.multiline ? 96 : 50 },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="footnote" color="secondary" className="pe-4">
            {suffix}
          </AppText>
        ) : null}
      </View>
      <FieldError message={error} />
    </View>
  );
}

/** A field for a whole number. Validate its text with `createNumberFieldSchema`. */
export function NumberField(props: TextFieldProps) {
  return <TextField inputMode="numeric" returnKeyType="done" selectTextOnFocus {...props} />;
}
