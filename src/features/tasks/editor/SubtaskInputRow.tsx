import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Divider } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { InlineError, InlineInput } from '../forms/InlineInput';
import type { RegisterInput } from '../forms/useEditorForm';

const DRAG_DELAY_MS = 120;

export interface SubtaskHandlers {
  registerInput: RegisterInput;
  rename: (index: number, title: string) => void;
  remove: (subtaskId: string) => void;
  move: (fromIndex: number, toIndex: number) => void;
  focusNextInput: () => void;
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
      <InlineError message={error} />
      <Divider />
    </View>
  );
});
