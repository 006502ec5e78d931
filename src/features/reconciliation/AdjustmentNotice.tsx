import { Notice } from '@/components/ui';
import type { AccountSummary, ConfirmedBalance } from '@/domain';
import { useTranslator } from '@/i18n';

import { useConfirmations } from './useConfirmations';

interface AdjustmentNoticeProps {
  account: AccountSummary;
  confirmation: ConfirmedBalance;
}

export function AdjustmentNotice({ account, confirmation }: AdjustmentNoticeProps) {
  const t = useTranslator();
  const { removeConfirmation } = useConfirmations(account);
  return (
    <Notice
      tone="primary"
      icon="scale-balance"
      title={t('reconciliation.adjustment.title')}
      message={t('reconciliation.adjustment.message')}
      action={{
        label: t('reconciliation.adjustment.remove'),
        onPress: () => removeConfirmation(confirmation),
      }}
    />
  );
}
