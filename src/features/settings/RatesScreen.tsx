import { useState } from 'react';

import { Button, Footnote, ListGroup, Screen } from '@/components/ui';
import { OFFICIAL_RATES } from '@/data/rates';
import { getQuarterStart, getRateOn, sortRates, type IsoDate } from '@/domain';
import { useTranslator } from '@/i18n';
import { useCollection, useRates, useToday } from '@/stores';

import { CurrentRateCard } from './CurrentRateCard';
import { OfficialRateList } from './OfficialRateList';
import { listAssumedQuarters } from './quarters';
import { RateEntrySheet, type RateEntryTarget } from './RateEntrySheet';
import { RateRow } from './RateRow';
import { usePeriodFormatter } from './usePeriodFormatter';

export function RatesScreen() {
  const t = useTranslator();
  const { formatQuarter } = usePeriodFormatter();
  const today = useToday();
  const rates = useRates();
  const entries = sortRates(useCollection('rateEntries')).reverse();
  const [formTarget, setFormTarget] = useState<RateEntryTarget | null>(null);

  const assumedQuarters = listAssumedQuarters(OFFICIAL_RATES, entries, today);
  const pastAssumedQuarters = assumedQuarters.filter((date) => date !== getQuarterStart(today));
  const suggestedQuarter = assumedQuarters[0] ?? getQuarterStart(today, 1);

  function describeOfficialRate(quarter: IsoDate): string | undefined {
    if (quarter > OFFICIAL_RATES.confirmedThrough) return undefined;
    return t('settings.rates.officialRate', { rate: getRateOn(OFFICIAL_RATES.rates, quarter) });
  }

  const addButton = (
    <Button
      variant="tonal"
      icon="plus"
      label={t('settings.rates.add')}
      onPress={() => setFormTarget({ quarter: suggestedQuarter })}
    />
  );
  return (
    <Screen title={t('settings.rates.title')} footer={addButton}>
      <CurrentRateCard />
      {pastAssumedQuarters.length > 0 && (
        <ListGroup title={t('settings.rates.assumedHeading')}>
          {pastAssumedQuarters.map((quarter) => (
            <RateRow
              key={quarter}
              title={formatQuarter(quarter)}
              ratePercent={getRateOn(rates, quarter)}
              valueColor="warning"
              onPress={() => setFormTarget({ quarter })}
            />
          ))}
        </ListGroup>
      )}
      {entries.length > 0 && (
        <ListGroup title={t('settings.rates.ownHeading')}>
          {entries.map((entry) => (
            <RateRow
              key={entry.id}
              title={formatQuarter(entry.effectiveFrom)}
              subtitle={describeOfficialRate(entry.effectiveFrom)}
              ratePercent={entry.ratePercent}
              onPress={() => setFormTarget({ quarter: entry.effectiveFrom, entry })}
            />
          ))}
        </ListGroup>
      )}
      <OfficialRateList />
      <Footnote>{t('settings.rates.source')}</Footnote>
      {formTarget && <RateEntrySheet {...formTarget} onClose={() => setFormTarget(null)} />}
    </Screen>
  );
}
