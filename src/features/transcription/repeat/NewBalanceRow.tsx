import { AppText, SplitRow } from '@/components/ui';
import {
  computeAccountLedger,
  listCheckedEntries,
  type AccountSummary,
  type LineCheck,
} from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

interface NewBalanceRowProps {
  account: AccountSummary;
  checks: readonly LineCheck[];
}

/** The balance that saving would give. It renders nothing while the batch cannot be saved. */
export function NewBalanceRow({ account, checks }: NewBalanceRowProps) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const entries = listCheckedEntries(checks);
  if (entries.length === 0 || entries.length < checks.length) return null;

  const deposits = [...account.deposits, ...entries];
  const { balance } = computeAccountLedger({ ...account.ledgerInput, deposits });
  return (
    <SplitRow accessible>
      <AppText variant="bodySmall" color="textSecondary">
        {t('transcription.repeat.newBalance')}
      </AppText>
      <AppText variant="amount">{formatAmount(balance)}</AppText>
    </SplitRow>
  );
}
