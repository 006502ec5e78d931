import type { Scene } from '../support/scene';

export const GUIDE_SCENES: Scene[] = [];
