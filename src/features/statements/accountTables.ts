import type { TFunction } from 'i18next';

import type { AccountRow, AccountSummary, StatementEntry } from '@/domain';
import type { DocumentColumn, DocumentTable } from '@/features/documents';

/** Stands for an amount that is unknown or not yet credited, which is not the same as ₹0. */
const NO_AMOUNT = '—';

type AmountKey = Exclude<keyof AccountRow, 'fy' | 'months'>;

export function omitEmptyColumns(columns: readonly DocumentColumn[]): DocumentColumn[] {
  return columns.filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function describeEntry(t: TFunction, { kind, revivedFys = [] }: StatementEntry): string {
  return t(`statements.entryKind.${kind}`, { fys: revivedFys.join(', ') });
}

/** Returns the year-by-year table. Its withdrawal and adjustment columns appear only when used. */
export function buildYearTable(t: TFunction, account: AccountSummary): DocumentTable {
  const { standings } = account;
  const { rows } = account.ledger;

  /** Tells whether the ledger's 0 stands for a figure that is unknown or not yet credited. */
  function isZeroUnknown(key: AmountKey, rowIndex: number): boolean {
    if (key === 'deposit') return standings[rowIndex]?.status === 'notRecorded';
    if (key === 'interest' && rowIndex === rows.length - 1 && !account.hasEnded) return true;
    // Without an earlier year's deposits, the balances and their interest are unknown too.
    return standings.slice(0, rowIndex + 1).some(({ status }) => status === 'notRecorded');
  }

  function buildAmountColumn(
    key: AmountKey,
    options: Partial<DocumentColumn> = {},
  ): DocumentColumn {
    const cells = rows.map((row, rowIndex) =>
      row[key] === 0 && isZeroUnknown(key, rowIndex) ? NO_AMOUNT : row[key],
    );
    return { title: t(`statements.columns.${key}`), type: 'amount', cells, ...options };
  }

  function buildOptionalColumn(key: AmountKey): DocumentColumn[] {
    const cells = rows.map((row) => row[key] || '');
    return omitEmptyColumns([buildAmountColumn(key, { cells, total: 'sum' })]);
  }

  return {
    title: t('statements.account.yearByYear'),
    columns: [
      { title: t('statements.columns.fy'), type: 'text', cells: rows.map((row) => row.fy) },
      {
        title: t('statements.columns.status'),
        type: 'text',
        cells: standings.map(({ status }) =>
          status === 'exempt' ? '' : t(`statements.status.${status}`),
        ),
      },
      buildAmountColumn('opening'),
      buildAmountColumn('deposit', { total: 'sum' }),
      ...buildOptionalColumn('withdrawal'),
      buildAmountColumn('interest', { total: 'sum', emphasis: 'interest' }),
      ...buildOptionalColumn('adjustment'),
      buildAmountColumn('closing', { total: 'last', emphasis: 'balance' }),
    ],
  };
}

/** Returns the columns that say what each of `entries` is: its date, kind and mode of payment. */
export function buildEntryColumns(
  t: TFunction,
  entries: readonly StatementEntry[],
): DocumentColumn[] {
  return [
    { title: t('statements.columns.date'), type: 'date', cells: entries.map(({ date }) => date) },
    {
      title: t('statements.columns.entry'),
      type: 'prose',
      cells: entries.map((entry) => describeEntry(t, entry)),
    },
    {
      title: t('statements.columns.method'),
      type: 'text',
      cells: entries.map(({ method }) => (method ? t(`common.method.${method}`) : '')),
    },
  ];
}

export function buildEntryTable(t: TFunction, entries: readonly StatementEntry[]): DocumentTable {
  const optionalColumns: DocumentColumn[] = [
    {
      title: t('statements.columns.deposit'),
      type: 'amount',
      cells: entries.map(({ kind, amount }) => (kind === 'withdrawal' ? '' : amount)),
      total: 'sum',
    },
    {
      title: t('statements.columns.withdrawal'),
      type: 'amount',
      cells: entries.map(({ kind, amount }) => (kind === 'withdrawal' ? amount : '')),
      total: 'sum',
    },
    {
      title: t('statements.columns.note'),
      type: 'prose',
      cells: entries.map(({ note }) => note ?? ''),
    },
  ];
  return {
    title: t('statements.account.entries'),
    columns: [...buildEntryColumns(t, entries), ...omitEmptyColumns(optionalColumns)],
  };
}
