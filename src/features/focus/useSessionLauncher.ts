import { router } from 'expo-router';
import { useMemo } from 'react';

import { routes } from '@/shared/navigation/routes';
import { playPermittedHaptic } from '@/shared/store/feedback';
import { useRuntime } from '@/shared/store/RuntimeContext';

/** The handlers of every Start control. While a session is active, each one leads to it. */
export function useSessionLauncher() {
  const runtime = useRuntime();
  return useMemo(() => {
    const { store, actions } = runtime;
    const hasActiveSession = () => store.getState().data.timer.session !== null;

    function openFocus(hasStarted: boolean): void {
      if (hasStarted) playPermittedHaptic(runtime, 'confirmation');
      if (hasActiveSession()) router.navigate(routes.focus);
    }

    return {
      openSetup: (taskId: string) =>
        router.navigate(hasActiveSession() ? routes.focus : routes.sessionSetup(taskId)),
      startDefaultPreset: (taskId: string) => openFocus(actions.startSession(taskId)),
      startPlanned: (plannedSessionId: string) =>
        openFocus(actions.startPlannedSession(plannedSessionId)),
    };
  }, [runtime]);
}
