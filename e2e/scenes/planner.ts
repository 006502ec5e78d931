import type { Scene } from '../support/scene';

export const PLANNER_SCENES: Scene[] = [];
