import {
  ACTUAL_MINUTES_RANGE,
  applySessionEntry,
  createSessionEntrySchema,
  PLANNED_MINUTES_RANGE,
} from '@/domain/history/sessionEntry';
import type { Session } from '@/domain/schemas/session';
import { toWholeMinutes } from '@/domain/time';
import { useEditorForm } from '@/features/tasks/forms/useEditorForm';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions, useServices, useSetting } from '@/shared/store/RuntimeContext';

/** The form for `session`. `previewSession` is what Save would store, or null if it is invalid. */
export function useSessionForm(session: Session) {
  const { t, localizeDigits } = useLocalizer();
  const { clock } = useServices();
  const { saveSession } = useActions();
  const { showToast } = useOverlays();
  const dayStartHour = useSetting('dayStartHour');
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

  const validEntry = schema.safeParse(editor.form.values).data;
  const previewSession = validEntry ? applySessionEntry(session, validEntry, dayStartHour) : null;
  return { ...editor, previewSession };
}
