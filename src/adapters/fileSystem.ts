import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileSystem } from '@/services';

import { deleteCacheFiles, moveToCache, prepareCacheFile } from './fileCache';

const PICKED_COPY_FILE_NAME = 'picked-file';

export const fileSystem: FileSystem = {
  async writeCacheFile(fileName, content) {
    const file = prepareCacheFile(fileName);
    file.write(content);
    return file.uri;
  },

  async clearCache() {
    deleteCacheFiles();
  },

  async pickFile() {
    // Messaging and storage apps label JSON inconsistently, so a type filter would hide backups.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!file) return null;

    const { size } = file;
    // iOS returns a temporary copy, which `clearCache` must be able to delete. Android returns
    // the user's own document, which must not be moved.
    if (Platform.OS === 'ios') await moveToCache(file, PICKED_COPY_FILE_NAME);
    return { sizeBytes: size, readText: () => file.text() };
  },

  async readAssetBase64(assetModule) {
    // In a release build this copies the asset out of the app package, without a network request.
    const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) throw new Error(`Asset "${name}" has no localUri.`);
    return new File(localUri).base64();
  },
};
