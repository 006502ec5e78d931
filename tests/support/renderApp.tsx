import { act, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { toast } from 'sonner-native';

import { toLocalNoon, type AppData } from '@/domain';
import { ServicesContext, type Services } from '@/services';
import { createRepository } from '@/stores/repository';

import { buildAppData } from '../../dev/demoFamily';
import { createFakeServices, type FakeDevice } from '../../dev/fakes/createFakeServices';
import {
  buildStorageItems,
  createFakeStorage,
  type StorageItems,
} from '../../dev/fakes/fakeStorage';

interface RenderOptions {
  url?: string;
  /** Defaults to no records with the disclaimer accepted. */
  data?: AppData;
  /** Replaces `data`; `{}` is a fresh install. */
  storageItems?: StorageItems;
  today?: string;
  fontScale?: number;
  /** Runs before the app starts. */
  prepareDevice?: (device: FakeDevice) => void;
  serviceOverrides?: Partial<Services>;
}

/** Lets pending promises, effects and zero-delay timers finish. */
export async function flushUpdates(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the app on its real routes with fake services, and waits until its data has loaded. */
export async function renderApp(options: RenderOptions = {}) {
  const { url = '/', data = buildAppData(), today, fontScale = 1 } = options;
  const fakes = createFakeServices(options.storageItems ?? (await buildStorageItems(data)));
  const { device } = fakes;
  const services = { ...fakes.services, ...options.serviceOverrides };
  if (today) device.now = toLocalNoon(today);
  options.prepareDevice?.(device);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  toast.dismiss();

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();

  /** Returns what a restart would load. */
  function readStoredData() {
    return createRepository(createFakeStorage(Object.fromEntries(device.storage.items))).load();
  }

  return { device, readStoredData };
}
