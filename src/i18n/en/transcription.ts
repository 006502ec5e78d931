export const transcription = {} as const;
