import type { guide as english } from '../en/guide';
import type { Translation } from '../translation';

export const guide: Translation<typeof english> = {};
