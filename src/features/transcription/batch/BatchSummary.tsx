import { SectionHeader } from '@/components/ui';
import { formatRupees, type AccountSummary, type BatchLine, type IsoDate } from '@/domain';
import { ConfirmedBalanceNotice } from '@/features/entries';
import { useTranslator } from '@/i18n';

interface BatchSummaryProps {
  account: AccountSummary;
  lines: readonly BatchLine[];
}

function findEarliestDate(lines: readonly BatchLine[]): IsoDate | undefined {
  return lines.flatMap(({ date }) => date ?? []).sort()[0];
}

/** The heading of a batch's rows, under a notice when a confirmed balance overrides any of them. */
export function BatchSummary({ account, lines }: BatchSummaryProps) {
  const t = useTranslator();
  const earliestDate = findEarliestDate(lines);
  const total = lines.reduce((sum, { amount }) => sum + (amount ?? 0), 0);
  return (
    <>
      {earliestDate && <ConfirmedBalanceNotice account={account} date={earliestDate} />}
      <SectionHeader
        title={t('transcription.depositCount', { count: lines.length })}
        value={total > 0 ? formatRupees(total) : undefined}
      />
    </>
  );
}
