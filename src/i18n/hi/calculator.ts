import type { calculator as english } from '../en/calculator';
import type { Translation } from '../translation';

export const calculator: Translation<typeof english> = {};
