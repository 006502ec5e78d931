import { View } from 'react-native';

import {
  AppText,
  FittedAmount,
  Footnote,
  HeroCard,
  ListGroup,
  ListRow,
  Metric,
  MetricRow,
  Notice,
} from '@/components/ui';
import { formatRupees, TAX_DEDUCTION_LIMIT, type AccountDeposits, type TaxSummary } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { listLimitNotes } from './buildTaxStatement';

function DeductionCard({ summary }: { summary: TaxSummary }) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const { deposited, deductible, section } = summary;
  const excess = deposited - deductible;
  const isAboveLimit = excess > 0;
  return (
    <HeroCard>
      <View accessible testID="tax-deduction">
        <AppText variant="caption" color="onHeroSecondary">
          {t(`statements.tax.deductibleUnder.${section}`)}
        </AppText>
        <FittedAmount color="onHero">{formatAmount(deductible)}</FittedAmount>
      </View>
      <MetricRow>
        <Metric
          surface="hero"
          label={t('statements.tax.deposited')}
          value={formatAmount(deposited)}
        />
        <Metric
          surface="hero"
          label={t(isAboveLimit ? 'statements.tax.aboveLimit' : 'statements.tax.limit')}
          value={isAboveLimit ? formatAmount(excess) : formatRupees(TAX_DEDUCTION_LIMIT)}
        />
      </MetricRow>
    </HeroCard>
  );
}

function DaughterRow({ profile, entries, total }: AccountDeposits) {
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const rowProps = { accessible: true, title: profile.name } as const;
  if (total === null) {
    return <ListRow {...rowProps} subtitle={t('statements.status.notRecorded')} />;
  }
  const count = entries.length;
  const subtitle =
    count > 0 ? t('statements.tax.depositCount', { count }) : t('statements.tax.noDeposits');
  return <ListRow {...rowProps} subtitle={subtitle} value={formatAmount(total)} />;
}

export function TaxSummaryView({ summary }: { summary: TaxSummary }) {
  const t = useTranslator();
  return (
    <>
      <DeductionCard summary={summary} />
      <ListGroup title={t('statements.tax.byDaughter')}>
        {summary.accounts.map((account) => (
          <DaughterRow key={account.profile.id} {...account} />
        ))}
      </ListGroup>
      <Notice
        tone="primary"
        icon="scale-balance"
        title={t('statements.tax.regime.title')}
        message={t(`statements.tax.regime.${summary.section}`)}
      />
      {listLimitNotes(t, summary).map((note) => (
        <Footnote key={note}>{note}</Footnote>
      ))}
    </>
  );
}
