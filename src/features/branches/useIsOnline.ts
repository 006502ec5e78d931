import { useEffect, useState } from 'react';

import { useServices } from '@/services';

/** Returns the live network state, or `null` until it is known. */
export function useIsOnline(): boolean | null {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);

  useEffect(() => {
    // An event that arrives before the initial read resolves is the newer value.
    const setInitialValue = (value: boolean) => setIsOnline((current) => current ?? value);
    network.isOnline().then(setInitialValue, () => setInitialValue(false));
    return network.subscribe(setIsOnline);
  }, [network]);

  return isOnline;
}
