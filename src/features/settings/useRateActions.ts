import type { RateEntry } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { putRecords, removeRecords } from '@/stores';

import { usePeriodFormatter } from './usePeriodFormatter';

/** Each action offers Undo, and resolves to whether it was stored. */
export function useRateActions() {
  const t = useTranslator();
  const commit = useCommit();
  const { formatQuarter } = usePeriodFormatter();

  function saveRate(entry: RateEntry, replacedEntry?: RateEntry): Promise<boolean> {
    const quarter = formatQuarter(entry.effectiveFrom);
    return commit(putRecords('rateEntries', [entry]), {
      successMessage: t('settings.rates.saved', { rate: entry.ratePercent, quarter }),
      undo: replacedEntry
        ? putRecords('rateEntries', [replacedEntry])
        : removeRecords('rateEntries', [entry.id]),
    });
  }

  function deleteRate(entry: RateEntry): Promise<boolean> {
    return commit(removeRecords('rateEntries', [entry.id]), {
      successMessage: t('settings.rates.deleted', { quarter: formatQuarter(entry.effectiveFrom) }),
      undo: putRecords('rateEntries', [entry]),
    });
  }

  return { saveRate, deleteRate };
}
