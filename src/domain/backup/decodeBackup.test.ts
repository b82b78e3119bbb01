import { decodeBackup } from './decodeBackup';
import { encodeBackup } from './encodeBackup';
import {
  buildData,
  buildPlannedSession,
  buildProject,
  buildSession,
  buildSubtask,
  buildTask,
  NOW_MS,
} from '../../../test/builders';

const data = buildData({
  projects: [buildProject()],
  tasks: [buildTask({ id: 'task', title: 'صياغة, "report"', subtasks: [buildSubtask()] })],
  plannedSessions: [buildPlannedSession()],
  sessions: [buildSession(), buildSession()],
});

let cleanText: string;

beforeAll(async () => {
  cleanText = await encodeBackup(data, NOW_MS);
});

function editBackup(edit: (json) => unknown): string {
  const json = JSON.parse(cleanText);
  edit(json);
  return JSON.stringify(json);
}

function reverseKeys(text: string): string {
  return JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()));
}

test.each([
  ['a byte-order mark', (text: string) => `\uFEFF${text}`],
  ['CRLF line ends', (text: string) => text.replace(/\n/g, '\r\n')],
  ['no whitespace', (text: string) => JSON.stringify(JSON.parse(text))],
  ['tab indentation', (text: string) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['another key order', reverseKeys],
  ['escaped characters', (text: string) => text.replace('ص', '\\u0635')],
  ['an unknown field', (text: string) => text.replace('{', '{"comment": "Old phone",')],
])('decodes a file with %s like a clean one', async (_, reformat) => {
  expect(await decodeBackup(reformat(cleanText))).toEqual(await decodeBackup(cleanText));
});

test('rejects a file that is truncated anywhere after its format name as malformed', async () => {
  const firstLength = cleanText.indexOf('"version"');
  for (let length = firstLength; length < cleanText.trimEnd().length; length += 1) {
    const decoding = decodeBackup(cleanText.slice(0, length));
    await expect(decoding).rejects.toMatchObject({ code: 'malformed' });
  }
});

test('rejects an empty file as malformed', async () => {
  await expect(decodeBackup('')).rejects.toMatchObject({ code: 'malformed' });
});

test.each(['Date,Task\r\n', '%PDF-1.7', 'null', '[]', '{"format":"other","version":1}'])(
  'rejects %j as foreign',
  async (text) => {
    await expect(decodeBackup(text)).rejects.toMatchObject({ code: 'foreign' });
  },
);

test('rejects a newer version before it validates the contents', async () => {
  const decoding = decodeBackup('{"format":"ringlow-backup","version":2}');

  await expect(decoding).rejects.toMatchObject({ code: 'newerVersion' });
});

test.each([
  ['version', (json) => (json.version = '1')],
  ['settings.lang', (json) => (json.settings.lang = 'de')],
  ['progress.xp', (json) => (json.progress.xp = -1)],
  ['sessions', (json) => delete json.sessions],
  ['projects[0]', (json) => (json.projects[0] = null)],
  ['tasks[0].subtasks[0].title', (json) => (json.tasks[0].subtasks[0].title = ' ')],
  ['sessions[1].date', (json) => (json.sessions[1].date = '2027-02-30')],
])('locates an invalid value at %s', async (path, edit) => {
  const decoding = decodeBackup(editBackup(edit));

  await expect(decoding).rejects.toMatchObject({ code: 'invalidValue', path });
});

test('locates an invalid record beyond the first batch', async () => {
  const sessions = Array.from({ length: 700 }, () => buildSession());
  const decoding = decodeBackup(editBackup((json) => (json.sessions = [...sessions, null])));

  await expect(decoding).rejects.toMatchObject({ path: 'sessions[700]' });
});

test.each([
  ['projects[1]', (json) => json.projects],
  ['tasks[1]', (json) => json.tasks],
  ['tasks[0].subtasks[1]', (json) => json.tasks[0].subtasks],
  ['plannedSessions[1]', (json) => json.plannedSessions],
  ['sessions[2]', (json) => json.sessions],
])('locates a duplicate id at %s', async (path, getList) => {
  const decoding = decodeBackup(editBackup((json) => getList(json).push(getList(json)[0])));

  await expect(decoding).rejects.toMatchObject({ code: 'duplicateId', path });
});

test('drops an upgraded status that was added to the file', async () => {
  const backup = await decodeBackup(editBackup((json) => (json.settings.isPro = true)));

  expect(backup.settings).not.toHaveProperty('isPro');
});
