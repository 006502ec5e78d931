import { router } from 'expo-router';

/** Leaves the current screen; to Home when a deep link opened it with no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
