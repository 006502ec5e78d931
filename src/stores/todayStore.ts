import { createStore } from 'zustand/vanilla';

import { toIsoDate, type IsoDate } from '@/domain';
import type { Services, Unsubscribe } from '@/services';

interface TodayState {
  today: IsoDate;
  /** Keeps `today` current at midnight and on each return to the foreground. */
  startTracking(): Unsubscribe;
}

function getMillisecondsToMidnight(now: Date): number {
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return midnight.getTime() - now.getTime();
}

export function createTodayStore({ clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>) {
  return createStore<TodayState>((set) => ({
    today: toIsoDate(clock.getNow()),
    startTracking() {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function refreshToday(): void {
        const now = clock.getNow();
        set({ today: toIsoDate(now) });
        clearTimeout(timer);
        timer = setTimeout(refreshToday, getMillisecondsToMidnight(now));
      }

      refreshToday();
      const unsubscribe = lifecycle.subscribe((isForeground) => {
        if (isForeground) refreshToday();
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  }));
}
