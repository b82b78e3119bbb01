import { listAgendaSections, listSessionsOn, sumPlannedMinutes } from './agenda';
import type { CalendarPage } from './calendarPage';
import { buildPlannedSession, TODAY } from '../../../test/builders';

const PLANNED_SESSIONS = ['2027-01-08', '2027-01-11', '2027-01-15', '2027-01-18', '2027-02-01'].map(
  (scheduledFor) => buildPlannedSession({ scheduledFor }),
);

function listSectionDates(page: CalendarPage) {
  return listAgendaSections(PLANNED_SESSIONS, page, 1, TODAY).map(({ date }) => date);
}

test('totals the focus minutes of one date, without breaks', () => {
  const sessions = [
    buildPlannedSession({ plannedFocusMin: 90, breakMin: 30 }),
    buildPlannedSession({ plannedFocusMin: 25 }),
    buildPlannedSession({ scheduledFor: '2027-01-11' }),
  ];

  expect(sumPlannedMinutes(listSessionsOn(sessions, TODAY))).toBe(115);
});

test('lists only the selected date in the month view', () => {
  expect(listSectionDates({ view: 'month', date: '2027-01-11' })).toEqual(['2027-01-11']);
});

test('lists the selected date and the later planned dates of its week in the week view', () => {
  expect(listSectionDates({ view: 'week', date: '2027-01-12' })).toEqual([
    '2027-01-12',
    '2027-01-15',
  ]);
});

test('lists the planned dates of the selected month in the year view', () => {
  expect(listSectionDates({ view: 'year', date: '2027-02-20' })).toEqual(['2027-02-01']);
});

test('appends the overdue sessions while today is selected', () => {
  const sections = listAgendaSections(PLANNED_SESSIONS, { view: 'month', date: TODAY }, 1, TODAY);

  expect(sections.at(-1)).toEqual({ date: null, sessions: [PLANNED_SESSIONS[0]] });
});
