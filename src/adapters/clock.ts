import type { Clock } from '@/services';

export const clock: Clock = { getNow: () => new Date() };
