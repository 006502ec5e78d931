import type { TFunction } from 'i18next';

import type { DateFormatter } from '@/i18n';
import type { DataProblem } from '@/stores';

export function describeDataProblem(
  t: TFunction,
  { formatDate }: DateFormatter,
  problem: DataProblem,
): string {
  switch (problem.kind) {
    case 'entryOutsidePeriod':
      return t('dataErrors.entryOutsidePeriod', {
        name: problem.profile.name,
        date: formatDate(problem.date),
      });
    case 'balanceOutsidePeriod':
    case 'aboveFyMaximum':
    case 'overdrawn':
      return t(`dataErrors.${problem.kind}`, { name: problem.profile.name, fy: problem.fy });
    default:
      return t(`dataErrors.${problem.kind}`);
  }
}
