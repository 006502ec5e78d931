import {
  getFyOfDate,
  groupPassbookEntries,
  listPassbookYears,
  type AccountSummary,
  type Fy,
  type IsoDate,
  type PassbookEntry,
  type PassbookYear,
  type Rupees,
} from '@/domain';

export type ProfileView = 'entries' | 'years' | 'plans';

/** `type` also selects the pool from which the list recycles a row. */
export type ProfileListItem = { key: string } & (
  | { type: 'fyHeader'; fy: Fy; depositTotal: Rupees }
  | { type: 'entry'; entry: PassbookEntry; isFirst: boolean; isLast: boolean }
  | { type: 'year'; year: PassbookYear }
  | { type: 'noEntries' | 'plans' }
);

function getEntryKey(entry: PassbookEntry): string {
  return `${entry.kind}/${entry.kind === 'adjustment' ? getFyOfDate(entry.date) : entry.record.id}`;
}

function listEntryItems(account: AccountSummary): ProfileListItem[] {
  const groups = groupPassbookEntries(account);
  if (groups.length === 0) return [{ type: 'noEntries', key: 'noEntries' }];
  return groups.flatMap(({ fy, depositTotal, entries }): ProfileListItem[] => [
    { type: 'fyHeader', key: `fyHeader/${fy}`, fy, depositTotal },
    ...entries.map((entry, index) => ({
      type: 'entry' as const,
      key: getEntryKey(entry),
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}

export function listProfileItems(
  account: AccountSummary,
  view: ProfileView,
  today: IsoDate,
): ProfileListItem[] {
  switch (view) {
    case 'entries':
      return listEntryItems(account);
    case 'years':
      return listPassbookYears(account, today)
        .reverse()
        .map((year) => ({ type: 'year', key: `year/${year.fy}`, year }));
    case 'plans':
      return [{ type: 'plans', key: 'plans' }];
  }
}
