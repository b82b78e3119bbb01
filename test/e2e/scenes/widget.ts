import type { Scene } from './scene';

export const widgetScenes: Scene[] = [];
