import { Directory, File, Paths } from 'expo-file-system';

const DOCUMENTS_DIRECTORY_NAME = 'documents';
// expo-print writes here, and leaves its file behind when printing is interrupted.
const PRINT_DIRECTORY_NAME = 'Print';

// Path separators, and the characters that expo-file-system leaves unescaped in a URI although
// `java.net.URI` rejects them.
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\[\]|^]/g;

/** Returns a handle to `fileName` in the app's cache directory, creating that directory. */
export function prepareCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DOCUMENTS_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
}

/** Moves `file` to `fileName` in the app's cache directory, and updates `file.uri`. */
export function moveToCache(file: File, fileName: string): Promise<void> {
  return file.move(prepareCacheFile(fileName), { overwrite: true });
}

export function deleteCacheFiles(): void {
  for (const directoryName of [DOCUMENTS_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
