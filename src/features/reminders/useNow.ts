import { useEffect, useState } from 'react';

import { useServices } from '@/services';

function getMillisecondsToNextHour(now: Date): number {
  const nextHour = new Date(now.getFullYear(), now.getMonth(), now.getDate(), now.getHours() + 1);
  return nextHour.getTime() - now.getTime();
}

/** Returns the time, updated at the start of each hour and on each return to the foreground. */
export function useNow(): Date {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.getNow()), getMillisecondsToNextHour(now));
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (isForeground) setNow(clock.getNow());
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, now]);

  return now;
}
