import type { AppData, ListName, Settings } from '@/domain';

import type { DataUpdate } from './dataStore';

type RecordOf<Name extends ListName> = AppData[Name][number];

/** Replaces the records that have the same `id` in place, and appends the others. */
export function putRecords<Name extends ListName>(
  listName: Name,
  records: readonly RecordOf<Name>[],
): DataUpdate {
  return (data) => {
    const pendingRecords = new Map<string, object>(records.map((record) => [record.id, record]));
    const updatedRecords = data[listName].map((storedRecord) => {
      const replacement = pendingRecords.get(storedRecord.id);
      if (replacement) pendingRecords.delete(storedRecord.id);
      return replacement ?? storedRecord;
    });
    return { ...data, [listName]: updatedRecords.concat([...pendingRecords.values()]) };
  };
}

export function removeRecords(listName: ListName, ids: readonly string[]): DataUpdate {
  return (data) => {
    const removedIds = new Set(ids);
    return { ...data, [listName]: data[listName].filter(({ id }) => !removedIds.has(id)) };
  };
}

export function changeSettings(changes: Partial<Settings>): DataUpdate {
  return (data) => ({ ...data, settings: { ...data.settings, ...changes } });
}

/** Removes a profile with every record that refers to it. */
export function removeProfile(profileId: string): DataUpdate {
  const isOfOtherProfile = (record: { profileId?: string }) => record.profileId !== profileId;
  return (data) => ({
    profiles: data.profiles.filter(({ id }) => id !== profileId),
    deposits: data.deposits.filter(isOfOtherProfile),
    withdrawals: data.withdrawals.filter(isOfOtherProfile),
    confirmedBalances: data.confirmedBalances.filter(isOfOtherProfile),
    plans: data.plans.filter(isOfOtherProfile),
    reminders: data.reminders.filter(isOfOtherProfile),
    rateEntries: data.rateEntries,
    settings: data.settings,
  });
}
