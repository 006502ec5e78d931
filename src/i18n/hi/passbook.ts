import type { passbook as english } from '../en/passbook';
import type { Translation } from '../translation';

export const passbook: Translation<typeof english> = {};
