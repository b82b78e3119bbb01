import type { Scene } from './scene';

export const progressScenes: Scene[] = [];
