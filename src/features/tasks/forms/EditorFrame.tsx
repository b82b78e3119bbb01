import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren } from 'react';
import { View, type TextInput } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { STACK_CONTENT_STYLE, StackFrame } from '@/shared/layouts/StackScreen';

import { useFocusedInputScroll } from './useFocusedInputScroll';

interface EditorFrameProps extends PropsWithChildren {
  title: string;
  onSave: () => void;
  getFocusedInput: () => TextInput | undefined;
  /** Omitted for a record that is not stored yet. */
  onDelete?: () => void;
}

/** The screen of an editor. Save and the focused input stay above the keyboard. */
export function EditorFrame(props: EditorFrameProps) {
  const { title, onSave, onDelete, getFocusedInput, children } = props;
  const { t } = useLocalizer();
  const { scrollProps, contentProps } = useFocusedInputScroll(getFocusedInput);
  return (
    <StackFrame
      title={title}
      exit={onDelete ? 'back' : 'close'}
      trailing={
        onDelete && (
          <IconButton icon={Trash} color="danger" label={t('common.delete')} onPress={onDelete} />
        )
      }
      footer={<Button label={t('common.save')} onPress={onSave} />}
    >
      <ScrollViewContainer
        contentContainerStyle={STACK_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
      >
        <View collapsable={false} {...contentProps}>
          {children}
        </View>
      </ScrollViewContainer>
    </StackFrame>
  );
}
