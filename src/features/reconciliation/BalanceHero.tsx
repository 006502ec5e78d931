import { StyleSheet, View } from 'react-native';

import {
  AppText,
  FittedAmount,
  HeroCard,
  Metric,
  MetricRow,
  SplitRow,
  StatusChip,
  useAnnouncement,
} from '@/components/ui';
import { useTranslator } from '@/i18n';

import { useHeroContent, type HeroSource } from './useHeroContent';

/** The computed closing balance of an FY, or its comparison with a printed balance. */
export function BalanceHero({ isConfirmed, ...source }: HeroSource & { isConfirmed: boolean }) {
  const t = useTranslator();
  const { caption, amountText, explanation, leftMetric, rightMetric } = useHeroContent(source);
  useAnnouncement(isConfirmed ? undefined : explanation);

  return (
    <HeroCard>
      <View accessible style={styles.figure}>
        <SplitRow>
          <AppText variant="bodySmall" color="onHeroSecondary">
            {caption}
          </AppText>
          {isConfirmed && (
            <StatusChip tone="success" icon="check" label={t('reconciliation.summary.confirmed')} />
          )}
        </SplitRow>
        <FittedAmount color="onHero">{amountText}</FittedAmount>
        {explanation !== undefined && (
          <AppText variant="bodySmall" color="onHero">
            {explanation}
          </AppText>
        )}
      </View>
      <MetricRow>
        <Metric surface="hero" {...leftMetric} />
        <Metric surface="hero" {...rightMetric} />
      </MetricRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ figure: { gap: 2 } });
