/** The paths of the screens that other features open. Pass them to `router.navigate`. */
export const routes = {
  today: '/',
  tasks: '/tasks',
  plan: '/plan',
  progress: '/progress',
  settings: '/settings',
  focus: '/focus',
  upgrade: '/upgrade',
  newTask: '/task/new',
  newProject: '/project/new',
  taskDetail: (taskId: string) => `/task/${encodeURIComponent(taskId)}`,
  editTask: (taskId: string) => `/task/${encodeURIComponent(taskId)}/edit`,
  sessionSetup: (taskId: string) => `/task/${encodeURIComponent(taskId)}/setup`,
  editProject: (projectId: string) => `/project/${encodeURIComponent(projectId)}`,
};
