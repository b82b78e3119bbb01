import type { Scene } from './scene';

export const tasksScenes: Scene[] = [];
