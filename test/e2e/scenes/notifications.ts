import type { Scene } from './scene';

export const notificationsScenes: Scene[] = [];
