import type { TFunction } from 'i18next';

import type { PassbookYear, Rupees } from '@/domain';

export interface YearFigure {
  label: string;
  amount: Rupees;
  isInterest?: boolean;
  isBalance?: boolean;
}

/** Lists the sum from the opening to the closing balance, without the figures that are unknown. */
export function listYearFigures(t: TFunction, year: PassbookYear): YearFigure[] {
  const { hasFigures, isCredited, isConfirmed, withdrawal, adjustment } = year;
  const figures: (YearFigure | false)[] = [
    hasFigures && { label: t('passbook.figures.opening'), amount: year.opening },
    hasFigures && { label: t('passbook.figures.deposit'), amount: year.deposit },
    withdrawal > 0 && { label: t('passbook.figures.withdrawal'), amount: -withdrawal },
    hasFigures &&
      isCredited && {
        label: t('passbook.figures.interest'),
        amount: year.interest,
        isInterest: true,
      },
    adjustment !== 0 && { label: t('passbook.figures.adjustment'), amount: adjustment },
    (hasFigures || isConfirmed) && {
      label: t(isCredited ? 'passbook.figures.closing' : 'passbook.figures.balanceToday'),
      amount: year.closing,
      isBalance: true,
    },
    hasFigures &&
      !isCredited && {
        label: t('passbook.figures.accrued'),
        amount: year.accruedInterest,
        isInterest: true,
      },
  ];
  return figures.filter((figure) => figure !== false);
}
