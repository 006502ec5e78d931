import { useTranslation } from 'react-i18next';

import type { AccountSummary } from '@/domain';
import { ExportSheet } from '@/features/documents';
import { useCollection } from '@/stores';

import { buildAccountStatement } from './buildAccountStatement';

interface AccountStatementSheetProps {
  account: AccountSummary;
  onClose: () => void;
}

export function AccountStatementSheet({ account, onClose }: AccountStatementSheetProps) {
  const { t } = useTranslation();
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
