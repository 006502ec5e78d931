import type { TFunction } from 'i18next';

import type { DateFormatter } from '@/i18n';
import { backup as englishStrings } from '@/i18n/en/backup';
import type { BackupProblem, RecordLocation } from '@/stores';

function hasFieldLabel(field: string): field is keyof typeof englishStrings.field {
  return Object.hasOwn(englishStrings.field, field);
}

/** An internal field without a label, such as `scheduledIds`, keeps its name in the file. */
function describeField(t: TFunction, field: string): string {
  return hasFieldLabel(field) ? t(`backup.field.${field}`) : field;
}

function describeRecord(t: TFunction, { formatDate }: DateFormatter, record: RecordLocation) {
  const label = t(`backup.record.${record.listName}`, { number: record.index + 1 });
  const detail = record.name ?? (record.date && formatDate(record.date));
  return detail ? `${label} (${detail})` : label;
}

export function describeBackupProblem(
  t: TFunction,
  dateFormatter: DateFormatter,
  problem: BackupProblem,
): string {
  switch (problem.kind) {
    case 'invalidCollection':
      return t('backup.problem.invalidCollection', {
        collection: t(`backup.collection.${problem.collectionName}`),
      });
    case 'invalidSetting':
      return t('backup.problem.invalidSetting', { field: describeField(t, problem.field) });
    case 'invalidField':
      return t('backup.problem.invalidField', {
        record: describeRecord(t, dateFormatter, problem.record),
        field: describeField(t, problem.field),
      });
    case 'invalidRecord':
    case 'duplicateRecord':
    case 'missingProfile':
      return t(`backup.problem.${problem.kind}`, {
        record: describeRecord(t, dateFormatter, problem.record),
      });
    case 'entryOutsidePeriod':
      return t('backup.problem.entryOutsidePeriod', {
        name: problem.profile.name,
        date: dateFormatter.formatDate(problem.date),
      });
    case 'balanceOutsidePeriod':
    case 'aboveFyMaximum':
    case 'overdrawn':
      return t(`backup.problem.${problem.kind}`, { name: problem.profile.name, fy: problem.fy });
    default:
      return t(`backup.problem.${problem.kind}`);
  }
}
