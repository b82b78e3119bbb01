import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Plus from 'lucide-react-native/icons/plus';
import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { FieldError, useInputStyle } from '@/shared/components/TextField';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { usePalette } from '@/shared/theme/ThemeScope';

type InlineInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A single-line input without a frame or a visible label, which fills the rest of its row. */
export function InlineInput(inputProps: InlineInputProps) {
  const palette = usePalette();
  const inputStyle = useInputStyle(inputProps.value);
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.secondary}
      cursorColor={palette.accent}
      style={[inputStyle, { flex: 1, minWidth: 0, minHeight: 48, paddingVertical: 12 }]}
      {...inputProps}
    />
  );
}

/** The error below a row whose input follows an icon. */
export function InlineError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View className="-mt-2 pb-2 pe-3 ps-10">
      <FieldError message={message} />
    </View>
  );
}

interface NewItemRowProps extends InlineInputProps {
  value: string;
  error: string | undefined;
  /** The accessible name of the button that does the same as Return. */
  addLabel: string;
  onAdd: () => void;
}

/** A row that adds to a list. Return calls `onAdd` and keeps the keyboard open for the next item. */
export function NewItemRow({ error, addLabel, onAdd, ...inputProps }: NewItemRowProps) {
  return (
    <>
      <View className="flex-row items-center pe-1">
        <View className="w-11 items-center">
          <ThemedIcon icon={Plus} size={18} color="accent" />
        </View>
        <InlineInput
          accessibilityHint={error}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={onAdd}
          {...inputProps}
        />
        {inputProps.value.trim() !== '' && (
          <IconButton
            icon={CornerDownLeft}
            size={18}
            color="accent"
            background="none"
            isDirectional
            label={addLabel}
            onPress={onAdd}
          />
        )}
      </View>
      <InlineError message={error} />
    </>
  );
}
