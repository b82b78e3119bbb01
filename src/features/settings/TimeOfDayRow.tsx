import type { RowLabelProps } from '@/shared/components/ListRow';
import { ListRow } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';

interface TimeOfDayRowProps extends RowLabelProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

/** A row that shows a time and opens the time picker. */
export function TimeOfDayRow({ minuteOfDay, onChange, ...labelProps }: TimeOfDayRowProps) {
  const { formatMinuteOfDay } = useLocalizer();
  const { pickTime } = useOverlays();

  async function changeTime(): Promise<void> {
    const pickedMinute = await pickTime({ title: labelProps.label, value: minuteOfDay });
    if (pickedMinute !== null) onChange(pickedMinute);
  }

  return <ListRow {...labelProps} value={formatMinuteOfDay(minuteOfDay)} onPress={changeTime} />;
}
