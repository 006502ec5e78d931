import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText, Card, Icon, Touchable } from '@/components/ui';
import type { PassbookYear } from '@/domain';
import { getProfileScreenHref } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import { createStylesHook, SPACING } from '@/theme';

import { listYearFigures } from './listYearFigures';
import { DefaultedChip, YearChips } from './YearChips';

interface YearCardProps {
  profileId: string;
  year: PassbookYear;
}

export const YearCard = memo(function YearCard({ profileId, year }: YearCardProps) {
  const t = useTranslator();
  const styles = useStyles();
  const formatAmount = usePrivateAmountFormatter();
  const yearHref = getProfileScreenHref(profileId, 'year', { fy: year.fy });
  return (
    <Card holdsRows>
      <Touchable onPress={() => router.navigate(yearHref)} style={styles.content}>
        <View style={styles.heading}>
          <View style={[styles.row, styles.title]}>
            <AppText variant="bodyStrong" style={styles.fy}>
              {year.fy}
            </AppText>
            <YearChips year={year} />
          </View>
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </View>
        {listYearFigures(t, year).map(({ label, amount, isInterest, isBalance }) => (
          <View key={label} style={isBalance ? [styles.row, styles.balance] : styles.row}>
            <AppText
              variant={isBalance ? 'label' : 'bodySmall'}
              color={isBalance ? 'text' : 'textSecondary'}
            >
              {label}
            </AppText>
            <AppText
              variant={isBalance ? 'amount' : 'amountCell'}
              color={isInterest ? 'warning' : 'text'}
              style={styles.amount}
            >
              {formatAmount(amount)}
            </AppText>
          </View>
        ))}
      </Touchable>
      {year.status === 'defaulted' && (
        <DefaultedChip profileId={profileId} style={styles.defaultedChip} />
      )}
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.xs },
  heading: { minHeight: SPACING.xxl, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flex: 1, rowGap: SPACING.xs },
  fy: { marginRight: 'auto' },
  amount: { marginLeft: 'auto' },
  balance: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  defaultedChip: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
}));
