import type { Account, ConfirmedBalance, Fy, Rupees } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { putRecords, removeRecords, type DataUpdate } from '@/stores';

/** Stores `record` in place of any confirmed balance of the same profile and FY. */
function replaceConfirmation(record: ConfirmedBalance): DataUpdate {
  return (data) => {
    const otherRecords = data.confirmedBalances.filter(
      ({ profileId, fy }) => profileId !== record.profileId || fy !== record.fy,
    );
    return putRecords('confirmedBalances', [record])({ ...data, confirmedBalances: otherRecords });
  };
}

/** Returns the operations on an account's confirmed balances. Each offers Undo. */
export function useConfirmations({ profile, confirmedBalances }: Account) {
  const t = useTranslator();
  const { idGenerator } = useServices();
  const commit = useCommit();

  function saveConfirmation(fy: Fy, amount: Rupees, successMessage: string) {
    const previousRecord = confirmedBalances.find((confirmation) => confirmation.fy === fy);
    const id = previousRecord?.id ?? idGenerator.createId();
    return commit(replaceConfirmation({ id, profileId: profile.id, fy, amount }), {
      successMessage,
      undo: previousRecord
        ? replaceConfirmation(previousRecord)
        : removeRecords('confirmedBalances', [id]),
    });
  }

  function removeConfirmation(record: ConfirmedBalance) {
    return commit(removeRecords('confirmedBalances', [record.id]), {
      successMessage: t('reconciliation.toast.removed', { fy: record.fy }),
      undo: replaceConfirmation(record),
    });
  }

  return { saveConfirmation, removeConfirmation };
}
