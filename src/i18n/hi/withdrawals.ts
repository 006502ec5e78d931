import type { withdrawals as english } from '../en/withdrawals';
import type { Translation } from '../translation';

export const withdrawals: Translation<typeof english> = {};
