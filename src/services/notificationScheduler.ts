export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Repeats in local time. `month` is 1-based. */
export type RepeatingTrigger =
  | { repeats: 'yearly'; month: number; day: number; hour: number }
  | { repeats: 'monthly'; day: number; hour: number };

export interface NotificationRequest {
  id: string;
  profileId: string;
  title: string;
  body: string;
  trigger: RepeatingTrigger;
}

export interface NotificationScheduler {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `schedule`. */
  prepareChannel(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same `id`. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (profileId: string) => void): () => void;
}
