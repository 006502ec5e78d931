import {
  computePlanLedger,
  DEPOSIT_YEAR_COUNT,
  sumPlanLedger,
  type LedgerRow,
  type PlanInput,
} from '@/domain';
import type { DocumentColumn, DocumentLocale, ExportDocument } from '@/features/documents';

export function buildLedgerDocument(plan: PlanInput, { t }: DocumentLocale): ExportDocument {
  const rows = computePlanLedger(plan);
  const totals = sumPlanLedger(rows);

  function buildColumn(
    key: keyof LedgerRow,
    options: Partial<DocumentColumn> = {},
  ): DocumentColumn {
    const cells = rows.map((row) => row[key]);
    return { title: t(`ledger.columns.${key}`), type: 'amount', cells, ...options };
  }

  const depositColumn = buildColumn('deposit', { total: 'sum' });
  const interestColumn = buildColumn('interest', { total: 'sum', emphasis: 'interest' });
  const closingColumn = buildColumn('closing', { total: 'last', emphasis: 'balance' });
  const modeLabel = t(`common.mode.${plan.mode}`);

  return {
    fileNameParts: [
      t('ledger.document.fileName'),
      String(plan.amount),
      modeLabel.toLowerCase(),
      plan.startFy,
    ],
    title: t('ledger.document.title'),
    details: [
      { label: t('calculator.deposit.label'), type: 'amount', value: plan.amount },
      { label: t('common.mode.label'), type: 'text', value: modeLabel },
      { label: t('calculator.startYear.label'), type: 'text', value: plan.startFy },
      { label: t('calculator.rate.label'), type: 'percent', value: plan.rate },
    ],
    figures: [
      {
        label: t('calculator.result.invested'),
        amount: totals.invested,
        sourceColumn: depositColumn,
      },
      {
        label: t('calculator.result.interest'),
        amount: totals.interest,
        sourceColumn: interestColumn,
        emphasis: 'interest',
      },
      {
        label: t('calculator.result.maturity'),
        amount: totals.maturity,
        sourceColumn: closingColumn,
      },
    ],
    tables: [
      {
        title: t('ledger.title'),
        columns: [
          buildColumn('year', { type: 'integer' }),
          buildColumn('fy', { type: 'text' }),
          buildColumn('opening'),
          depositColumn,
          interestColumn,
          closingColumn,
        ],
        marker: { rowIndex: DEPOSIT_YEAR_COUNT, text: t('ledger.depositsEnd') },
      },
    ],
    notes: [t(`ledger.assumption.${plan.mode}`)],
  };
}
