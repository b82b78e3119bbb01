import type { Scene } from './scene';

export const upgradeScenes: Scene[] = [];
