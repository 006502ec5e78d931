import { OFFICIAL_RATES } from '@/data/rates';
import {
  getAccountEndDate,
  listAssumedRatePeriods,
  listStatementEntries,
  sumColumn,
  type AccountSummary,
  type Rate,
} from '@/domain';
import type {
  DocumentDetail,
  DocumentFigure,
  DocumentLocale,
  ExportDocument,
} from '@/features/documents';

import { buildEntryTable, buildYearTable } from './accountTables';

function listDetails(account: AccountSummary, { t }: DocumentLocale): DocumentDetail[] {
  const { profile, phase, ledgerInput } = account;
  const endDateLabel = phase === 'closed' ? 'closedOn' : 'maturityDate';
  const details: DocumentDetail[] = [
    { label: t('statements.daughter'), type: 'text', value: profile.name },
    { label: t('statements.accountSuffix'), type: 'text', value: profile.accountSuffix ?? '' },
    { label: t('statements.account.branch'), type: 'text', value: profile.branchName ?? '' },
    { label: t('statements.account.openedOn'), type: 'date', value: profile.accountOpenDate },
    {
      label: t(`statements.account.${endDateLabel}`),
      type: 'date',
      value: getAccountEndDate(profile),
    },
    { label: t('statements.statementDate'), type: 'date', value: ledgerInput.asOfDate },
  ];
  return details.filter(({ value }) => value !== '');
}

function listFigures(account: AccountSummary, { t }: DocumentLocale): DocumentFigure[] {
  const { rows, balance, accruedInterest } = account.ledger;
  const deposited = sumColumn(rows, 'deposit');
  const interest = sumColumn(rows, 'interest');
  const figures: DocumentFigure[] = [
    { label: t('statements.account.balance'), amount: balance },
    { label: t('statements.account.deposited'), amount: deposited },
    { label: t('statements.account.interestCredited'), amount: interest, emphasis: 'interest' },
  ];
  if (account.hasEnded) return figures;
  const label = t('statements.account.accruedInterest');
  return [...figures, { label, amount: accruedInterest, emphasis: 'interest' }];
}

function listNotes(account: AccountSummary, userRates: readonly Rate[], locale: DocumentLocale) {
  const { t, dateFormatter } = locale;
  const { rows, accruedInterest } = account.ledger;
  const assumedRateNotes = listAssumedRatePeriods(rows, OFFICIAL_RATES, userRates).map((period) =>
    t('statements.notes.assumedRate', {
      count: period.lastMonth - period.firstMonth + 1,
      firstMonth: dateFormatter.formatMonthYear(period.firstMonth),
      lastMonth: dateFormatter.formatMonthYear(period.lastMonth),
      rate: period.ratePercent,
    }),
  );
  return [
    accruedInterest > 0 && t('statements.notes.accruedInterest'),
    rows.some((row) => row.adjustment !== 0) && t('statements.notes.broughtForward'),
    account.standings.some(({ status }) => status === 'notRecorded') &&
      t('statements.notes.notRecorded'),
    ...assumedRateNotes,
    t('statements.notes.estimate'),
  ].filter((note) => note !== false);
}

/** `userRates` are the user's rate entries, which decide whether a quarter's rate is assumed. */
export function buildAccountStatement(
  account: AccountSummary,
  userRates: readonly Rate[],
  locale: DocumentLocale,
): ExportDocument {
  const { t } = locale;
  const entries = listStatementEntries(account);
  const entryTables = entries.length > 0 ? [buildEntryTable(t, entries)] : [];
  return {
    fileNameParts: [
      t('statements.account.fileName'),
      account.profile.name,
      account.ledgerInput.asOfDate,
    ],
    title: t('statements.account.documentTitle'),
    details: listDetails(account, locale),
    figures: listFigures(account, locale),
    tables: [buildYearTable(t, account), ...entryTables],
    notes: listNotes(account, userRates, locale),
  };
}
