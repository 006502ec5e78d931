import type { Services } from '@/services';

type DeviceServices = Pick<Services, 'fileSystem' | 'notifications'>;

async function cancelNotifications({ notifications }: DeviceServices): Promise<void> {
  const ids = await notifications.getScheduledIds();
  await Promise.all(ids.map((id) => notifications.cancel(id)));
}

/** Deletes what the app keeps outside storage: exported files and pending notifications. */
export async function clearDeviceData(services: DeviceServices): Promise<void> {
  await Promise.all([services.fileSystem.clearCache(), cancelNotifications(services)]);
}
