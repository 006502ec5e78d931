import type { Scene } from '../support/scene';

export const CALCULATOR_SCENES: Scene[] = [];
