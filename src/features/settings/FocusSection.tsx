import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Zap from 'lucide-react-native/icons/zap';

import { canUseReminders } from '@/domain/freeLimits';
import { WORKING_STYLES } from '@/domain/schemas/settings';
import { RowGroup } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

import { SelectRow } from './SelectRow';
import { SwitchRow } from './SwitchRow';
import { TimeOfDayRow } from './TimeOfDayRow';

const WORKING_STYLE_ICONS = { finisher: Zap, deep: Mountain, consistency: Sprout };

export function FocusSection() {
  const { t, formatMinuteOfDay } = useLocalizer();
  const { showToast } = useOverlays();
  const { updateSettings } = useActions();
  const settings = useAppState((state) => state.data.settings);
  const { quietHoursOn, quietStart, quietEnd } = settings;
  const areRemindersAvailable = canUseReminders(settings);
  const areRemindersOn = areRemindersAvailable && settings.remindersOn;

  /** Refuses equal times, which would leave the switch on with an empty interval. */
  function setQuietHours(start: number, end: number): void {
    if (start === end) showToast({ message: t('settings.quietHoursEmpty') });
    else updateSettings({ quietStart: start, quietEnd: end });
  }

  return (
    <>
      <GroupHeading title={t('settings.focusSection')} />
      <RowGroup>
        <SelectRow
          icon={Compass}
          label={t('settings.workingStyle')}
          hint={t('settings.workingStyleHint')}
          description={t('settings.workingStyleDescription')}
          options={WORKING_STYLES}
          value={settings.workingStyle}
          describeOption={(style) => ({
            icon: WORKING_STYLE_ICONS[style],
            label: t(`settings.style_${style}`),
            hint: t(`settings.styleHint_${style}`),
          })}
          onChange={(workingStyle) => updateSettings({ workingStyle })}
        />
        <SwitchRow
          icon={MoonStar}
          label={t('settings.quietHours')}
          hint={t('settings.quietHoursHint', {
            start: formatMinuteOfDay(quietStart),
            end: formatMinuteOfDay(quietEnd),
          })}
          isOn={quietHoursOn}
          onChange={(isOn) => updateSettings({ quietHoursOn: isOn })}
        />
        {quietHoursOn && (
          <TimeOfDayRow
            icon={Sunset}
            label={t('settings.quietStart')}
            minuteOfDay={quietStart}
            onChange={(start) => setQuietHours(start, quietEnd)}
          />
        )}
        {quietHoursOn && (
          <TimeOfDayRow
            icon={Sunrise}
            label={t('settings.quietEnd')}
            minuteOfDay={quietEnd}
            onChange={(end) => setQuietHours(quietStart, end)}
          />
        )}
        <SwitchRow
          icon={Bell}
          label={t('settings.reminders')}
          hint={t(areRemindersAvailable ? 'settings.remindersHint' : 'settings.remindersProHint')}
          isOn={areRemindersOn}
          onChange={(remindersOn) => updateSettings({ remindersOn })}
        />
        {areRemindersOn && (
          <TimeOfDayRow
            icon={AlarmClock}
            label={t('settings.reminderTime')}
            hint={t('settings.reminderTimeHint')}
            minuteOfDay={settings.reminderMinute}
            onChange={(reminderMinute) => updateSettings({ reminderMinute })}
          />
        )}
      </RowGroup>
    </>
  );
}
