import { createEmptyData, type AppData } from '@/domain/appData';
import { getDateKey, listDates, shiftDate, type DateKey } from '@/domain/dateKey';
import type { LanguageCode } from '@/domain/schemas/settings';
import type { Task } from '@/domain/schemas/task';
import { createTaskBuckets } from '@/domain/tasks/taskBuckets';
import { DAY_MS } from '@/domain/time';

import { createRandom } from './random';
import { addHistory, createRandomSession, type SampleOptions } from './sampleHistory';

type SampleText = Record<LanguageCode, string>;

interface SampleTask extends Partial<Omit<Task, 'title' | 'subtasks'>> {
  id: string;
  title: SampleText;
  subtasks?: SampleText[];
}

const PROJECTS = [
  {
    id: 'thesis',
    name: { en: 'Thesis', fr: 'Thèse', ar: 'الأطروحة' },
    color: '#7C3AED',
    plannedSessions: 60,
  },
  {
    id: 'moving',
    name: { en: 'Moving', fr: 'Déménagement', ar: 'الانتقال' },
    color: '#0D9488',
    plannedSessions: 80,
  },
];

const TASKS: SampleTask[] = [
  {
    id: 'report',
    title: {
      en: 'Draft the quarterly report',
      fr: 'Rédiger le rapport trimestriel',
      ar: 'صياغة التقرير الفصلي',
    },
    energy: 'high',
    estimateMin: 40,
    difficulty: 5,
    subtasks: [
      { en: 'Collect the figures', fr: 'Rassembler les chiffres', ar: 'جمع الأرقام' },
      { en: 'Outline the sections', fr: 'Établir le plan', ar: 'تحديد الأقسام' },
      { en: 'Write the summary', fr: 'Écrire la synthèse', ar: 'كتابة الملخص' },
    ],
  },
  {
    id: 'chapter',
    title: { en: 'Write chapter three', fr: 'Écrire le chapitre trois', ar: 'كتابة الفصل الثالث' },
    energy: 'high',
    estimateMin: 90,
    difficulty: 4,
    projectId: 'thesis',
  },
  {
    id: 'flashcards',
    title: { en: 'Review flashcards', fr: 'Réviser les fiches', ar: 'مراجعة البطاقات' },
    estimateMin: 20,
  },
  {
    id: 'landlord',
    title: { en: 'Reply to the landlord', fr: 'Répondre au propriétaire', ar: 'الرد على المالك' },
    energy: 'low',
    estimateMin: 10,
    projectId: 'moving',
  },
  {
    id: 'literature',
    title: {
      en: 'Read the key papers',
      fr: 'Lire les articles clés',
      ar: 'قراءة الأبحاث الأساسية',
    },
    estimateMin: 420,
    projectId: 'thesis',
    status: 'done',
  },
  {
    id: 'kitchen',
    title: { en: 'Pack the kitchen', fr: 'Emballer la cuisine', ar: 'حزم أغراض المطبخ' },
    energy: 'low',
    estimateMin: 360,
    projectId: 'moving',
    status: 'done',
  },
];

const HISTORY_DAY_COUNT = 45;
const STREAK_DAY_COUNT = 12;
/** Days from today, and the task that is planned on each. */
const PLAN = [
  [1, 'chapter'],
  [2, 'chapter'],
  [2, 'flashcards'],
  [2, 'landlord'],
  [5, 'flashcards'],
  [8, 'report'],
] as const;

function createTask(sample: SampleTask, index: number, { nowMs, settings }: SampleOptions): Task {
  const isDone = sample.status === 'done';
  return {
    notes: '',
    energy: 'medium',
    estimateMin: 25,
    difficulty: 2,
    projectId: null,
    status: 'open',
    createdAtMs: nowMs - (HISTORY_DAY_COUNT + index) * DAY_MS,
    completedAtMs: isDone ? nowMs - DAY_MS : null,
    isRewarded: isDone,
    sortKey: TASKS.length - index,
    ...sample,
    title: sample.title[settings.lang],
    subtasks: (sample.subtasks ?? []).map((title, position) => ({
      id: `${sample.id}-${position}`,
      title: title[settings.lang],
      done: position === 0,
      isRewarded: false,
    })),
  };
}

function createSessions(today: DateKey) {
  const random = createRandom(7);
  const missedDate = shiftDate(today, -STREAK_DAY_COUNT - 1);
  return listDates(shiftDate(today, -HISTORY_DAY_COUNT), HISTORY_DAY_COUNT)
    .filter((date) => date > missedDate || (date < missedDate && random.getInteger(1, 4) > 1))
    .flatMap((date) =>
      Array.from({ length: random.getInteger(2, 4) }, () =>
        createRandomSession(random, random.pickItem(TASKS).id, date),
      ),
    );
}

/** Returns six weeks of use that end yesterday, in the language of `options.settings`. */
export function createSampleData(options: SampleOptions): AppData {
  const { nowMs, settings } = options;
  const today = getDateKey(nowMs);
  const data: AppData = {
    ...createEmptyData(settings),
    settings: { ...settings, workingStyle: 'deep' },
    projects: PROJECTS.map((item) => ({
      ...item,
      name: item.name[settings.lang],
      createdAtMs: nowMs,
    })),
    taskBuckets: createTaskBuckets(TASKS.map((task, index) => createTask(task, index, options))),
    plannedSessions: PLAN.map(([dayOffset, taskId], index) => ({
      id: `planned-${index}`,
      taskId,
      plannedFocusMin: taskId === 'chapter' ? 90 : 25,
      breakMin: taskId === 'chapter' ? 30 : 5,
      scheduledFor: shiftDate(today, dayOffset),
    })),
  };
  return addHistory(data, createSessions(today));
}
