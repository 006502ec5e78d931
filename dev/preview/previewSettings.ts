import type { IsoDate } from '@/domain';

export const PREVIEW_SETTINGS_KEY = 'preview-settings';

export interface PreviewSettings {
  /** Empty for the real date. */
  today: IsoDate;
  textScale: number;
  isOffline: boolean;
  isPermissionDenied: boolean;
  areWritesFailing: boolean;
  areControlsHidden: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  today: '',
  textScale: 1,
  isOffline: false,
  isPermissionDenied: false,
  areWritesFailing: false,
  areControlsHidden: false,
};

export function readPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}') };
}

/** Stores `changes`, then restarts the app with them. */
export function applyPreviewSettings(changes: Partial<PreviewSettings>): void {
  const settings = { ...readPreviewSettings(), ...changes };
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(settings));
  location.reload();
}
