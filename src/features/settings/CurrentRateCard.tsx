import { View } from 'react-native';

import { AppText, HeroCard, Notice } from '@/components/ui';
import { OFFICIAL_RATES } from '@/data/rates';
import { getQuarterStart, getRateOn, isRateAssumed } from '@/domain';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { useCollection, useRates, useToday } from '@/stores';

import { getQuarterEnd } from './quarters';
import { RateChart } from './RateChart';
import { useConfirmedThroughText } from './useConfirmedThroughText';
import { usePeriodFormatter } from './usePeriodFormatter';
import { useRateActions } from './useRateActions';

/** This quarter's rate. While it is assumed, one tap confirms it. */
export function CurrentRateCard() {
  const t = useTranslator();
  const { idGenerator } = useServices();
  const { formatQuarter } = usePeriodFormatter();
  const confirmedThroughText = useConfirmedThroughText();
  const { saveRate } = useRateActions();
  const quarter = getQuarterStart(useToday());
  const rate = getRateOn(useRates(), quarter);
  const isAssumed = isRateAssumed(OFFICIAL_RATES, useCollection('rateEntries'), quarter);

  function confirmRate(): Promise<boolean> {
    return saveRate({ id: idGenerator.createId(), effectiveFrom: quarter, ratePercent: rate });
  }

  return (
    <>
      <HeroCard>
        <View accessible>
          <AppText variant="caption" color="onHeroSecondary">
            {t('settings.rates.thisQuarter', { quarter: formatQuarter(quarter) })}
          </AppText>
          <AppText variant="amountHero" color="onHero">
            {`${rate}%`}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {confirmedThroughText}
          </AppText>
        </View>
        <RateChart lastDate={getQuarterEnd(quarter)} />
      </HeroCard>
      {isAssumed && (
        <Notice
          icon="clock-outline"
          title={t('settings.rates.assumed.title', { rate })}
          message={t('settings.rates.assumed.message')}
          action={{ label: t('settings.rates.assumed.confirm'), onPress: confirmRate }}
        />
      )}
    </>
  );
}
