export const revival = {} as const;
