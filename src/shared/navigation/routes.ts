import type { DateKey } from '@/domain/dateKey';

function getTaskPath(taskId: string): string {
  return `/task/${encodeURIComponent(taskId)}`;
}

/** The path of every screen that code opens. Pass it to `router.navigate`. */
export const routes = {
  today: '/',
  tasks: '/tasks',
  progress: '/progress',
  focus: '/focus',
  badges: '/badges',
  trends: '/trends',
  upgrade: '/upgrade',
  terms: '/terms',
  about: '/settings/about',
  backup: '/settings/backup',
  customAccent: '/settings/accent',
  newTask: '/task/new',
  taskDetail: getTaskPath,
  editTask: (taskId: string) => `${getTaskPath(taskId)}/edit`,
  sessionSetup: (taskId: string) => `${getTaskPath(taskId)}/setup`,
  logSession: (taskId: string) => `${getTaskPath(taskId)}/session/new`,
  correctSession: (taskId: string, sessionId: string) =>
    `${getTaskPath(taskId)}/session/${encodeURIComponent(sessionId)}`,
  newProject: '/project/new',
  editProject: (projectId: string) => `/project/${encodeURIComponent(projectId)}`,
  planOnDate: (date: DateKey) => `/plan?date=${date}`,
  newPlannedSession: (date: DateKey) => `/planned-session/new?date=${date}`,
  editPlannedSession: (plannedSessionId: string) =>
    `/planned-session/${encodeURIComponent(plannedSessionId)}`,
};
