import type { transcription as english } from '../en/transcription';
import type { Translation } from '../translation';

export const transcription: Translation<typeof english> = {};
