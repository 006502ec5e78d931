import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';

import { ListRow } from '@/components/ui';
import { getFyOfDate, type PassbookEntry, type RecordedEntry } from '@/domain';
import { getProfileScreenHref } from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { SwipeableRow } from './SwipeableRow';

const SUBTITLE_LINE_COUNT = 2;
const ENTRY_APPEARANCES = {
  cash: { icon: 'cash', tone: 'success' },
  cheque: { icon: 'checkbook', tone: 'warning' },
  online: { icon: 'cellphone-check', tone: 'primary' },
  arrears: { icon: 'history', tone: 'primary' },
  withdrawal: { icon: 'school-outline', tone: 'accent' },
  adjustment: { icon: 'check-decagram-outline', tone: 'neutral' },
} as const;

/** Returns the parts of a row that depend on the kind of `entry`. `amount` is signed. */
function describeEntry(t: TFunction, entry: RecordedEntry) {
  if (entry.kind === 'withdrawal') {
    const label = t('passbook.entries.withdrawal');
    return { ...ENTRY_APPEARANCES.withdrawal, label, amount: -entry.record.amount };
  }
  const { amount, method, revivedFys = [] } = entry.record;
  if (revivedFys.length > 0) {
    const label = t('passbook.entries.arrears', { fys: revivedFys.join(', ') });
    return { ...ENTRY_APPEARANCES.arrears, label, amount };
  }
  return { ...ENTRY_APPEARANCES[method], label: t(`common.method.${method}`), amount };
}

function getEditHref({ kind, record: { id, profileId } }: RecordedEntry) {
  return kind === 'deposit'
    ? getProfileScreenHref(profileId, 'deposit', { depositId: id })
    : getProfileScreenHref(profileId, 'withdrawal', { withdrawalId: id });
}

interface EntryRowProps {
  profileId: string;
  entry: PassbookEntry;
  onDelete: (entry: RecordedEntry) => Promise<void>;
}

/** Each change to an account rebuilds every `entry`, but around the same record. */
function arePropsEqual(previous: EntryRowProps, next: EntryRowProps): boolean {
  return (
    previous.profileId === next.profileId &&
    previous.onDelete === next.onDelete &&
    shallow(previous.entry, next.entry)
  );
}

export const EntryRow = memo(function EntryRow({ profileId, entry, onDelete }: EntryRowProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const title = formatDate(entry.date);

  if (entry.kind === 'adjustment') {
    const matchHref = getProfileScreenHref(profileId, 'match', { fy: getFyOfDate(entry.date) });
    return (
      <ListRow
        {...ENTRY_APPEARANCES.adjustment}
        title={title}
        subtitle={t('passbook.figures.adjustment')}
        value={formatAmount(entry.amount)}
        onPress={() => router.navigate(matchHref)}
      />
    );
  }

  const { label, amount, ...appearance } = describeEntry(t, entry);
  const { id, note } = entry.record;
  return (
    <SwipeableRow
      {...appearance}
      recordId={id}
      title={title}
      subtitle={note ? `${label} · ${note}` : label}
      subtitleLineCount={SUBTITLE_LINE_COUNT}
      value={formatAmount(amount)}
      onEdit={() => router.navigate(getEditHref(entry))}
      onDelete={() => onDelete(entry)}
    />
  );
}, arePropsEqual);
