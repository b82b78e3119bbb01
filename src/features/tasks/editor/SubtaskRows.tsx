import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Divider } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { PressTarget } from '@/shared/components/PressTarget';
import { FieldError } from '@/shared/components/TextField';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { InlineInput } from '../forms/InlineInput';
import type { RegisterInput } from '../forms/useEditorForm';

const DRAG_DELAY_MS = 120;

export interface SubtaskHandlers {
  registerInput: RegisterInput;
  rename: (index: number, title: string) => void;
  remove: (subtaskId: string) => void;
  move: (fromIndex: number, toIndex: number) => void;
  focusNextInput: () => void;
}

function RowError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View className="-mt-2 pb-2 pe-3 ps-10">
      <FieldError message={message} />
    </View>
  );
}

interface SubtaskInputRowProps {
  id: string;
  title: string;
  index: number;
  isLast: boolean;
  error: string | undefined;
  handlers: SubtaskHandlers;
}

export const SubtaskInputRow = memo(function SubtaskInputRow(props: SubtaskInputRowProps) {
  const { id, title, index, isLast, error, handlers } = props;
  const { t } = useLocalizer();
  const startDrag = useReorderableDrag();
  const playHaptic = useHaptics();
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('tasks.moveUp') }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('tasks.moveDown') }]),
  ];

  return (
    <View className="bg-card">
      <View className="flex-row items-center pe-1">
        <PressTarget
          aria-label={t('tasks.reorderSubtask', { title })}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            handlers.move(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
          }
          feedback="dim"
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={() => {
            playHaptic('selection');
            startDrag();
          }}
          className="h-12 w-11 items-center justify-center"
        >
          <ThemedIcon icon={GripVertical} size={18} color="secondary" />
        </PressTarget>
        <InlineInput
          ref={(input) => handlers.registerInput(`subtasks.${index}.title`, input)}
          aria-label={t('tasks.subtaskNumber', { number: index + 1 })}
          accessibilityHint={error}
          value={title}
          onChangeText={(text) => handlers.rename(index, text)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={handlers.focusNextInput}
        />
        <IconButton
          icon={X}
          size={18}
          color="secondary"
          background="none"
          label={t('tasks.removeSubtask', { title })}
          onPress={() => handlers.remove(id)}
        />
      </View>
      <RowError message={error} />
      <Divider />
    </View>
  );
});

interface NextSubtaskRowProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onAdd: () => void;
  ref: Ref<TextInput>;
}

/** The last row. Return adds its text as a subtask and keeps the keyboard open for the next. */
export function NextSubtaskRow({ error, onAdd, ...inputProps }: NextSubtaskRowProps) {
  const { t } = useLocalizer();
  return (
    <>
      <View className="flex-row items-center pe-1">
        <View className="w-11 items-center">
          <ThemedIcon icon={Plus} size={18} color="accent" />
        </View>
        <InlineInput
          aria-label={t('tasks.newSubtask')}
          accessibilityHint={error}
          placeholder={t('tasks.subtaskPlaceholder')}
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
            label={t('tasks.addSubtask')}
            onPress={onAdd}
          />
        )}
      </View>
      <RowError message={error} />
    </>
  );
}
