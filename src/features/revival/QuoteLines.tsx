import { View } from 'react-native';

import { AppText, SplitRow } from '@/components/ui';
import {
  formatRupees,
  getFyOfDate,
  REVIVAL_PENALTY_PER_FY,
  type RevivalQuote,
  type Rupees,
} from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import { createStylesHook, SPACING } from '@/theme';

function QuoteLine({ label, detail, amount }: { label: string; detail?: string; amount: Rupees }) {
  const styles = useStyles();
  const formatAmount = usePrivateAmountFormatter();
  return (
    <View accessible>
      <SplitRow>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="amount" style={styles.amount}>
          {formatAmount(amount)}
        </AppText>
      </SplitRow>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** The parts of `quote` and their total, laid out as a receipt. */
export function QuoteLines({ quote }: { quote: RevivalQuote }) {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <QuoteLine
        label={t('revival.quote.arrears')}
        detail={t('revival.quote.arrearsDetail', { count: quote.fys.length })}
        amount={quote.arrears}
      />
      <QuoteLine
        label={t('revival.quote.penalty')}
        detail={t('revival.quote.penaltyDetail', { amount: formatRupees(REVIVAL_PENALTY_PER_FY) })}
        amount={quote.penalty}
      />
      {quote.currentMinimum > 0 && (
        <QuoteLine
          label={t('revival.quote.minimum', { fy: getFyOfDate(quote.date) })}
          detail={t('revival.quote.minimumDetail')}
          amount={quote.currentMinimum}
        />
      )}
      <View style={styles.divider} />
      <QuoteLine label={t('revival.quote.total')} amount={quote.total} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  lines: { gap: SPACING.md },
  amount: { marginLeft: 'auto' },
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
