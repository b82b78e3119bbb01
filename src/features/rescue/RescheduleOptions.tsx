import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { shiftDate, type DateKey } from '@/domain/dateKey';
import { canUsePlan } from '@/domain/freeLimits';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ListRow } from '@/shared/components/ListRow';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

interface RescheduleOptionsProps {
  /** The formatted remainder of the session. */
  duration: string;
  onSelect: (date: DateKey) => void;
  onBack: () => void;
}

export function RescheduleOptions({ duration, onSelect, onBack }: RescheduleOptionsProps) {
  const { t, formatDate } = useLocalizer();
  const { pickDate } = useOverlays();
  const { setReachedLimit } = useActions();
  const tomorrow = useAppState((state) => shiftDate(state.today, 1));
  const canPickDate = useAppState(({ data }) => canUsePlan(data.settings));

  async function handlePickDate(): Promise<void> {
    if (!canPickDate) return setReachedLimit('rescheduleDate');
    const date = await pickDate({ title: t('rescue.reschedule'), value: tomorrow, min: tomorrow });
    if (date) onSelect(date);
  }

  return (
    <>
      <GroupHeading title={t('rescue.moveTo', { duration })} />
      <RowGroup>
        <ListRow
          icon={Sunrise}
          label={t('common.tomorrow')}
          hint={formatDate(tomorrow, 'weekdayDayMonth')}
          onPress={() => onSelect(tomorrow)}
        />
        <ListRow
          icon={CalendarDays}
          label={t('rescue.pickDate')}
          hint={canPickDate ? undefined : t('rescue.pickDateLocked')}
          trailing={
            canPickDate ? undefined : <ThemedIcon icon={Lock} size={18} color="secondary" />
          }
          onPress={handlePickDate}
        />
      </RowGroup>
      <Button label={t('common.back')} variant="plain" onPress={onBack} className="mt-4" />
    </>
  );
}
