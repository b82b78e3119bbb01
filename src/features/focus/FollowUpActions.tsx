import Play from 'lucide-react-native/icons/play';

import { selectFollowUpTask } from '@/domain/timer/sessionStart';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions, useAppState, useSetting } from '@/shared/store/RuntimeContext';

/** Offers the next session in one tap, and Done. */
export function FollowUpActions() {
  const { t, formatPreset, joinDetails } = useLocalizer();
  const { startFollowUpSession, dismissBreak } = useActions();
  const task = useAppState(({ data }) => selectFollowUpTask(data));
  const preset = useSetting('lastPreset');
  if (!task) return <Button label={t('common.done')} onPress={dismissBreak} />;
  return (
    <>
      <AppText variant="footnote" color="secondary" align="center" numberOfLines={1}>
        {joinDetails([formatPreset(preset), task.title])}
      </AppText>
      <Button
        label={t('focus.startNext')}
        icon={Play}
        isIconFilled
        onPress={startFollowUpSession}
      />
      <Button label={t('common.done')} variant="plain" onPress={dismissBreak} />
    </>
  );
}
