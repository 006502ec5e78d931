import { useState } from 'react';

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
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { putRecords, removeRecords } from '@/stores';

import { DuplicatesSheet } from './DuplicatesSheet';

interface BatchOptions {
  account: AccountSummary;
  method: PaymentMethod;
  /** Called with the first row that keeps the batch from being saved. */
  scrollToRow: (index: number) => void;
  onSaved: () => void;
}

/** Saves checked lines as deposits in one commit. Render `duplicatesSheet` in the screen. */
export function useBatch({ account, method, scrollToRow, onSaved }: BatchOptions) {
  const t = useTranslator();
  const { clock, idGenerator } = useServices();
  const commit = useCommit();
  const { profile } = account;
  // Deposit ids derive from one prefix, so that a repeated save replaces the same records.
  const [idPrefix] = useState(() => `${idGenerator.createId()}_`);
  const [unconfirmedChecks, setUnconfirmedChecks] = useState<readonly LineCheck[] | null>(null);
  const [wasRejected, setWasRejected] = useState(false);

  // Without this filter, a saved batch would flag itself as duplicates while its screen closes.
  const baseAccount = {
    ...account,
    deposits: account.deposits.filter(({ id }) => !id.startsWith(idPrefix)),
  };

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
    if (isStored) onSaved();
  }

  /** `rowChecks` has one item for each row of the list: `undefined` for an excluded row. */
  async function submitBatch(rowChecks: readonly (LineCheck | undefined)[]): Promise<void> {
    const checks = rowChecks.filter((check) => check !== undefined);
    if (checks.length === 0) return;
    const invalidIndex = rowChecks.findIndex((check) => check?.status === 'invalid');
    const duplicateIndex = rowChecks.findIndex((check) => check?.status === 'duplicate');
    setWasRejected(invalidIndex >= 0);

    if (invalidIndex >= 0) {
      scrollToRow(invalidIndex);
    } else if (duplicateIndex >= 0) {
      scrollToRow(duplicateIndex);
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

  const duplicatesSheet = unconfirmedChecks && (
    <DuplicatesSheet
      checks={unconfirmedChecks}
      onSave={saveEntries}
      onClose={() => setUnconfirmedChecks(null)}
    />
  );

  return { baseAccount, submitBatch, describeRejection, duplicatesSheet };
}
