import type { Scene } from '../support/scene';

export const BRANCHES_SCENES: Scene[] = [];
