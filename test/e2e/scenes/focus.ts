import type { Scene } from './scene';

export const focusScenes: Scene[] = [];
