import type { ledger as english } from '../en/ledger';
import type { Translation } from '../translation';

export const ledger: Translation<typeof english> = {};
