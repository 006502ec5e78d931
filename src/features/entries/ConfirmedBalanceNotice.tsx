import { Notice } from '@/components/ui';
import { listConfirmationsFromDate, type Account, type IsoDate } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { putRecords, removeRecords } from '@/stores';

interface ConfirmedBalanceNoticeProps {
  account: Account;
  /** The earliest date that the change touches. */
  date: IsoDate;
}

/** Says that a confirmed balance absorbs a change on `date`. Renders nothing when none does. */
export function ConfirmedBalanceNotice({ account, date }: ConfirmedBalanceNoticeProps) {
  const t = useTranslator();
  const commit = useCommit();
  const confirmations = listConfirmationsFromDate(account, date);
  const count = confirmations.length;
  if (count === 0) return null;

  function removeConfirmations() {
    const ids = confirmations.map(({ id }) => id);
    return commit(removeRecords('confirmedBalances', ids), {
      successMessage: t('passbook.confirmation.removed', { count }),
      undo: putRecords('confirmedBalances', confirmations),
    });
  }

  return (
    <Notice
      isAnnounced
      tone="primary"
      icon="check-decagram-outline"
      title={t('passbook.confirmation.title')}
      message={t('passbook.confirmation.message', {
        count,
        fys: confirmations.map(({ fy }) => fy).join(', '),
      })}
      action={{ label: t('passbook.confirmation.remove', { count }), onPress: removeConfirmations }}
    />
  );
}
