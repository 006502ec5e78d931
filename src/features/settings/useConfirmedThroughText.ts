import { useTranslation } from 'react-i18next';

import { OFFICIAL_RATES } from '@/data/rates';
import { useDateFormatter } from '@/i18n';
import { useCollection } from '@/stores';

import { getConfirmedThrough } from './quarters';

export function useConfirmedThroughText(): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const confirmedThrough = getConfirmedThrough(OFFICIAL_RATES, useCollection('rateEntries'));
  return t('settings.rates.confirmedThrough', { date: formatDate(confirmedThrough) });
}
