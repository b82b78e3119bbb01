import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import type { PlannedSession } from '@/domain/schemas/session';
import { PresetPicker } from '@/features/focus/PresetPicker';
import { usePresetDraft } from '@/features/focus/usePresetDraft';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { StackScreen } from '@/shared/layouts/StackScreen';
import { goBack } from '@/shared/navigation/goBack';
import { routes } from '@/shared/navigation/routes';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions, useAppState, useTask } from '@/shared/store/RuntimeContext';

import { DateField } from './DateField';
import { TaskChooser } from './TaskChooser';
import { TaskOption } from './TaskOption';

interface PlannedSessionEditorProps {
  title: string;
  /** Without `taskId`, the editor begins with the task chooser. */
  initialSession: Omit<PlannedSession, 'taskId'> & { taskId?: string };
}

export function PlannedSessionEditor({ title, initialSession }: PlannedSessionEditorProps) {
  const { t, formatDate } = useLocalizer();
  const { planSession } = useActions();
  const { showToast } = useOverlays();
  const playHaptic = useHaptics();
  const today = useAppState((state) => state.today);
  const { id, plannedFocusMin, breakMin, scheduledFor } = initialSession;
  const [taskId, setTaskId] = useState(initialSession.taskId);
  const [isChoosingTask, setIsChoosingTask] = useState(false);
  const [chosenDate, setChosenDate] = useState(scheduledFor);
  const presetDraft = usePresetDraft({ focusMin: plannedFocusMin, breakMin });
  const task = useTask(taskId);
  const { preset } = presetDraft;
  const date = chosenDate < today ? today : chosenDate;
  const disableDiscardGuard = useDiscardGuard(
    chosenDate !== scheduledFor ||
      preset?.focusMin !== plannedFocusMin ||
      preset.breakMin !== breakMin ||
      (initialSession.taskId !== undefined && taskId !== initialSession.taskId),
  );

  function handleSave(): void {
    if (!preset || !task) return playHaptic('error');
    const lengths = { plannedFocusMin: preset.focusMin, breakMin: preset.breakMin };
    if (!planSession({ id, taskId: task.id, scheduledFor: date, ...lengths })) return;
    playHaptic('success');
    showToast({
      icon: CalendarCheck,
      message: t('plan.saved', { date: formatDate(date, 'weekdayDayMonth') }),
    });
    disableDiscardGuard();
    router.dismissTo(routes.planOnDate(date));
  }

  if (isChoosingTask || task?.status !== 'open') {
    return (
      <TaskChooser
        onExit={isChoosingTask ? () => setIsChoosingTask(false) : goBack}
        onChoose={(chosenTaskId) => {
          setTaskId(chosenTaskId);
          setIsChoosingTask(false);
        }}
      />
    );
  }
  return (
    <StackScreen title={title} footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <GroupHeading title={t('plan.task')} />
      <Card>
        <TaskOption
          task={task}
          label={t('plan.changeTask', { title: task.title })}
          onPress={() => setIsChoosingTask(true)}
        />
      </Card>
      <GroupHeading title={t('plan.date')} />
      <DateField plannedSessionId={id} value={date} onChange={setChosenDate} />
      <GroupHeading title={t('focus.length')} />
      <PresetPicker draft={presetDraft} />
    </StackScreen>
  );
}
