import type { Scene } from '../support/scene';

export const TRANSCRIPTION_SCENES: Scene[] = [];
