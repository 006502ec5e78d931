import type { Scene } from '../support/scene';

export const RECONCILIATION_SCENES: Scene[] = [];
