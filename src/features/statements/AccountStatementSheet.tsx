import type { AccountSummary } from '@/domain';
import { ExportSheet } from '@/features/documents';
import { useTranslator } from '@/i18n';
import { useCollection } from '@/stores';

import { buildAccountStatement } from './buildAccountStatement';

interface AccountStatementSheetProps {
  account: AccountSummary;
  onClose: () => void;
}

export function AccountStatementSheet({ account, onClose }: AccountStatementSheetProps) {
  const t = useTranslator();
  const rateEntries = useCollection('rateEntries');
  return (
    <ExportSheet
      title={t('statements.account.title')}
      subtitle={t('statements.account.sheetSubtitle')}
      buildDocument={(locale) => buildAccountStatement(account, rateEntries, locale)}
      onClose={onClose}
    />
  );
}
