import { defineMessages } from '../defineMessages';

export const tasksMessages = defineMessages({
  en: {
    markDone: 'Done: %{title}',
    startNow: 'Start now: %{title}',
    subtaskProgress: { one: '%{done} of %{count} subtask', other: '%{done} of %{count} subtasks' },
    statusChanged_open: 'Task reopened',
    statusChanged_done: 'Task done',
    statusChanged_archived: 'Task archived',
  },
  fr: {
    markDone: 'Terminée : %{title}',
    startNow: 'Démarrer maintenant : %{title}',
    subtaskProgress: { one: '%{done}/%{count} sous-tâche', other: '%{done}/%{count} sous-tâches' },
    statusChanged_open: 'Tâche rouverte',
    statusChanged_done: 'Tâche terminée',
    statusChanged_archived: 'Tâche archivée',
  },
  ar: {
    markDone: 'منجزة: %{title}',
    startNow: 'ابدأ الآن: %{title}',
    subtaskProgress: {
      zero: '%{done} من %{count} مهمة فرعية',
      one: '%{done} من مهمة فرعية واحدة',
      two: '%{done} من مهمتين فرعيتين',
      few: '%{done} من %{count} مهام فرعية',
      many: '%{done} من %{count} مهمة فرعية',
      other: '%{done} من %{count} مهمة فرعية',
    },
    statusChanged_open: 'أُعيد فتح المهمة',
    statusChanged_done: 'أُنجزت المهمة',
    statusChanged_archived: 'أُرشفت المهمة',
  },
});
