import { StatusChip } from '@/components/ui';
import { countMissedYears, hasAccountRecords, type AccountSummary } from '@/domain';
import { useTranslator } from '@/i18n';

import { PHASE_APPEARANCES } from '../phaseAppearances';

/** Shows the one fact about `account` that matters most today. */
export function AccountStatusChip({ account }: { account: AccountSummary }) {
  const t = useTranslator();
  const { phase, standings } = account;
  if (phase !== 'depositing') {
    return <StatusChip {...PHASE_APPEARANCES[phase]} label={t(`passbook.phase.${phase}.chip`)} />;
  }
  if (!hasAccountRecords(account)) {
    return <StatusChip tone="neutral" label={t('passbook.entries.empty.title')} />;
  }
  const count = countMissedYears(account);
  if (count > 0) {
    const label = t('passbook.status.missed', { count });
    return <StatusChip tone="warning" icon="alert-outline" label={label} />;
  }
  switch (standings.at(-1)?.status) {
    case 'paid':
      return <StatusChip tone="success" icon="check" label={t('passbook.status.paid')} />;
    case 'due':
      return <StatusChip tone="warning" icon="clock-outline" label={t('passbook.status.due')} />;
    default:
      return <StatusChip tone="primary" label={t('passbook.status.lastYear')} />;
  }
}
