import { router } from 'expo-router';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';

import type { PlannedSession } from '@/domain/schemas/session';
import { useSessionLauncher } from '@/features/focus/useSessionLauncher';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions } from '@/shared/store/RuntimeContext';

interface SessionMenuProps {
  session: PlannedSession;
  title: string;
  onMove: () => void;
  onClose: () => void;
}

export function SessionMenu({ session, title, onMove, onClose }: SessionMenuProps) {
  const { t, formatDate, formatMinutes, joinDetails } = useLocalizer();
  const { removePlannedSession, restorePlannedSession } = useActions();
  const { showToast } = useOverlays();
  const { startPlanned } = useSessionLauncher();
  const subtitle = joinDetails([
    formatDate(session.scheduledFor, 'weekdayDayMonth'),
    formatMinutes(session.plannedFocusMin),
  ]);

  function createPressHandler(action: () => void) {
    return () => {
      onClose();
      action();
    };
  }

  function removeSession(): void {
    removePlannedSession(session.id);
    showToast({ message: t('today.plannedRemoved'), onUndo: () => restorePlannedSession(session) });
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup className="my-4">
        <ListRow
          icon={CalendarArrowUp}
          label={t('plan.moveToDate')}
          onPress={createPressHandler(onMove)}
        />
        <ListRow
          icon={Pencil}
          label={t('plan.editSession')}
          onPress={createPressHandler(() => router.navigate(routes.editPlannedSession(session.id)))}
        />
        <ListRow
          icon={ListChecks}
          label={t('plan.openTask')}
          onPress={createPressHandler(() => router.navigate(routes.taskDetail(session.taskId)))}
        />
        <ListRow
          icon={CalendarX}
          label={t('plan.removeSession')}
          isDestructive
          trailing={false}
          onPress={createPressHandler(removeSession)}
        />
      </RowGroup>
      <Button
        icon={Play}
        isIconFilled
        label={t('plan.startNow')}
        onPress={createPressHandler(() => startPlanned(session.id))}
      />
    </Sheet>
  );
}
