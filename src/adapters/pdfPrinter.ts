import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/services';

import { moveToCache } from './fileCache';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS ignores the `@page` margin of the HTML, and Android ignores this option.
const IOS_MARGINS_POINTS = { top: 34, right: 40, bottom: 34, left: 40 };
// Android's WebView otherwise applies the system font size, which changes the page layout.
const TEXT_ZOOM_PERCENT = 100;

export const pdfPrinter: PdfPrinter = {
  async printToFile(fileName, html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: IOS_MARGINS_POINTS,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    const file = new File(uri);
    await moveToCache(file, fileName);
    return file.uri;
  },
};
