import { ThemeSwatches } from '@/features/upgrade/ThemeSwatches';
import { Card } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { SegmentPicker } from '@/shared/components/SegmentPicker';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useSetting } from '@/shared/store/RuntimeContext';

const COLOR_MODES = ['system', 'light', 'dark'] as const;

export function AppearanceSection() {
  const { t } = useLocalizer();
  const { updateSettings } = useActions();
  const colorMode = useSetting('dark');
  return (
    <>
      <GroupHeading title={t('settings.appearanceSection')} />
      <Card className="gap-4 p-4">
        <SegmentPicker
          label={t('settings.colorMode')}
          options={COLOR_MODES.map((value) => ({ value, label: t(`settings.colorMode_${value}`) }))}
          value={colorMode}
          onChange={(dark) => updateSettings({ dark })}
        />
        <ThemeSwatches />
      </Card>
    </>
  );
}
