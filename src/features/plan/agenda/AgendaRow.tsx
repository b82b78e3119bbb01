import { clsx } from 'clsx';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { View } from 'react-native';

import type { PlannedSession } from '@/domain/schemas/session';
import { AppText } from '@/shared/components/AppText';
import { EnergyLabel } from '@/shared/components/EnergyLabel';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useTask } from '@/shared/store/RuntimeContext';

import { DragSource, LONG_PRESS_MS } from '../drag/DragSource';
import { useCalendarState } from '../PlanContext';
import { SessionMenu } from './SessionMenu';
import { useSessionMove } from './useSessionMove';

/** A press that is held this long starts a drag, and must not also open the menu. */
const DRAG_PRESS_PROPS = { delayLongPress: LONG_PRESS_MS - 50, onLongPress: () => undefined };

/** A planned session. A tap opens its menu; a long press or its handle starts a drag. */
export function AgendaRow({ session }: { session: PlannedSession }) {
  const { t, formatPreset, formatRelativeDate, joinDetails } = useLocalizer();
  const { moveToTarget, moveWithPicker } = useSessionMove(session);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isDragged = useCalendarState(({ drag }) => drag?.session.id === session.id);
  const today = useAppState((state) => state.today);
  const task = useTask(session.taskId);
  if (!task) return null;

  const { plannedFocusMin: focusMin, breakMin, scheduledFor } = session;
  const details = joinDetails([
    formatPreset({ focusMin, breakMin }),
    scheduledFor < today && t('today.overdue', { date: formatRelativeDate(scheduledFor, today) }),
  ]);
  const hint = [t(`common.energy_${task.energy}`), t('common.minutes', { count: focusMin })];

  return (
    <View className={clsx('flex-row', isDragged ? 'bg-background' : 'bg-card')}>
      <DragSource session={session} kind="row" className="flex-1" onDrop={moveToTarget}>
        <PressTarget
          aria-label={task.title}
          accessibilityHint={joinDetails(hint)}
          accessibilityActions={[{ name: 'moveToDate', label: t('plan.moveToDate') }]}
          onAccessibilityAction={() => moveWithPicker()}
          feedback="dim"
          onPress={() => setIsMenuOpen(true)}
          {...DRAG_PRESS_PROPS}
          className="min-h-[58px] justify-center py-2 ps-4"
        >
          <AppText variant="label" numberOfLines={2}>
            {task.title}
          </AppText>
          <EnergyLabel energy={task.energy} details={details} />
        </PressTarget>
      </DragSource>
      <DragSource
        session={session}
        kind="handle"
        className="w-14 items-center justify-center"
        onDrop={moveToTarget}
      >
        <ThemedIcon icon={GripVertical} color="secondary" />
      </DragSource>
      {isMenuOpen && (
        <SessionMenu
          session={session}
          title={task.title}
          onMove={() => moveWithPicker()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}
