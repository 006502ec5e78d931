/**
 * Evaluates SheetJS on the first export, so that it costs nothing at startup. The mini build omits
 * the legacy formats and code pages.
 *
 * @returns {typeof import('xlsx')}
 */
export function loadXlsx() {
  return require('xlsx/dist/xlsx.mini.min.js');
}
