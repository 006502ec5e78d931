import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Footnote, Icon, ListGroup, ListRow, Screen, Sheet } from '@/components/ui';
import { OFFICIAL_RATES } from '@/data/rates';
import { addDays, getQuarterStart, getRateOn, sortRates, type IsoDate } from '@/domain';
import { useCollection, useRates, useToday } from '@/stores';

import { CurrentRateCard } from './CurrentRateCard';
import { listAssumedQuarters } from './quarters';
import { RateEntryForm, type RateEntryTarget } from './RateEntryForm';
import { useRateLabels } from './useRateLabels';

const EDIT_ICON = <Icon name="pencil-outline" size={20} color="textSecondary" />;

const OFFICIAL_PERIODS = OFFICIAL_RATES.rates
  .map((rate, index) => {
    const nextDate = OFFICIAL_RATES.rates[index + 1]?.effectiveFrom;
    const lastDate = nextDate ? addDays(nextDate, -1) : OFFICIAL_RATES.confirmedThrough;
    return { ...rate, lastDate };
  })
  .reverse();

export function RatesScreen() {
  const { t } = useTranslation();
  const { formatPeriod, formatQuarter } = useRateLabels();
  const today = useToday();
  const rates = useRates();
  const entries = sortRates(useCollection('rateEntries')).reverse();
  const [formTarget, setFormTarget] = useState<RateEntryTarget | null>(null);
  const closeForm = () => setFormTarget(null);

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
            <ListRow
              key={quarter}
              title={formatQuarter(quarter)}
              value={`${getRateOn(rates, quarter)}%`}
              valueColor="warning"
              trailing={EDIT_ICON}
              onPress={() => setFormTarget({ quarter })}
            />
          ))}
        </ListGroup>
      )}
      {entries.length > 0 && (
        <ListGroup title={t('settings.rates.ownHeading')}>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={formatQuarter(entry.effectiveFrom)}
              subtitle={describeOfficialRate(entry.effectiveFrom)}
              value={`${entry.ratePercent}%`}
              trailing={EDIT_ICON}
              onPress={() => setFormTarget({ quarter: entry.effectiveFrom, entry })}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup title={t('settings.rates.officialHeading')}>
        {OFFICIAL_PERIODS.map(({ effectiveFrom, lastDate, ratePercent }) => (
          <ListRow
            key={effectiveFrom}
            accessible
            title={formatPeriod(effectiveFrom, lastDate)}
            value={`${ratePercent}%`}
          />
        ))}
      </ListGroup>
      <Footnote>{t('settings.rates.source')}</Footnote>
      {formTarget && (
        <Sheet
          title={t(formTarget.entry ? 'settings.rates.edit' : 'settings.rates.add')}
          subtitle={t('settings.rates.form.subtitle')}
          onClose={closeForm}
        >
          <RateEntryForm {...formTarget} onDone={closeForm} />
        </Sheet>
      )}
    </Screen>
  );
}
