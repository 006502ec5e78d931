import { toLocalNoon } from '@/domain';
import type { Services } from '@/services';

import { version } from '../../package.json';
import { DEMO_TODAY } from '../demoFamily';
import { createEmitter } from './createEmitter';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFiles } from './fakeFiles';
import { FakeMapView } from './FakeMapView';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeStorage, type StorageItems } from './fakeStorage';

export type FakeDevice = ReturnType<typeof createFakeServices>['device'];

/** Returns in-memory `services`, and the `device` through which a test drives and observes them. */
export function createFakeServices(storageItems?: StorageItems) {
  const { files, ...fileServices } = createFakeFiles();
  const foregroundEvents = createEmitter<boolean>();
  const networkEvents = createEmitter<boolean>();
  let backListeners: (() => void)[] = [];
  let isOnline = true;
  let idCount = 0;

  const device = {
    storage: createFakeStorage(storageItems),
    notifications: createFakeNotifications(),
    files,
    now: toLocalNoon(DEMO_TODAY),
    languageCodes: ['en'],
    openedPages: [] as string[],
    openedUrls: [] as string[],
    systemSettingsOpenCount: 0,
    setForeground: foregroundEvents.emit,
    setOnline(value: boolean): void {
      isOnline = value;
      networkEvents.emit(value);
    },
    pressBackButton: () => backListeners.at(-1)?.(),
  };

  const services: Services = {
    ...fileServices,
    storage: device.storage,
    notifications: device.notifications,
    clock: { getNow: () => device.now },
    idGenerator: { createId: () => `id-${(idCount += 1)}` },
    lifecycle: { subscribe: foregroundEvents.subscribe },
    backButton: {
      subscribe(listener) {
        backListeners.push(listener);
        return () => {
          backListeners = backListeners.filter((other) => other !== listener);
        };
      },
    },
    network: { isOnline: async () => isOnline, subscribe: networkEvents.subscribe },
    browser: { openPage: async (url) => void device.openedPages.push(url) },
    links: {
      openUrl: async (url) => void device.openedUrls.push(url),
      openSystemSettings: async () => void (device.systemSettingsOpenCount += 1),
    },
    haptics: { signalSuccess: () => undefined },
    host: {
      version,
      getLanguageCodes: () => device.languageCodes,
      hideSplashScreen: () => undefined,
      setNativeTheme: () => undefined,
    },
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
  };

  return { services, device };
}
