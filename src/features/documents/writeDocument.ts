import type { Services } from '@/services';

import { buildFileName } from './buildFileName';
import { loadFontStyles } from './loadFontStyles';
import { renderHtml } from './renderHtml';
import { renderXlsx } from './renderXlsx';
import type { DocumentLocale, ExportDocument } from './types';

export type ExportFormat = 'xlsx' | 'pdf';

/** Writes `document` to the export cache, and returns the file's URI. */
export async function writeDocument(
  { fileSystem, pdfPrinter }: Services,
  document: ExportDocument,
  format: ExportFormat,
  locale: DocumentLocale,
): Promise<string> {
  const fileName = buildFileName([locale.t('common.appName'), ...document.fileNameParts], format);
  if (format === 'xlsx') return fileSystem.writeCacheFile(fileName, renderXlsx(document, locale));
  const html = await renderHtml(document, locale, (text) => loadFontStyles(fileSystem, text));
  return pdfPrinter.printToFile(fileName, html);
}
