import type { ArrearsCandidate, Deposit, Fy } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import type { DataUpdate } from '@/stores';

/** Changes only `revivedFys`, so that Undo keeps any edit or deletion made since. */
function setRevivedFys(depositId: string, fys: Fy[] | undefined): DataUpdate {
  return (data) => ({
    ...data,
    deposits: data.deposits.map((deposit) => {
      if (deposit.id !== depositId) return deposit;
      const { revivedFys, ...unmarkedDeposit } = deposit;
      return fys ? { ...unmarkedDeposit, revivedFys: fys } : unmarkedDeposit;
    }),
  });
}

/** Returns the operations that mark a recorded deposit as arrears and unmark it. Each offers Undo. */
export function useArrearsMarks() {
  const t = useTranslator();
  const commit = useCommit();

  function markArrears({ deposit, fys }: ArrearsCandidate): Promise<boolean> {
    return commit(setRevivedFys(deposit.id, fys), {
      successMessage: t('revival.toast.marked'),
      undo: setRevivedFys(deposit.id, undefined),
    });
  }

  function unmarkArrears({ id, revivedFys }: Deposit): Promise<boolean> {
    return commit(setRevivedFys(id, undefined), {
      successMessage: t('revival.toast.unmarked'),
      undo: setRevivedFys(id, revivedFys),
    });
  }

  return { markArrears, unmarkArrears };
}
