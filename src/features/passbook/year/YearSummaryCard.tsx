import { StyleSheet, View } from 'react-native';

import { AppText, FittedAmount, HeroCard, SplitRow } from '@/components/ui';
import type { PassbookYear, Profile } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { HeroMetrics } from '../HeroMetrics';
import { listYearFigures } from './listYearFigures';
import { DefaultedChip, YearChips } from './YearChips';

/** The balance at the end of `year`, when it is known, and the figures that add up to it. */
export function YearSummaryCard({ profile, year }: { profile: Profile; year: PassbookYear }) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const figures = listYearFigures(t, year);
  const balance = figures.find(({ isBalance }) => isBalance);
  return (
    <HeroCard>
      <SplitRow>
        <AppText variant="bodyStrong" color="onHero" style={styles.name}>
          {profile.name}
        </AppText>
        <YearChips year={year} />
      </SplitRow>
      {balance && (
        <View accessible>
          <AppText variant="caption" color="onHeroSecondary">
            {balance.label}
          </AppText>
          <FittedAmount color="onHero">{formatAmount(balance.amount)}</FittedAmount>
        </View>
      )}
      <HeroMetrics metrics={figures.filter(({ isBalance }) => !isBalance)} />
      {!year.hasFigures && (
        <AppText variant="bodySmall" color="onHeroSecondary">
          {t('passbook.year.noFigures', { fy: year.fy })}
        </AppText>
      )}
      {year.status === 'defaulted' && <DefaultedChip profileId={profile.id} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1 } });
