import type { Scene } from '../support/scene';

export const PASSBOOK_SCENES: Scene[] = [];
