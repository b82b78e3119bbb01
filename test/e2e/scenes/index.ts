import { focusScenes } from './focus';
import { notificationsScenes } from './notifications';
import { planScenes } from './plan';
import { progressScenes } from './progress';
import { settingsScenes } from './settings';
import { tasksScenes } from './tasks';
import { todayScenes } from './today';
import { upgradeScenes } from './upgrade';
import { widgetScenes } from './widget';

export const SCENES = [
  ...todayScenes,
  ...focusScenes,
  ...tasksScenes,
  ...progressScenes,
  ...planScenes,
  ...upgradeScenes,
  ...settingsScenes,
  ...notificationsScenes,
  ...widgetScenes,
];
