import type { FileSystem, PdfPrinter, PickedFile, SharedFileType, ShareSheet } from '@/services';

export interface SharedFile {
  fileName: string;
  fileType: SharedFileType;
  /** For a PDF, the HTML that was printed. */
  content: string | Uint8Array;
}

const URI_PREFIX = 'file:///cache/';

export function buildPickedFile(text: string): PickedFile {
  return { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

/** The file system, printer and share sheet over one in-memory cache. */
export function createFakeFiles() {
  const files = {
    cache: new Map<string, SharedFile['content']>(),
    shared: [] as SharedFile[],
    /** What the picker returns; `null` stands for a cancelled picker. */
    pickedFile: null as PickedFile | null,
    areWritesFailing: false,
  };

  async function writeCacheFile(fileName: string, content: SharedFile['content']) {
    if (files.areWritesFailing) throw new Error(`Simulated write failure for ${fileName}.`);
    files.cache.set(fileName, content);
    return URI_PREFIX + fileName;
  }

  const fileSystem: FileSystem = {
    writeCacheFile,
    clearCache: async () => files.cache.clear(),
    pickFile: async () => files.pickedFile,
    readAssetBase64: async () => '',
  };
  const pdfPrinter: PdfPrinter = { printToFile: writeCacheFile };
  const shareSheet: ShareSheet = {
    async shareFile(uri, { fileType }) {
      const fileName = uri.slice(URI_PREFIX.length);
      const content = files.cache.get(fileName);
      if (content === undefined) throw new Error(`No cached file has the URI ${uri}.`);
      files.shared.push({ fileName, fileType, content });
    },
  };
  return { files, fileSystem, pdfPrinter, shareSheet };
}
