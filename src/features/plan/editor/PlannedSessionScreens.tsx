import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { NotFoundScreen } from '@/shared/layouts/NotFoundScreen';
import { useAppState, useServices, useSetting } from '@/shared/store/RuntimeContext';

import { useDateParam } from '../useDateParam';
import { PlannedSessionEditor } from './PlannedSessionEditor';

export function NewPlannedSessionScreen() {
  const { t } = useLocalizer();
  const [id] = useState(useServices().createId);
  const today = useAppState((state) => state.today);
  const scheduledFor = useDateParam() ?? today;
  const { focusMin: plannedFocusMin, breakMin } = useSetting('lastPreset');
  return (
    <PlannedSessionEditor
      title={t('plan.planSession')}
      initialSession={{ id, plannedFocusMin, breakMin, scheduledFor }}
    />
  );
}

export function EditPlannedSessionScreen() {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useAppState(({ data }) => data.plannedSessions.find((other) => other.id === id));
  if (!session) return <NotFoundScreen />;
  return <PlannedSessionEditor title={t('plan.editSession')} initialSession={session} />;
}
