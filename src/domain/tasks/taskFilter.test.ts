import { createTaskBuckets, putTask } from './taskBuckets';
import { listMatchingTasks, sortByStatus } from './taskFilter';
import { buildSubtask, buildTask } from '../../../test/builders';

const OPEN_FILTER = { status: 'open', energy: null, query: '' } as const;

function listTitles(tasks, filter = {}) {
  const matches = listMatchingTasks(createTaskBuckets(tasks), { ...OPEN_FILTER, ...filter });
  return matches.map(({ title }) => title);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['case', 'Draft REPORT', 'dRaFt report'],
  ['accents in the title', 'Réviser le résumé', 'resume'],
  ['accents in the query', 'Update the resume', 'RÉSUMÉ'],
  ['French ligatures', 'Œuvres complètes', 'oeuvres'],
  ['the form of an apostrophe', 'Lire l’article', "l'article"],
  ['Arabic diacritics in the title', 'مُرَاجَعَةُ الدَّرْس', 'مراجعة الدرس'],
  ['Arabic diacritics in the query', 'مراجعة', 'مُرَاجَعَة'],
  ['the hamza on an alef', 'إرسال الأطروحة', 'ارسال الاطروحه'],
  ['the tatweel', 'كتـــاب', 'كتاب'],
  ['word order', 'Draft the report', 'report draft'],
])('search ignores %s', (_, title, query) => {
  const tasks = [buildTask({ title }), buildTask({ title: 'Other' })];

  expect(listTitles(tasks, { query })).toEqual([title]);
});

test.each([
  ['notes', { notes: 'Ask about the budget' }],
  ['subtasks', { subtasks: [buildSubtask({ title: 'Check the budget' })] }],
])('search includes %s', (_, fields) => {
  expect(listTitles([buildTask(fields)], { query: 'budget' })).toHaveLength(1);
});

test('search requires every word', () => {
  expect(listTitles([buildTask({ title: 'Draft report' })], { query: 'draft slides' })).toEqual([]);
});

test('search treats regular expression syntax as text', () => {
  const tasks = [buildTask({ title: 'Learn C++ (part 1)' }), buildTask({ title: 'Learn C' })];

  expect(listTitles(tasks, { query: 'c++ (' })).toEqual(['Learn C++ (part 1)']);
});

test('lists open tasks newest first', () => {
  const tasks = [1, 3, 2].map((sortKey) => buildTask({ title: `Task ${sortKey}`, sortKey }));

  expect(listTitles(tasks)).toEqual(['Task 3', 'Task 2', 'Task 1']);
});

test('lists done tasks by completion time, latest first', () => {
  const tasks = [2, 3, 1].map((completedAtMs) =>
    buildTask({ title: `Task ${completedAtMs}`, status: 'done', completedAtMs }),
  );

  expect(listTitles(tasks, { status: 'done' })).toEqual(['Task 3', 'Task 2', 'Task 1']);
});

test('sorts open tasks before done and archived ones', () => {
  const tasks = ['done', 'archived', 'open'].map((status) => buildTask({ status }));

  expect(sortByStatus(tasks).map(({ status }) => status)).toEqual(['open', 'done', 'archived']);
});

describe('with 20,000 tasks that were searched once', () => {
  const tasks = Array.from({ length: 20_000 }, (_, index) =>
    buildTask({ title: `Thèse ${index}` }),
  );
  const buckets = createTaskBuckets(tasks);

  beforeEach(() => listMatchingTasks(buckets, { ...OPEN_FILTER, query: 't' }));

  test('the next keystroke neither normalizes nor sorts tasks', () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');
    const sort = jest.spyOn(Array.prototype, 'sort');

    const matches = listMatchingTasks(buckets, { ...OPEN_FILTER, query: 'these 19999' });

    expect(normalize.mock.calls.length + sort.mock.calls.length).toBe(0);
    expect(matches).toHaveLength(1);
  });

  test('a search after an edit normalizes only the edited task', () => {
    const editedBuckets = putTask(buckets, { ...tasks[0], title: 'Résumé' });
    const normalize = jest.spyOn(String.prototype, 'normalize');

    listMatchingTasks(editedBuckets, { ...OPEN_FILTER, query: 'resume' });

    expect(normalize).toHaveBeenCalledTimes(1);
  });
});
