import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { routes } from '@/shared/navigation/routes';
import { playPermittedHaptic } from '@/shared/store/feedback';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { consumeStartRequest } from './startLink';

/** Handles a start link, removes itself from the stack, and opens Focus if a session is active. */
export function StartLinkScreen() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { task, sequence } = useLocalSearchParams();

  useEffect(() => {
    const hasStarted = consumeStartRequest(runtime, { task, sequence });
    if (hasStarted) playPermittedHaptic(runtime, 'confirmation');

    // At launch a pending summary may already cover this screen. With the stack as its `target`,
    // the action removes this screen instead of the top one.
    navigation.dispatch((stack) => ({ type: 'GO_BACK', target: stack.key }));
    if (runtime.store.getState().data.timer.session) router.navigate(routes.focus);
  }, [runtime, navigation, task, sequence]);

  return null;
}
