import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';

import { toCalendarDate } from '@/domain/dateKey';
import type { Session } from '@/domain/schemas/session';
import { EditorFrame } from '@/features/tasks/forms/EditorFrame';
import { AppText } from '@/shared/components/AppText';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { FieldError, NumberField } from '@/shared/components/TextField';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions, useAppState, useSetting, useTask } from '@/shared/store/RuntimeContext';

import { useSessionForm } from './useSessionForm';

/** Corrects or deletes `session` if it `isStored`, and otherwise logs it. */
export function SessionEditor({ session, isStored }: { session: Session; isStored: boolean }) {
  const { t, formatDate, formatMinuteOfDay, formatRelativeDate } = useLocalizer();
  const { pickDate, pickTime, showToast } = useOverlays();
  const { saveSession, deleteSession } = useActions();
  const today = useAppState((state) => state.today);
  const dayStartHour = useSetting('dayStartHour');
  const task = useTask(session.taskId);
  const editor = useSessionForm(session, isStored);
  const { frameProps, previewSession, getInputProps } = editor;
  const { values, errors } = editor.form;
  const calendarDate = toCalendarDate(values.date, values.startMinute, dayStartHour);
  const afterMidnightHint = t('history.afterMidnight', {
    date: formatDate(calendarDate, 'dayMonthShort'),
  });

  async function changeDate(): Promise<void> {
    const date = await pickDate({ title: t('history.date'), value: values.date, max: today });
    if (date !== null) editor.changeStart({ date });
  }

  async function changeStartTime(): Promise<void> {
    const minute = await pickTime({ title: t('history.startTime'), value: values.startMinute });
    if (minute !== null) editor.changeStart({ startMinute: minute });
  }

  async function handleDelete(): Promise<void> {
    await deleteSession(session.id);
    showToast({ message: t('history.deleted'), onUndo: () => void saveSession(session) });
    editor.closeEditor();
  }

  return (
    <EditorFrame
      title={t(isStored ? 'history.editSession' : 'history.logSession')}
      {...frameProps}
      onDelete={isStored ? handleDelete : undefined}
    >
      <AppText variant="heading" numberOfLines={3} className="mb-4 mt-2">
        {task?.title}
      </AppText>
      <RowGroup>
        <ListRow
          icon={CalendarDays}
          label={t('history.date')}
          value={formatRelativeDate(values.date, today)}
          onPress={changeDate}
        />
        <ListRow
          icon={Clock}
          label={t('history.startTime')}
          hint={calendarDate === values.date ? undefined : afterMidnightHint}
          value={formatMinuteOfDay(values.startMinute)}
          onPress={changeStartTime}
        />
      </RowGroup>
      <FieldError message={errors.date ?? errors.startMinute} />
      <View className="flex-row gap-3">
        <NumberField
          label={t('history.planned')}
          suffix={t('common.minutesUnit')}
          className="flex-1"
          {...getInputProps('plannedFocusMin')}
        />
        <NumberField
          label={t('history.actual')}
          suffix={t('common.minutesUnit')}
          className="flex-1"
          {...getInputProps('actualFocusMin')}
          onChangeText={editor.changeActualMinutes}
        />
      </View>
      <RowGroup className="mt-5">
        <ListRow
          icon={Flag}
          label={t('history.outcome')}
          hint={t('history.outcomeHint')}
          value={previewSession ? t(`history.outcome_${previewSession.outcome}`) : undefined}
        />
      </RowGroup>
      <AppText variant="caption" color="secondary" className="mt-2 px-1">
        {t('history.rewardsNote')}
      </AppText>
    </EditorFrame>
  );
}
