import type { Services } from '@/services';

import { createDataStore } from './dataStore';
import { createSummarySelector } from './summarySelector';
import { createTodayStore } from './todayStore';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  return {
    dataStore: createDataStore(services.storage),
    todayStore: createTodayStore(services),
    selectSummaries: createSummarySelector(),
  };
}
