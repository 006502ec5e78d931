import { router } from 'expo-router';

import { getProfileScreenHref } from '@/features/navigation';

/** Pops to the overview, or replaces the current screen with it when it is not in the stack. */
export function returnToOverview(profileId: string): void {
  router.dismissTo(getProfileScreenHref(profileId, 'copy'));
}
