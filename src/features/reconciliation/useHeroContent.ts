import {
  getClosingBalanceDate,
  getComputedClosing,
  type AccountRow,
  type BalanceComparison,
  type Profile,
} from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import type { ColorName } from '@/theme';

export interface HeroSource {
  profile: Profile;
  row: AccountRow;
  /** `null` until a printed balance is checked. */
  comparison: BalanceComparison | null;
}

interface HeroMetric {
  label: string;
  value: string;
  valueColor?: ColorName;
}

interface HeroContent {
  caption: string;
  amountText: string;
  explanation?: string;
  leftMetric: HeroMetric;
  rightMetric: HeroMetric;
}

function getDifferenceKind({ difference, cause }: BalanceComparison) {
  if (difference === 0) return 'none';
  return cause?.kind ?? (difference < 0 ? 'less' : 'more');
}

export function useHeroContent({ profile, row, comparison }: HeroSource): HeroContent {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();

  if (!comparison) {
    return {
      caption: t('reconciliation.summary.computedOn', {
        name: profile.name,
        date: formatDate(getClosingBalanceDate(profile, row.fy)),
      }),
      amountText: formatAmount(getComputedClosing(row)),
      leftMetric: {
        label: t('reconciliation.summary.deposited'),
        value: formatAmount(row.deposit),
      },
      rightMetric: {
        label: t('reconciliation.summary.interest'),
        value: formatAmount(row.interest),
        valueColor: 'heroInterest',
      },
    };
  }

  const { printedBalance, computedBalance, difference } = comparison;
  const isMatch = difference === 0;
  const amountText = formatAmount(isMatch ? printedBalance : Math.abs(difference));
  return {
    caption: t(`reconciliation.summary.${isMatch ? 'closing' : 'difference'}`),
    amountText,
    explanation: t(`reconciliation.difference.${getDifferenceKind(comparison)}`, {
      amount: amountText,
    }),
    leftMetric: { label: t('reconciliation.summary.printed'), value: formatAmount(printedBalance) },
    rightMetric: {
      label: t('reconciliation.summary.computed'),
      value: formatAmount(computedBalance),
    },
  };
}
