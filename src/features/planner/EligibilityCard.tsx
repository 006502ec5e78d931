import { Trans } from 'react-i18next';

import { AppText, Card, Metric, MetricRow, SplitRow, StatusChip } from '@/components/ui';
import {
  addFys,
  computeWithdrawalAllowance,
  getEighteenthBirthday,
  getFyEndDate,
  getFyOfDate,
  isEligibleToWithdraw,
  type AccountSummary,
} from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

export function EligibilityCard({ account }: { account: AccountSummary }) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { profile, ledgerInput } = account;
  const today = ledgerInput.asOfDate;
  const allowance = computeWithdrawalAllowance(ledgerInput);
  const eighteenthBirthday = getEighteenthBirthday(profile);
  const isEligible = isEligibleToWithdraw(profile, today);
  const eligibilityReason = today >= eighteenthBirthday ? 'adult' : 'tenthPassed';
  const previousFyEndDate = getFyEndDate(addFys(getFyOfDate(today), -1));
  const hasWithdrawn = allowance.withdrawnTotal > 0;
  const canWithdraw = isEligible && allowance.limit > 0;
  const limitColor = canWithdraw ? 'success' : 'text';

  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="bodyStrong">
          {t('planner.withdrawal.title')}
        </AppText>
        {isEligible ? (
          <StatusChip tone="success" icon="check" label={t('planner.withdrawal.eligible')} />
        ) : (
          <StatusChip
            tone="warning"
            icon="clock-outline"
            label={t('planner.withdrawal.notEligible')}
          />
        )}
      </SplitRow>
      <AppText variant="caption" color="textSecondary">
        <Trans
          i18nKey={`planner.withdrawal.status.${isEligible ? eligibilityReason : 'notEligible'}`}
          values={{ date: formatDate(eighteenthBirthday) }}
          components={{ bold: <AppText variant="captionStrong" /> }}
        />
      </AppText>
      <MetricRow>
        <Metric
          surface="tile"
          label={t('planner.withdrawal.previousBalance', { date: formatDate(previousFyEndDate) })}
          value={formatAmount(allowance.previousBalance)}
        />
        <Metric
          surface="tile"
          label={t('planner.withdrawal.half')}
          value={formatAmount(allowance.halfOfPreviousBalance)}
          valueColor={hasWithdrawn ? 'text' : limitColor}
        />
      </MetricRow>
      {hasWithdrawn && (
        <MetricRow>
          <Metric
            surface="tile"
            label={t('planner.withdrawal.withdrawn')}
            value={formatAmount(allowance.withdrawnTotal)}
          />
          <Metric
            surface="tile"
            label={t('planner.withdrawal.remaining')}
            value={formatAmount(allowance.limit)}
            valueColor={limitColor}
          />
        </MetricRow>
      )}
      {allowance.zeroLimitReason && (
        <AppText variant="captionStrong" color="textSecondary">
          {t(`planner.withdrawal.zeroLimit.${allowance.zeroLimitReason}`)}
        </AppText>
      )}
      {canWithdraw && (
        <AppText variant="caption" color="textSecondary">
          {t('planner.withdrawal.documents')}
        </AppText>
      )}
    </Card>
  );
}
