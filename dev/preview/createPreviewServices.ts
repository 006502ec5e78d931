import { toLocalNoon } from '@/domain';
import type { KeyValueStorage, Services } from '@/services';

import { createFakeServices } from '../fakes/createFakeServices';
import { failWrite } from '../fakes/fakeStorage';
import { downloadFile, pickBrowserFile, readAssetBase64 } from './browserFiles';
import { readPreviewSettings } from './previewSettings';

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

/** Returns the fakes, with storage that survives a reload and files that use the browser's. */
export function createPreviewServices(): Services {
  const { today, isOffline, isPermissionDenied, areWritesFailing } = readPreviewSettings();
  const { services, device } = createFakeServices();
  device.setOnline(!isOffline);
  device.files.areWritesFailing = areWritesFailing;
  device.notifications.permission = isPermissionDenied ? 'denied' : 'granted';
  device.languageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') device.pressBackButton();
  });

  const openTab = async (url: string) => void window.open(url, '_blank', 'noopener');
  return {
    ...services,
    storage: createBrowserStorage(areWritesFailing),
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
