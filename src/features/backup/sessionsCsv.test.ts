import { parse } from 'papaparse';

import { createLocalizer } from '@/shared/i18n/localizer';

import { encodeSessionsCsv } from './sessionsCsv';
import {
  buildData,
  buildProject,
  buildSession,
  buildTask,
  type DataFields,
} from '../../../test/builders';

function encodeCsv(fields: DataFields): Promise<string> {
  const data = buildData({
    tasks: [buildTask({ id: 'task' })],
    sessions: [buildSession()],
    ...fields,
  });
  return encodeSessionsCsv(data, createLocalizer(data.settings, true));
}

async function listRows(fields: DataFields) {
  const options = { header: true, skipEmptyLines: true };
  return parse<Record<string, string>>(await encodeCsv(fields), options).data;
}

test('writes a byte-order mark, a header and one CRLF-terminated row per session', async () => {
  const text = await encodeCsv({
    projects: [buildProject({ id: 'project' })],
    tasks: [buildTask({ id: 'task', projectId: 'project' })],
    sessions: [buildSession({ startMinute: 545, actualFocusSec: 659, state: 'abandoned' })],
  });

  expect(text).toBe(
    '\uFEFFDate,Start,Task,Project,Planned minutes,Actual minutes,Break minutes,Outcome,Energy,Rescues\r\n' +
      '2027-01-10,09:05,Draft report,Thesis,25,10,5,Abandoned,Medium,0\r\n',
  );
});

test.each(['صياغة التقرير', 'Read, then write', 'The "final" draft', 'One\ntwo', 'One\r\ntwo'])(
  'keeps the title %j in one cell',
  async (title) => {
    const rows = await listRows({ tasks: [buildTask({ id: 'task', title })] });

    expect(rows).toMatchObject([{ Task: title, Rescues: '0' }]);
  },
);

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+1\nnote'])(
  'marks the title %j as text',
  async (title) => {
    const rows = await listRows({ tasks: [buildTask({ id: 'task', title })] });

    expect(rows[0].Task).toBe(`'${title}`);
  },
);

test('marks a project name that is a formula as text', async () => {
  const rows = await listRows({
    projects: [buildProject({ id: 'project', name: '=1+1' })],
    tasks: [buildTask({ id: 'task', projectId: 'project' })],
  });

  expect(rows[0].Project).toBe("'=1+1");
});

test('sorts sessions from oldest to newest', async () => {
  const dates = ['2027-01-09', '2026-03-01', '2027-01-02'];

  const rows = await listRows({ sessions: dates.map((date) => buildSession({ date })) });

  expect(rows.map((row) => row.Date)).toEqual(['2026-03-01', '2027-01-02', '2027-01-09']);
});

test('writes every row of a history that spans several batches', async () => {
  const sessions = Array.from({ length: 1201 }, () => buildSession());

  expect(await listRows({ sessions })).toHaveLength(1201);
});

test('translates words and keeps Latin digits in Arabic', async () => {
  const rows = await listRows({ settings: { lang: 'ar' } });

  expect(rows).toMatchObject([
    { التاريخ: '2027-01-10', الطاقة: 'متوسطة', 'الدقائق الفعلية': '25' },
  ]);
});
