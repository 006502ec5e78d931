import { read, utils } from 'xlsx';

import { OFFICIAL_RATES } from '@/data/rates';
import { listAccounts, mergeRates, summarizeAccount, type AppData } from '@/domain';
import { createI18n } from '@/i18n/createI18n';
import { createDateFormatter } from '@/i18n/dateFormatter';
import { resolveLanguage } from '@/i18n/languages';

import { buildAppData, DEMO_TODAY } from '../../dev/demoFamily';

export function createDocumentLocale(languageCode = 'en') {
  const language = resolveLanguage([languageCode]);
  return { t: createI18n(language).t, dateFormatter: createDateFormatter(language), languageCode };
}

export function summarizeAccounts(collections: Partial<AppData>, today = DEMO_TODAY) {
  const data = buildAppData(collections);
  const rates = mergeRates(OFFICIAL_RATES, data.rateEntries);
  return listAccounts(data).map((account) => summarizeAccount(account, rates, today));
}

export function readSheet(content: string | Uint8Array, sheetIndex = 0) {
  const workbook = read(content, { type: 'array', cellStyles: true });
  return workbook.Sheets[workbook.SheetNames[sheetIndex]];
}

export function readSheetRows(content: string | Uint8Array, sheetIndex = 0) {
  return utils.sheet_to_json<unknown[]>(readSheet(content, sheetIndex), { header: 1 });
}
