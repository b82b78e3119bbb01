import { useState } from 'react';

import { RowGroup } from '@/shared/components/Card';
import { CheckCircle } from '@/shared/components/CheckCircle';
import { LIST_ROW_CLASSES, RowLabel, type RowLabelProps } from '@/shared/components/ListRow';
import { ListRow } from '@/shared/components/ListRow';
import { PressTarget } from '@/shared/components/PressTarget';
import { Sheet } from '@/shared/components/Sheet';
import { useHaptics } from '@/shared/hooks/useHaptics';

interface RadioRowProps extends RowLabelProps {
  isSelected: boolean;
  onPress: () => void;
}

function RadioRow({ isSelected, onPress, ...labelProps }: RadioRowProps) {
  return (
    <PressTarget
      role="radio"
      aria-label={labelProps.label}
      aria-checked={isSelected}
      accessibilityHint={labelProps.hint}
      feedback="dim"
      onPress={onPress}
      className={LIST_ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      <CheckCircle isChecked={isSelected} />
    </PressTarget>
  );
}

interface SelectRowProps<Value> extends RowLabelProps {
  /** The sheet's subtitle. */
  description?: string;
  options: readonly Value[];
  value: Value;
  describeOption: (option: Value) => RowLabelProps;
  onChange: (value: Value) => void;
}

/** A row that shows `value` and opens a sheet with one radio button per option. */
export function SelectRow<Value extends string | number>(props: SelectRowProps<Value>) {
  const { description, options, value, describeOption, onChange, ...labelProps } = props;
  const playHaptic = useHaptics();
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    playHaptic('selection');
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        {...labelProps}
        value={describeOption(value).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={labelProps.label} subtitle={description} onClose={() => setIsOpen(false)}>
          <RowGroup role="radiogroup" aria-label={labelProps.label} className="mt-4">
            {options.map((option) => (
              <RadioRow
                key={option}
                {...describeOption(option)}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
