import {
  type MonthlyTriggerInput,
  SchedulableTriggerInputTypes,
  type YearlyTriggerInput,
} from 'expo-notifications';

import type { RepeatingTrigger } from '@/services';

/** Converts `trigger` to the input of expo-notifications, whose `month` is 0-based. */
export function buildTriggerInput(
  trigger: RepeatingTrigger,
  channelId: string,
): MonthlyTriggerInput | YearlyTriggerInput {
  const sharedFields = { channelId, day: trigger.day, hour: trigger.hour, minute: 0 };
  return trigger.repeats === 'yearly'
    ? { ...sharedFields, type: SchedulableTriggerInputTypes.YEARLY, month: trigger.month - 1 }
    : { ...sharedFields, type: SchedulableTriggerInputTypes.MONTHLY };
}
