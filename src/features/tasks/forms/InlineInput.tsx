import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useInputStyle } from '@/shared/components/TextField';
import { usePalette } from '@/shared/theme/ThemeScope';

/** A single-line input without a frame or a visible label, which fills the rest of its row. */
export function InlineInput(inputProps: TextInputProps & { ref?: Ref<TextInput> }) {
  const palette = usePalette();
  const inputStyle = useInputStyle(inputProps.value);
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.secondary}
      cursorColor={palette.accent}
      style={[inputStyle, { flex: 1, minWidth: 0, minHeight: 44, paddingVertical: 12 }]}
      {...inputProps}
    />
  );
}
