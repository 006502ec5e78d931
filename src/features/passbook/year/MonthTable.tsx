import { useWindowDimensions, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { formatPaise, getMonthInterestPaise, type MonthIndex, type PassbookMonth } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter, useSetting } from '@/stores';
import { createStylesHook, SPACING } from '@/theme';

const COLUMNS = ['month', 'lowestBalance', 'rate', 'interest'] as const;

/** The window width, at the default text size, below which the largest balance would wrap. */
const TABLE_MIN_WIDTH = 315;

interface MonthRowProps {
  month: PassbookMonth;
  isAssumed: boolean;
  isStacked: boolean;
}

function MonthRow({ month, isAssumed, isStacked }: MonthRowProps) {
  const t = useTranslator();
  const styles = useStyles();
  const { formatMonthYear, formatShortMonthName } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const amountsHidden = useSetting('amountsHidden');
  const monthYear = formatMonthYear(month.monthIndex);
  const rowStyle = [styles.row, styles.divider, !isStacked && styles.columns];
  const monthName = (
    <AppText variant="captionStrong" style={!isStacked && styles.month}>
      {isStacked ? monthYear : formatShortMonthName(month.monthIndex)}
    </AppText>
  );

  if (month.state !== 'completed') {
    return (
      <View accessible style={rowStyle}>
        {monthName}
        <AppText variant="caption" color="textSecondary" style={styles.reason}>
          {t(`passbook.year.monthState.${month.state}`)}
        </AppText>
      </View>
    );
  }

  const balance = formatAmount(month.lowestBalance);
  const percent = `${month.rateBasisPoints / 100}%`;
  const paise = getMonthInterestPaise(month);
  const interest = amountsHidden ? formatAmount(paise) : formatPaise(paise);
  const rate = isAssumed ? t('passbook.year.assumedRate', { rate: percent }) : percent;
  const sentence = t('passbook.year.monthSentence', { balance, rate, interest });

  return (
    <View accessible accessibilityLabel={`${monthYear}. ${sentence}`} style={rowStyle}>
      {monthName}
      {isStacked ? (
        <AppText variant="caption">{sentence}</AppText>
      ) : (
        <>
          <AppText variant="amountCell" style={styles.lowestBalance}>
            {balance}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.rate}>
            {isAssumed ? t('passbook.year.assumedRateCell', { rate: percent }) : percent}
          </AppText>
          <AppText variant="amountCell" color="warning" style={styles.interest}>
            {interest}
          </AppText>
        </>
      )}
    </View>
  );
}

interface MonthTableProps {
  months: readonly PassbookMonth[];
  assumedMonths: readonly MonthIndex[];
}

/** A table of an FY's months. When its columns do not fit, each month is a sentence instead. */
export function MonthTable({ months, assumedMonths }: MonthTableProps) {
  const t = useTranslator();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < TABLE_MIN_WIDTH * fontScale;
  return (
    <Card holdsRows style={styles.card}>
      {!isStacked && (
        <View aria-hidden style={[styles.row, styles.columns, styles.header]}>
          {COLUMNS.map((column) => (
            <AppText key={column} variant="tabLabel" color="textSecondary" style={styles[column]}>
              {t(`passbook.year.columns.${column}`)}
            </AppText>
          ))}
        </View>
      )}
      {months.map((month) => (
        <MonthRow
          key={month.monthIndex}
          month={month}
          isStacked={isStacked}
          isAssumed={assumedMonths.includes(month.monthIndex)}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: 0 },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm + 2 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  header: { backgroundColor: colors.field },
  divider: { marginTop: -1, borderTopWidth: 1, borderColor: colors.outlineVariant },
  month: { flex: 4 },
  lowestBalance: { flex: 7, textAlign: 'right' },
  rate: { flex: 6, textAlign: 'right' },
  interest: { flex: 7, textAlign: 'right' },
  reason: { flexShrink: 1 },
}));
