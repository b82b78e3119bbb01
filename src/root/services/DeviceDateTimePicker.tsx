import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { PickerCard } from '@/shared/overlays/PickerCard';
import { useModalColorMode } from '@/shared/overlays/useModalColorMode';
import type { DateTimePickerProps } from '@/shared/services/dateTimePicker';
import { usePalette } from '@/shared/theme/ThemeScope';

function IosPicker({ mode, title, value, onClose, ...bounds }: DateTimePickerProps) {
  const { language, uses24HourClock } = useLocalizer();
  const [selection, setSelection] = useState(value);
  return (
    <PickerCard title={title} onConfirm={() => onClose(selection)} onCancel={() => onClose(null)}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        locale={`${language}@calendar=gregorian;hours=${uses24HourClock ? 'h23' : 'h12'}`}
        themeVariant={useModalColorMode()}
        accentColor={usePalette().accent}
        onValueChange={(_, date) => setSelection(date)}
        {...bounds}
      />
    </PickerCard>
  );
}

function AndroidPicker({ mode, value, minimumDate, maximumDate, onClose }: DateTimePickerProps) {
  const { t, uses24HourClock } = useLocalizer();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      positiveButton: { label: t('common.confirm') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_, date) => onClose(date),
      onDismiss: () => onClose(null),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const DeviceDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
