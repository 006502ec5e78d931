import type { TFunction } from 'i18next';

import { formatRupees, TAX_DEDUCTION_LIMIT, type IsoDate, type TaxSummary } from '@/domain';
import type {
  DocumentColumn,
  DocumentLocale,
  DocumentTable,
  ExportDocument,
} from '@/features/documents';

import { buildEntryColumns, omitEmptyColumns } from './accountTables';

/** Returns the notes that follow the old-regime note, on screen and in the statement. */
export function listLimitNotes(t: TFunction, { accounts }: TaxSummary): string[] {
  const limitNote = t('statements.tax.limitNote', { limit: formatRupees(TAX_DEDUCTION_LIMIT) });
  const isIncomplete = accounts.some(({ total }) => total === null);
  return isIncomplete ? [limitNote, t('statements.tax.notRecordedNote')] : [limitNote];
}

/** Leaves out the users' notes, since the statement goes to an employer or a tax adviser. */
function buildDepositTable(t: TFunction, { accounts }: TaxSummary): DocumentTable {
  const entries = accounts.flatMap((account) => account.entries);
  const names = accounts.flatMap((account) => account.entries.map(() => account.profile.name));
  return {
    title: t('statements.tax.deposits'),
    columns: [
      { title: t('statements.daughter'), type: 'prose', cells: names },
      ...buildEntryColumns(t, entries),
      {
        title: t('statements.columns.deposit'),
        type: 'amount',
        cells: entries.map(({ amount }) => amount),
        total: 'sum',
      },
    ],
  };
}

/** `summary` must have at least one deposit. */
export function buildTaxStatement(
  summary: TaxSummary,
  today: IsoDate,
  { t }: DocumentLocale,
): ExportDocument {
  const { fy, section, accounts } = summary;
  const totalColumn: DocumentColumn = {
    title: t('statements.tax.deposited'),
    type: 'amount',
    cells: accounts.map(({ total }) => total ?? t('statements.status.notRecorded')),
    total: 'sum',
  };
  const daughterTable: DocumentTable = {
    title: t('statements.tax.byDaughter'),
    columns: omitEmptyColumns([
      {
        title: t('statements.daughter'),
        type: 'prose',
        cells: accounts.map(({ profile }) => profile.name),
      },
      {
        title: t('statements.accountSuffix'),
        type: 'text',
        cells: accounts.map(({ profile }) => profile.accountSuffix ?? ''),
      },
      totalColumn,
    ]),
  };
  return {
    fileNameParts: [t('statements.tax.fileName'), fy],
    title: t('statements.tax.documentTitle', { fy }),
    details: [
      { label: t('statements.columns.fy'), type: 'text', value: fy },
      {
        label: t('statements.tax.section'),
        type: 'text',
        value: t(`statements.tax.sectionName.${section}`),
      },
      { label: t('statements.statementDate'), type: 'date', value: today },
    ],
    figures: [
      { label: t('statements.tax.deductible'), amount: summary.deductible },
      {
        label: t('statements.tax.deposited'),
        amount: summary.deposited,
        sourceColumn: totalColumn,
      },
      { label: t('statements.tax.limit'), amount: TAX_DEDUCTION_LIMIT },
    ],
    tables: [daughterTable, buildDepositTable(t, summary)],
    notes: [
      t(`statements.tax.regime.${section}`),
      ...listLimitNotes(t, summary),
      t('statements.tax.notReceipt'),
    ],
  };
}
