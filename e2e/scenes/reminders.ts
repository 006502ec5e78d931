import type { Scene } from '../support/scene';

export const REMINDERS_SCENES: Scene[] = [];
