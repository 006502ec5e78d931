import type { Services } from '@/services';

import { clearDeviceData } from './clearDeviceData';
import { createDataStore } from './dataStore';
import { createSummarySelector } from './summarySelector';
import { createTodayStore } from './todayStore';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  return {
    dataStore: createDataStore(services.storage, () => clearDeviceData(services)),
    todayStore: createTodayStore(services),
    selectSummaries: createSummarySelector(),
  };
}
