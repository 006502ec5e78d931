import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { OFFICIAL_RATES } from '@/data/rates';
import { addDays, SCHEME_START_DATE } from '@/domain';

import { useRateLabels } from './useRateLabels';

/** Newest first. The oldest period starts with the scheme, partway through its quarter. */
const OFFICIAL_PERIODS = OFFICIAL_RATES.rates
  .map(({ effectiveFrom, ratePercent }, index) => {
    const nextDate = OFFICIAL_RATES.rates[index + 1]?.effectiveFrom;
    return {
      ratePercent,
      firstDate: index === 0 ? SCHEME_START_DATE : effectiveFrom,
      lastDate: nextDate ? addDays(nextDate, -1) : OFFICIAL_RATES.confirmedThrough,
    };
  })
  .reverse();

export function OfficialRateList() {
  const { t } = useTranslation();
  const { formatPeriod } = useRateLabels();
  return (
    <ListGroup title={t('settings.rates.officialHeading')}>
      {OFFICIAL_PERIODS.map(({ firstDate, lastDate, ratePercent }) => (
        <ListRow
          key={firstDate}
          accessible
          title={formatPeriod(firstDate, lastDate)}
          value={`${ratePercent}%`}
          valueColor="primary"
        />
      ))}
    </ListGroup>
  );
}
