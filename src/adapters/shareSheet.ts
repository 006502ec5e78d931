import { shareAsync } from 'expo-sharing';

import type { SharedFileType, ShareSheet } from '@/services';

// Android selects the receiving apps by MIME type. iOS reads the file extension.
const MIME_TYPES: Record<SharedFileType, string> = {
  json: 'application/json',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const shareSheet: ShareSheet = {
  shareFile: (uri, { fileType, title }) =>
    shareAsync(uri, { mimeType: MIME_TYPES[fileType], dialogTitle: title }),
};
