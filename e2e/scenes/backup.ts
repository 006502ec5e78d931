import type { Scene } from '../support/scene';

export const BACKUP_SCENES: Scene[] = [];
