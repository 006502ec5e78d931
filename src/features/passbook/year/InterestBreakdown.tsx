import { router } from 'expo-router';
import { View } from 'react-native';

import { Footnote, Notice, SectionHeader } from '@/components/ui';
import { OFFICIAL_RATES } from '@/data/rates';
import {
  formatPaise,
  formatRupees,
  getCutoffDay,
  getDateInMonth,
  getFyEndDate,
  getFyStartDate,
  getMonthIndex,
  isRateAssumed,
  listPassbookMonths,
  sumInterestPaise,
  type PassbookYear,
  type Profile,
} from '@/domain';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useCollection, useSetting } from '@/stores';

import { MonthTable } from './MonthTable';

/** Shows how the months of `year` add up to its interest. */
export function InterestBreakdown({ profile, year }: { profile: Profile; year: PassbookYear }) {
  const t = useTranslator();
  const rateEntries = useCollection('rateEntries');
  const amountsHidden = useSetting('amountsHidden');
  const months = listPassbookMonths(year, profile);
  const assumedMonths = year.months
    .map(({ monthIndex }) => monthIndex)
    .filter((index) => isRateAssumed(OFFICIAL_RATES, rateEntries, getDateInMonth(index, 1)));
  const day = getCutoffDay(getMonthIndex(getFyStartDate(year.fy)));
  const laterDay = getCutoffDay(getMonthIndex(getFyEndDate(year.fy)));

  return (
    <>
      {year.adjustment !== 0 && <Footnote>{t('passbook.year.recordedOnly')}</Footnote>}
      <View>
        <SectionHeader title={t('passbook.year.monthsTitle')} />
        <MonthTable months={months} assumedMonths={assumedMonths} />
      </View>
      {assumedMonths.length > 0 && (
        <Notice
          message={t('passbook.year.assumedMessage', { count: assumedMonths.length })}
          action={{
            label: t('passbook.year.openRates'),
            onPress: () => router.navigate(HREFS.rates),
          }}
        />
      )}
      <Footnote>
        {laterDay === day
          ? t('passbook.year.rule', { day })
          : t('passbook.year.ruleWithChange', { day, laterDay })}
      </Footnote>
      {year.months.length > 0 && !amountsHidden && (
        <Footnote>
          {t('passbook.year.rounding', {
            exact: formatPaise(sumInterestPaise(year.months)),
            rounded: formatRupees(year.interest + year.accruedInterest),
          })}
        </Footnote>
      )}
    </>
  );
}
