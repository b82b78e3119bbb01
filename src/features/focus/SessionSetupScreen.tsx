import { Redirect } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import type { Task } from '@/domain/schemas/task';
import { RouteTaskGate } from '@/features/tasks/RouteTaskGate';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EnergyLabel } from '@/shared/components/EnergyLabel';
import { EnergyPicker } from '@/shared/components/EnergyPicker';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { StackScreen } from '@/shared/layouts/StackScreen';
import { routes } from '@/shared/navigation/routes';
import { useActions, useAppState, useSetting } from '@/shared/store/RuntimeContext';

import { PresetPicker } from './PresetPicker';
import { SessionForecast } from './SessionForecast';
import { usePresetDraft } from './usePresetDraft';

function SessionSetupForm({ task }: { task: Task }) {
  const { t, formatMinutes } = useLocalizer();
  const { startSession } = useActions();
  const playHaptic = useHaptics();
  const draft = usePresetDraft(useSetting('lastPreset'));
  const [energy, setEnergy] = useState(useSetting('lastEnergy'));
  const { preset } = draft;

  function handleStart(): void {
    if (!preset) playHaptic('error');
    else if (startSession(task.id, { preset, energy })) playHaptic('confirmation');
  }

  if (task.status !== 'open') return <Redirect href={routes.taskDetail(task.id)} />;
  return (
    <StackScreen
      title={t('focus.setupTitle')}
      exit="close"
      footer={
        <>
          {preset && <SessionForecast preset={preset} />}
          <Button label={t('common.start')} icon={Play} isIconFilled onPress={handleStart} />
        </>
      }
    >
      <AppText variant="heading" className="mb-1 mt-2">
        {task.title}
      </AppText>
      <EnergyLabel
        energy={task.energy}
        details={t('focus.estimate', { duration: formatMinutes(task.estimateMin) })}
      />
      <GroupHeading title={t('focus.length')} />
      <PresetPicker draft={draft} />
      <GroupHeading title={t('focus.energyQuestion')} />
      <EnergyPicker label={t('focus.energyQuestion')} value={energy} onChange={setEnergy} />
    </StackScreen>
  );
}

export function SessionSetupScreen() {
  const hasActiveSession = useAppState(({ data }) => data.timer.session !== null);
  if (hasActiveSession) return <Redirect href={routes.focus} />;
  return <RouteTaskGate screen={SessionSetupForm} />;
}
