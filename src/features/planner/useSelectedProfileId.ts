import { useLocalSearchParams, useRoute } from 'expo-router';
import { useState } from 'react';

/**
 * Follows the `profileId` of each link to the Planner. `selectProfile` leaves the route as it is,
 * because a route change renders every navigator.
 */
export function useSelectedProfileId() {
  const { profileId } = useLocalSearchParams();
  // A new object for each navigation, also when a link repeats the previous `profileId`.
  const { params } = useRoute();
  const [handledParams, setHandledParams] = useState<object>();
  const [selectedProfileId, selectProfile] = useState<string>();
  if (typeof profileId === 'string' && params !== handledParams) {
    setHandledParams(params);
    selectProfile(profileId);
  }
  return { selectedProfileId, selectProfile };
}
