import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { Pressable, Text, View } from 'react-native';

export function PanelRow({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5 py-1">
      <Text className="w-20 text-[12px] text-white">{title}</Text>
      {children}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
}

export function PanelButton({ label, onPress, isSelected = false }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx('rounded-chip px-2 py-2', isSelected ? 'bg-white' : 'bg-white/15')}
    >
      <Text className={clsx('text-[12px]', isSelected ? 'text-black' : 'text-white')}>{label}</Text>
    </Pressable>
  );
}

interface PanelChoiceProps<Value> {
  title: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that selects the outcome of a fake. */
export function PanelChoice<Value extends string>(props: PanelChoiceProps<Value>) {
  const { title, options, value, onChange } = props;
  return (
    <PanelRow title={title}>
      {options.map((option) => (
        <PanelButton
          key={option}
          label={option}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </PanelRow>
  );
}
