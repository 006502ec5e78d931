import { ListGroup, ListRow } from '@/components/ui';
import { OFFICIAL_RATES } from '@/data/rates';
import { useTranslator } from '@/i18n';

import { listRatePeriods } from './ratePeriods';
import { usePeriodFormatter } from './usePeriodFormatter';

const { rates, confirmedThrough } = OFFICIAL_RATES;
const OFFICIAL_PERIODS = listRatePeriods(rates, confirmedThrough).reverse();

export function OfficialRateList() {
  const t = useTranslator();
  const { formatPeriod } = usePeriodFormatter();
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
