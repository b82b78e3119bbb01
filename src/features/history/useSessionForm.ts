import { useState } from 'react';

import {
  ACTUAL_MINUTES_RANGE,
  applySessionEntry,
  createSessionEntrySchema,
  getSessionStart,
  PLANNED_MINUTES_RANGE,
  type SessionEntry,
} from '@/domain/history/sessionEntry';
import type { Session } from '@/domain/schemas/session';
import { MINUTE_MS, toWholeMinutes } from '@/domain/time';
import { useEditorForm } from '@/features/tasks/forms/useEditorForm';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions, useServices, useSetting } from '@/shared/store/RuntimeContext';

/** The form for `session`. `previewSession` is what Save would store, or null if it is invalid. */
export function useSessionForm(session: Session, isStored: boolean) {
  const { t, localizeDigits } = useLocalizer();
  const { clock } = useServices();
  const { saveSession } = useActions();
  const { showToast } = useOverlays();
  const dayStartHour = useSetting('dayStartHour');
  const [isStartFixed, setIsStartFixed] = useState(isStored);
  const schema = createSessionEntrySchema(session, dayStartHour, () => clock.getNowMs());
  const messages = {
    date: t('history.tooEarlyError'),
    startMinute: t('history.futureError'),
    plannedFocusMin: t('common.rangeError', PLANNED_MINUTES_RANGE),
    actualFocusMin: t('common.rangeError', ACTUAL_MINUTES_RANGE),
  };

  const editor = useEditorForm({
    initialValues: {
      date: session.date,
      startMinute: session.startMinute,
      plannedFocusMin: localizeDigits(String(session.plannedFocusMin)),
      actualFocusMin: localizeDigits(String(toWholeMinutes(session.actualFocusSec))),
    },
    schema,
    getMessage: (field) => messages[field],
    async onSave(entry) {
      const isSaved = await saveSession(applySessionEntry(session, entry, dayStartHour));
      showToast({ message: t(isSaved ? 'history.saved' : 'history.unreadableError') });
      return isSaved;
    },
  });

  const { values, setValues } = editor.form;

  function changeStart(changes: Partial<Pick<SessionEntry, 'date' | 'startMinute'>>): void {
    setIsStartFixed(true);
    void setValues((current) => ({ ...current, ...changes }));
  }

  /** Until the user chooses a start, the start moves so that a new session keeps its end time. */
  function changeActualMinutes(text: string): void {
    const minutes = schema.shape.actualFocusMin.safeParse(text).data;
    const start =
      isStartFixed || minutes === undefined
        ? {}
        : getSessionStart(session.endedAtMs - minutes * MINUTE_MS, dayStartHour);
    void setValues((current) => ({ ...current, ...start, actualFocusMin: text }));
  }

  const validEntry = schema.safeParse(values).data;
  const previewSession = validEntry ? applySessionEntry(session, validEntry, dayStartHour) : null;
  return { ...editor, previewSession, changeStart, changeActualMinutes };
}
