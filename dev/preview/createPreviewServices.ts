import { toLocalNoon } from '@/domain';
import type { KeyValueStorage, NotificationScheduler, Services } from '@/services';

import { createFakeServices, type FakeDevice } from '../fakes/createFakeServices';
import { CrashingMapView, FakeMapView, SlowMapView } from '../fakes/FakeMapView';
import { failWrite } from '../fakes/fakeStorage';
import { downloadFile, pickBrowserFile, readAssetBase64 } from './browserFiles';
import { CalendarDatePicker } from './CalendarDatePicker';
import { readPreviewSettings, storePreviewSettings, type PreviewSettings } from './previewSettings';

const MAP_VIEWS = {
  working: FakeMapView,
  slow: SlowMapView,
  missing: null,
  crashing: CrashingMapView,
};

function createBrowserStorage(areWritesFailing: boolean): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(key),
    getAllKeys: async () => Object.keys(localStorage),
    setItem: async (key, value) =>
      areWritesFailing ? failWrite(key) : localStorage.setItem(key, value),
    removeItems: async (keys) =>
      keys.forEach((key) => (areWritesFailing ? failWrite(key) : localStorage.removeItem(key))),
  };
}

/** The system's prompt is answered with Allow, and the answer survives a reload. */
function createPreviewNotifications(
  device: FakeDevice,
  settings: PreviewSettings,
): NotificationScheduler {
  const { notifications } = device;
  notifications.isSchedulingFailing = settings.isSchedulingFailing;
  if (settings.isPermissionGranted) notifications.permission = 'granted';
  if (settings.isPermissionDenied) notifications.permission = 'denied';
  return {
    ...notifications,
    async requestPermission() {
      const permission = await notifications.requestPermission();
      storePreviewSettings({ isPermissionGranted: permission === 'granted' });
      // A phone returns the app to the foreground when its prompt closes.
      device.setForeground(true);
      return permission;
    },
  };
}

/** Returns the fakes, with storage that survives a reload and files that use the browser's. */
export function createPreviewServices(): Services {
  const settings = readPreviewSettings();
  const { today, isOffline, areWritesFailing } = settings;
  const { services, device } = createFakeServices();
  device.setOnline(!isOffline);
  device.files.areWritesFailing = areWritesFailing;
  device.languageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') device.pressBackButton();
  });

  const openTab = async (url: string) => void window.open(url, '_blank', 'noopener');
  return {
    ...services,
    storage: createBrowserStorage(areWritesFailing),
    notifications: createPreviewNotifications(device, settings),
    MapView: MAP_VIEWS[settings.mapState],
    DatePicker: CalendarDatePicker,
    clock: { getNow: () => (today ? toLocalNoon(today) : new Date()) },
    idGenerator: { createId: () => crypto.getRandomValues(new Uint32Array(3)).join('-') },
    fileSystem: { ...services.fileSystem, pickFile: pickBrowserFile, readAssetBase64 },
    shareSheet: {
      async shareFile(uri, options) {
        await services.shareSheet.shareFile(uri, options);
        device.files.shared.splice(0).forEach(downloadFile);
      },
    },
    browser: { openPage: openTab },
    links: { ...services.links, openUrl: openTab },
  };
}
