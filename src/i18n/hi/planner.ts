import type { planner as english } from '../en/planner';
import type { Translation } from '../translation';

export const planner: Translation<typeof english> = {};
