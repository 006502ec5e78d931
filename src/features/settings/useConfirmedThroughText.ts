import { OFFICIAL_RATES } from '@/data/rates';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useCollection } from '@/stores';

import { getConfirmedThrough } from './quarters';

export function useConfirmedThroughText(): string {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const confirmedThrough = getConfirmedThrough(OFFICIAL_RATES, useCollection('rateEntries'));
  return t('settings.rates.confirmedThrough', { date: formatDate(confirmedThrough) });
}
