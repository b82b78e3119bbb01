import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { PickerCard } from '@/shared/overlays/PickerCard';
import { useModalColorMode } from '@/shared/overlays/useModalColorMode';
import type { DateTimePickerProps } from '@/shared/services/dateTimePicker';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the native picker, which renders nothing in a browser. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, minimumDate, maximumDate, onClose } = props;
  const pattern = INPUT_PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));
  return (
    <PickerCard
      title={title}
      onConfirm={() => onClose(parse(text, pattern, value))}
      onCancel={() => onClose(null)}
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={({ target }) => {
          if (target.value && target.validity.valid) setText(target.value);
        }}
        style={{
          padding: 12,
          borderRadius: 12,
          font: '20px latin-medium',
          color: 'FieldText',
          background: 'Field',
          colorScheme: useModalColorMode(),
        }}
      />
    </PickerCard>
  );
}
