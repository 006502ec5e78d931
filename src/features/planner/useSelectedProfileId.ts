import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

function selectProfile(profileId: string): void {
  router.setParams({ profileId });
}

/** Follows the route's `profileId`, and keeps the last one when a tab press clears the parameter. */
export function useSelectedProfileId() {
  const { profileId } = useLocalSearchParams();
  const [selectedProfileId, setSelectedProfileId] = useState<string>();
  if (typeof profileId === 'string' && profileId !== selectedProfileId) {
    setSelectedProfileId(profileId);
  }
  return { selectedProfileId, selectProfile };
}
