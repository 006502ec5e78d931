import type { CSSProperties } from 'react';

import { KEY_PREFIX, POINTER_KEY } from '@/stores/storageFormat';

import { DEMO_FAMILY, DEMO_TODAY } from '../demoFamily';
import { buildStorageItems, type StorageItems } from '../fakes/fakeStorage';
import {
  applyPreviewSettings,
  MAP_STATES,
  readPreviewSettings,
  type MapState,
} from './previewSettings';

const SWITCHES = [
  { key: 'isOffline', label: 'Offline' },
  { key: 'isPermissionDenied', label: 'Notifications denied' },
  { key: 'isSchedulingFailing', label: 'Scheduling fails' },
  { key: 'areWritesFailing', label: 'Writes fail' },
] as const;

function restartWithItems(items: StorageItems, today = ''): void {
  const appKeys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
  appKeys.forEach((key) => localStorage.removeItem(key));
  Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
  applyPreviewSettings({ today, isPermissionGranted: false });
}

async function loadDemoFamily(): Promise<void> {
  restartWithItems(await buildStorageItems(DEMO_FAMILY), DEMO_TODAY);
}

/** A panel above the app that puts the fake device into each state. */
export function PreviewControls() {
  const settings = readPreviewSettings();
  return (
    <details style={PANEL_STYLE}>
      <summary style={{ cursor: 'pointer', textAlign: 'center' }}>Preview</summary>
      <div style={{ display: 'grid', gap: 8, padding: 8, fontSize: 13 }}>
        <button onClick={loadDemoFamily}>Load the demo family</button>
        <button onClick={() => restartWithItems({})}>Fresh install</button>
        <button onClick={() => restartWithItems({ [POINTER_KEY]: '{"sche' })}>Corrupt data</button>
        <label>
          Today{' '}
          <input
            type="date"
            defaultValue={settings.today}
            onBlur={(event) => applyPreviewSettings({ today: event.target.value })}
          />
        </label>
        <label>
          Map{' '}
          <select
            value={settings.mapState}
            onChange={(event) => applyPreviewSettings({ mapState: event.target.value as MapState })}
          >
            {MAP_STATES.map((state) => (
              <option key={state}>{state}</option>
            ))}
          </select>
        </label>
        {SWITCHES.map(({ key, label }) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={settings[key]}
              onChange={(event) => applyPreviewSettings({ [key]: event.target.checked })}
            />
            {label}
          </label>
        ))}
        <label>
          <input
            type="checkbox"
            checked={settings.textScale > 1}
            onChange={(event) => applyPreviewSettings({ textScale: event.target.checked ? 2 : 1 })}
          />
          Text at 200%
        </label>
      </div>
    </details>
  );
}

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: '50%',
  transform: 'translateX(-50%)',
  padding: '1px 8px',
  borderRadius: '0 0 8px 8px',
  background: '#2A2D3B',
  color: '#FFFFFF',
  font: '11px sans-serif',
  whiteSpace: 'nowrap',
};
