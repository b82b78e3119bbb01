import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { DAY_START_RANGE, LANGUAGES, type LanguageCode } from '@/domain/schemas/settings';
import { RowGroup } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

import { listRangeValues } from './listRangeValues';
import { SelectRow } from './SelectRow';

/** Not translated, so that users can find their language in any interface. */
const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  fr: 'Français',
  ar: 'العربية',
};
const DIGIT_SAMPLES = { arabicIndic: '١٢٣', latin: '123' };

export function LocaleSection() {
  const { t, formatMinuteOfDay } = useLocalizer();
  const { updateSettings } = useActions();
  const settings = useAppState((state) => state.data.settings);
  return (
    <>
      <GroupHeading title={t('settings.localeSection')} />
      <RowGroup>
        <SelectRow
          icon={Languages}
          label={t('settings.language')}
          options={LANGUAGES}
          value={settings.lang}
          describeOption={(language) => ({ label: LANGUAGE_NAMES[language] })}
          onChange={(lang) => updateSettings({ lang })}
        />
        {settings.lang === 'ar' && (
          <SelectRow
            icon={Hash}
            label={t('settings.digits')}
            options={['arabicIndic', 'latin']}
            value={settings.arabicDigits}
            describeOption={(digits) => ({ label: DIGIT_SAMPLES[digits] })}
            onChange={(arabicDigits) => updateSettings({ arabicDigits })}
          />
        )}
        <SelectRow
          icon={Clock}
          label={t('settings.timeFormat')}
          options={['system', '12h', '24h']}
          value={settings.timeFormat}
          describeOption={(format) => ({
            label:
              format === 'system'
                ? t('settings.timeFormatSystem')
                : t('settings.timeFormatHours', { hours: format === '12h' ? 12 : 24 }),
          })}
          onChange={(timeFormat) => updateSettings({ timeFormat })}
        />
        <SelectRow
          icon={SunMoon}
          label={t('settings.dayStart')}
          hint={t('settings.dayStartHint')}
          description={t('settings.dayStartDescription')}
          options={listRangeValues(DAY_START_RANGE)}
          value={settings.dayStartHour}
          describeOption={(hour) => ({ label: formatMinuteOfDay(hour * 60) })}
          onChange={(dayStartHour) => updateSettings({ dayStartHour })}
        />
        <SelectRow
          icon={CalendarDays}
          label={t('settings.weekStart')}
          options={[6, 0, 1]}
          value={settings.firstWeekday}
          describeOption={(weekday) => ({ label: t(`settings.weekday_${weekday}`) })}
          onChange={(firstWeekday) => updateSettings({ firstWeekday })}
        />
      </RowGroup>
    </>
  );
}
