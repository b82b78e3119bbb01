import { router } from 'expo-router';
import { useEffect } from 'react';

import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

/** Opens the summary when a session ends, and at each launch until the summary is dismissed. */
export function ResultNavigator() {
  const resultId = useAppState(({ data }) => data.timer.result?.session.id);
  useEffect(() => {
    if (resultId) router.navigate(routes.focus);
  }, [resultId]);
  return null;
}
