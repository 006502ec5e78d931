import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/forms';
import {
  getFyOfDate,
  listCheckedEntries,
  type AccountSummary,
  type DatedAmount,
  type Deposit,
  type LineCheck,
  type PaymentMethod,
} from '@/domain';
import { useCommit } from '@/features/persistence';
import { useServices } from '@/services';
import { putRecords, removeRecords } from '@/stores';

import { returnToOverview } from '../returnToOverview';
import type { ScrollRequest } from './BatchList';
import { DuplicatesSheet } from './DuplicatesSheet';

/** Holds what both batch screens share: the payment method, scrolling, saving and leaving. */
export function useBatch(account: AccountSummary, isDirty: boolean) {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const commit = useCommit();
  const { discardDialog, leaveForm } = useDiscardGuard(isDirty);
  const { profile } = account;
  // Deposit ids derive from one prefix, so that a repeated save replaces the same records.
  const [idPrefix] = useState(() => `${idGenerator.createId()}_`);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest | null>(null);
  const [unconfirmedChecks, setUnconfirmedChecks] = useState<readonly LineCheck[] | null>(null);
  const [wasRejected, setWasRejected] = useState(false);

  // Without this filter, a saved batch would flag itself as duplicates while its screen closes.
  const baseAccount = useMemo(
    () => ({ ...account, deposits: account.deposits.filter(({ id }) => !id.startsWith(idPrefix)) }),
    [account, idPrefix],
  );

  async function saveEntries(entries: readonly DatedAmount[]): Promise<void> {
    setUnconfirmedChecks(null);
    const createdAt = clock.getNow().toISOString();
    const deposits = entries.map(({ date, amount }, index): Deposit => {
      const id = `${idPrefix}${index}`;
      return { id, profileId: profile.id, amount, date, method, fy: getFyOfDate(date), createdAt };
    });
    const ids = deposits.map(({ id }) => id);
    const isStored = await commit(putRecords('deposits', deposits), {
      successMessage: t('transcription.batch.saved', { count: deposits.length }),
      undo: removeRecords('deposits', ids),
    });
    if (isStored) leaveForm(() => returnToOverview(profile.id));
  }

  /** `rowChecks` has one item for each row of the list: `undefined` for an excluded row. */
  async function submitBatch(rowChecks: readonly (LineCheck | undefined)[]): Promise<void> {
    const checks = rowChecks.filter((check) => check !== undefined);
    if (checks.length === 0) return;
    const invalidIndex = rowChecks.findIndex((check) => check?.status === 'invalid');
    const duplicateIndex = rowChecks.findIndex((check) => check?.status === 'duplicate');
    setWasRejected(invalidIndex >= 0);

    if (invalidIndex >= 0) {
      setScrollRequest({ index: invalidIndex });
    } else if (duplicateIndex >= 0) {
      setScrollRequest({ index: duplicateIndex });
      setUnconfirmedChecks(checks);
    } else {
      await saveEntries(listCheckedEntries(checks));
    }
  }

  /** Returns why `checks` cannot be saved, once a save has been rejected. */
  function describeRejection(checks: readonly LineCheck[]): string | undefined {
    if (!wasRejected) return undefined;
    const count = checks.filter(({ status }) => status === 'invalid').length;
    return count > 0 ? t('transcription.batch.invalidLines', { count }) : undefined;
  }

  const overlays = (
    <>
      {discardDialog}
      {unconfirmedChecks && (
        <DuplicatesSheet
          checks={unconfirmedChecks}
          onSave={saveEntries}
          onClose={() => setUnconfirmedChecks(null)}
        />
      )}
    </>
  );

  return {
    baseAccount,
    method,
    setMethod,
    scrollRequest,
    setScrollRequest,
    submitBatch,
    describeRejection,
    overlays,
  };
}
