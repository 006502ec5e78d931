import type { IsoDate } from '@/domain';

export const PREVIEW_SETTINGS_KEY = 'preview-settings';

/** `missing` is an Android build without a map key; `crashing` throws while it renders. */
export const MAP_STATES = ['working', 'slow', 'missing', 'crashing'] as const;

export type MapState = (typeof MAP_STATES)[number];

export interface PreviewSettings {
  /** Empty for the real date. */
  today: IsoDate;
  textScale: number;
  isOffline: boolean;
  /** Set once the app has asked for notifications. `isPermissionDenied` overrides it. */
  isPermissionGranted: boolean;
  isPermissionDenied: boolean;
  isSchedulingFailing: boolean;
  mapState: MapState;
  areWritesFailing: boolean;
  areControlsHidden: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  today: '',
  textScale: 1,
  isOffline: false,
  isPermissionGranted: false,
  isPermissionDenied: false,
  isSchedulingFailing: false,
  mapState: 'working',
  areWritesFailing: false,
  areControlsHidden: false,
};

export function readPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}') };
}

export function storePreviewSettings(changes: Partial<PreviewSettings>): void {
  const settings = { ...readPreviewSettings(), ...changes };
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(settings));
}

/** Stores `changes`, then restarts the app with them. */
export function applyPreviewSettings(changes: Partial<PreviewSettings>): void {
  storePreviewSettings(changes);
  location.reload();
}
