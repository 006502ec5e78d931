export const passbook = {} as const;
