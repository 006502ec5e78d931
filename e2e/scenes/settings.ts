import type { Scene } from '../support/scene';

export const SETTINGS_SCENES: Scene[] = [];
