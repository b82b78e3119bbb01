import type { AppData } from '../appData';
import { sumBy } from '../numbers';

export interface DataTotals {
  tasks: number;
  projects: number;
  sessions: number;
  xp: number;
}

export function calculateDataTotals(data: AppData): DataTotals {
  return {
    tasks: sumBy(data.taskBuckets, (bucket) => bucket.length),
    projects: data.projects.length,
    sessions: sumBy(Object.values(data.sessionsByMonth), (sessions) => sessions.length),
    xp: data.progress.xp,
  };
}
