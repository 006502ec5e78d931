import type { revival as english } from '../en/revival';
import type { Translation } from '../translation';

export const revival: Translation<typeof english> = {};
