import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Split from 'lucide-react-native/icons/split';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { countRemainingRescues } from '@/domain/freeLimits';
import type { ActiveSession } from '@/domain/schemas/timer';
import { MINUTE_MS } from '@/domain/time';
import { EXTENSION_MINUTES, getRemainderMin, type RescueRequest } from '@/domain/timer/rescue';
import { getElapsedMs } from '@/domain/timer/sessionTime';
import { AppText } from '@/shared/components/AppText';
import { RowGroup } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ListRow } from '@/shared/components/ListRow';
import { PressTarget } from '@/shared/components/PressTarget';
import { Sheet } from '@/shared/components/Sheet';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useRuntime } from '@/shared/store/RuntimeContext';

import { RescheduleOptions } from './RescheduleOptions';

function ExtendButtons({ onRescue }: { onRescue: (request: RescueRequest) => void }) {
  const { t } = useLocalizer();
  return (
    <View className="flex-row gap-2">
      {EXTENSION_MINUTES.map((minutes) => (
        <PressTarget
          key={minutes}
          aria-label={t('rescue.extendBy', { minutes })}
          onPress={() => onRescue({ kind: 'extend', minutes })}
          className="min-h-[52px] flex-1 justify-center rounded-card bg-tint p-2"
        >
          <AppText variant="label" color="accent" align="center">
            {t('rescue.extension', { minutes })}
          </AppText>
        </PressTarget>
      ))}
    </View>
  );
}

interface RescueSheetProps {
  session: ActiveSession;
  onClose: () => void;
}

export function RescueSheet({ session, onClose }: RescueSheetProps) {
  const { t, formatMinutes, joinDetails } = useLocalizer();
  const { store, actions } = useRuntime();
  const playHaptic = useHaptics();
  const rescueCount = useAppState(({ data, today }) => countRemainingRescues(data, today));
  const elapsedMin = useClockValue((nowMs) => Math.floor(getElapsedMs(session, nowMs) / MINUTE_MS));
  const duration = formatMinutes(useClockValue((nowMs) => getRemainderMin(session, nowMs)));
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const hasRescued = useRef(false);

  function handleRescue(request: RescueRequest): void {
    // The sheet still takes taps while it slides away, and a date picker can outlive the session.
    if (hasRescued.current || store.getState().data.timer.session?.id !== session.id) return;
    hasRescued.current = actions.rescueSession(request);
    if (!hasRescued.current) return;
    playHaptic('confirmation');
    onClose();
  }

  return (
    <Sheet
      title={t('rescue.title')}
      subtitle={joinDetails([
        elapsedMin > 0 && t('rescue.minutesSafe', { count: elapsedMin }),
        Number.isFinite(rescueCount) && t('rescue.rescuesLeft', { count: rescueCount }),
      ])}
      onClose={onClose}
    >
      {isChoosingDate ? (
        <RescheduleOptions
          duration={duration}
          onSelect={(date) => handleRescue({ kind: 'reschedule', date })}
          onBack={() => setIsChoosingDate(false)}
        />
      ) : (
        <>
          <GroupHeading title={t('rescue.extend')} />
          <ExtendButtons onRescue={handleRescue} />
          <RowGroup className="mt-4">
            <ListRow
              icon={Split}
              label={t('rescue.split')}
              hint={t('rescue.splitHint', { duration })}
              onPress={() => handleRescue({ kind: 'split' })}
            />
            <ListRow
              icon={CalendarClock}
              label={t('rescue.reschedule')}
              hint={t('rescue.rescheduleHint')}
              onPress={() => setIsChoosingDate(true)}
            />
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
