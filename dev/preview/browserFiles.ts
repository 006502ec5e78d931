import { Asset } from 'expo-asset';

import type { PickedFile } from '@/services';

import type { SharedFile } from '../fakes/fakeFiles';

/** Stands in for the share sheet. A PDF is downloaded as the HTML that a phone would print. */
export function downloadFile({ fileName, fileType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart]));
  link.download = fileType === 'pdf' ? `${fileName}.html` : fileName;
  link.click();
}

export function pickBrowserFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

export async function readAssetBase64(assetModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
