import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { LONG_BREAK_INTERVAL_RANGE, LONG_BREAK_RANGE } from '@/domain/schemas/settings';
import { RowGroup } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

import { listRangeValues } from './listRangeValues';
import { SelectRow } from './SelectRow';
import { SwitchRow } from './SwitchRow';

const LONG_BREAK_STEP_MIN = 5;

const SWITCHES = [
  { name: 'autoStartOn', icon: SkipForward },
  { name: 'keepAwakeOn', icon: Smartphone },
  { name: 'soundOn', icon: Volume2 },
  { name: 'hapticsOn', icon: Vibrate },
] as const;

export function TimerSection() {
  const { t, formatMinutes } = useLocalizer();
  const { updateSettings } = useActions();
  const settings = useAppState((state) => state.data.settings);
  return (
    <>
      <GroupHeading title={t('settings.timerSection')} />
      <RowGroup>
        <SwitchRow
          icon={Coffee}
          label={t('settings.longBreak')}
          hint={t('settings.longBreakHint')}
          isOn={settings.longBreakOn}
          onChange={(longBreakOn) => updateSettings({ longBreakOn })}
        />
        {settings.longBreakOn && (
          <SelectRow
            icon={Repeat}
            label={t('settings.longBreakInterval')}
            description={t('settings.longBreakIntervalDescription')}
            options={listRangeValues(LONG_BREAK_INTERVAL_RANGE)}
            value={settings.longBreakInterval}
            describeOption={(count) => ({ label: t('settings.everySessions', { count }) })}
            onChange={(longBreakInterval) => updateSettings({ longBreakInterval })}
          />
        )}
        {settings.longBreakOn && (
          <SelectRow
            icon={Hourglass}
            label={t('settings.longBreakLength')}
            options={listRangeValues(LONG_BREAK_RANGE, LONG_BREAK_STEP_MIN)}
            value={settings.longBreakMin}
            describeOption={(minutes) => ({ label: formatMinutes(minutes) })}
            onChange={(longBreakMin) => updateSettings({ longBreakMin })}
          />
        )}
        {SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            label={t(`settings.switch_${name}`)}
            hint={t(`settings.switchHint_${name}`)}
            isOn={settings[name]}
            onChange={(isOn) => updateSettings({ [name]: isOn })}
          />
        ))}
      </RowGroup>
    </>
  );
}
