import type { Scene } from '../support/scene';

export const LEDGER_SCENES: Scene[] = [];
