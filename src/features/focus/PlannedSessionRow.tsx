import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';

import type { PlannedSession } from '@/domain/schemas/session';
import { AppText } from '@/shared/components/AppText';
import { EnergyLabel } from '@/shared/components/EnergyLabel';
import { IconButton } from '@/shared/components/IconButton';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions, useAppState, useTask } from '@/shared/store/RuntimeContext';

import { PlayButton } from './PlayButton';
import { useSessionLauncher } from './useSessionLauncher';

interface PlannedSessionRowProps {
  plannedSession: PlannedSession;
  /** `date` suits a list of one task's sessions. */
  heading?: 'title' | 'date';
}

/** A planned session that can be started in one tap, or removed with Undo. */
export const PlannedSessionRow = memo(function PlannedSessionRow({
  plannedSession,
  heading = 'title',
}: PlannedSessionRowProps) {
  const { t, formatMinutes, formatRelativeDate, joinDetails } = useLocalizer();
  const { removePlannedSession, restorePlannedSession } = useActions();
  const { showToast } = useOverlays();
  const { startPlanned } = useSessionLauncher();
  const today = useAppState((state) => state.today);
  const { id, taskId, plannedFocusMin, scheduledFor } = plannedSession;
  const task = useTask(taskId);
  if (!task) return null;

  const { title, energy } = task;
  const date = formatRelativeDate(scheduledFor, today);
  const dateText = scheduledFor < today ? t('today.overdue', { date }) : date;

  function handleRemove(): void {
    removePlannedSession(id);
    showToast({
      message: t('today.plannedRemoved'),
      onUndo: () => restorePlannedSession(plannedSession),
    });
  }

  return (
    <View className="min-h-[58px] flex-row items-center pe-3 ps-4">
      <View className="flex-1 py-2">
        <AppText variant="label" numberOfLines={2}>
          {heading === 'title' ? title : dateText}
        </AppText>
        <EnergyLabel
          energy={energy}
          details={joinDetails([formatMinutes(plannedFocusMin), heading === 'title' && dateText])}
        />
      </View>
      <IconButton
        icon={X}
        size={18}
        color="secondary"
        background="none"
        label={t('today.removePlanned', { title })}
        onPress={handleRemove}
      />
      <PlayButton label={t('today.startPlanned', { title })} onPress={() => startPlanned(id)} />
    </View>
  );
});
