import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, SplitRow } from '@/components/ui';
import type { PassbookYear, Rupees } from '@/domain';
import { usePrivateAmountFormatter } from '@/stores';
import { createStylesHook, SPACING, type ColorName } from '@/theme';

interface FigureProps {
  label: string;
  amount: Rupees;
  color?: ColorName;
  isTotal?: boolean;
}

function Figure({ label, amount, color, isTotal }: FigureProps) {
  const styles = useStyles();
  const formatAmount = usePrivateAmountFormatter();
  return (
    <SplitRow accessible style={isTotal && styles.total}>
      <AppText variant={isTotal ? 'label' : 'bodySmall'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'amount' : 'amountCell'} color={color} style={styles.amount}>
        {formatAmount(amount)}
      </AppText>
    </SplitRow>
  );
}

/** The sum from the opening to the closing balance, without the figures that are unknown. */
export function YearFigures({ year }: { year: PassbookYear }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasFigures, isCredited, isConfirmed, withdrawal, adjustment } = year;
  if (!hasFigures && !isConfirmed && withdrawal === 0) return null;
  return (
    <View style={styles.figures}>
      {hasFigures && <Figure label={t('passbook.figures.opening')} amount={year.opening} />}
      {hasFigures && <Figure label={t('passbook.figures.deposit')} amount={year.deposit} />}
      {withdrawal > 0 && <Figure label={t('passbook.figures.withdrawal')} amount={-withdrawal} />}
      {hasFigures && isCredited && (
        <Figure label={t('passbook.figures.interest')} amount={year.interest} color="warning" />
      )}
      {adjustment !== 0 && <Figure label={t('passbook.figures.adjustment')} amount={adjustment} />}
      {(hasFigures || isConfirmed) && (
        <Figure
          isTotal
          label={t(isCredited ? 'passbook.figures.closing' : 'passbook.figures.balanceToday')}
          amount={year.closing}
        />
      )}
      {!isCredited && (
        <Figure
          label={t('passbook.figures.accrued')}
          amount={year.accruedInterest}
          color="warning"
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  figures: { gap: SPACING.xs },
  total: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  amount: { marginLeft: 'auto' },
}));
