import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { AppText, ListGroup, ListRow, type ListRowProps } from '@/components/ui';
import {
  computeWithdrawalLimit,
  listMilestones,
  type AccountSummary,
  type Milestone,
  type MilestoneKind,
} from '@/domain';
import { getGuideSectionHref } from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import type { PlannerResult } from './usePlannerResult';

/** The narrowest window, in dp at the default text size, that fits an amount beside a row's text. */
const INLINE_AMOUNT_MIN_WIDTH = 384;

const APPEARANCES: Record<MilestoneKind, Pick<ListRowProps, 'icon' | 'tone'>> = {
  lastDeposit: { icon: 'flag-checkered', tone: 'primary' },
  marriageClosure: { icon: 'ring', tone: 'accent' },
  eighteenthBirthday: { icon: 'school-outline', tone: 'warning' },
  maturity: { icon: 'sprout-outline', tone: 'success' },
  closure: { icon: 'lock-outline', tone: 'primary' },
};

interface TimelineProps {
  account: AccountSummary;
  /** Without it, the timeline has dates and no amounts. */
  result?: PlannerResult;
}

/** Returns the limit on `date` after the hypothetical instalments that precede it. */
function computeProjectedLimit({ projection, outcome }: PlannerResult, { date }: Milestone) {
  const { ledgerInput } = projection;
  const earlierInstalments = outcome?.instalments.filter((entry) => entry.date < date) ?? [];
  const withdrawals = [...ledgerInput.withdrawals, ...earlierInstalments];
  return computeWithdrawalLimit({ ...ledgerInput, withdrawals, asOfDate: date });
}

function MilestoneRow({ account, result, milestone }: TimelineProps & { milestone: Milestone }) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isAmountInline = width / fontScale >= INLINE_AMOUNT_MIN_WIDTH;
  const { kind } = milestone;
  const today = account.ledgerInput.asOfDate;
  // A deposit is still accepted on the last deposit day itself.
  const isPast = kind === 'lastDeposit' ? milestone.date < today : milestone.date <= today;
  const date = formatDate(milestone.date);

  function getDetails(): Pick<ListRowProps, 'subtitle' | 'value' | 'onPress'> {
    if (kind === 'marriageClosure') {
      return {
        subtitle: t('planner.timeline.marriage', { date }),
        onPress: () => router.navigate(getGuideSectionHref('marriageClosure')),
      };
    }
    if (!result || isPast || kind === 'lastDeposit') return {};
    if (kind !== 'eighteenthBirthday') return { value: formatAmount(result.finalLedger.balance) };
    const limit = computeProjectedLimit(result, milestone);
    if (limit === 0) return {};
    return { subtitle: t('planner.timeline.canTake', { date }), value: formatAmount(limit) };
  }

  const { subtitle = date, value, onPress } = getDetails();
  return (
    <ListRow
      accessible
      icon={APPEARANCES[kind].icon}
      tone={isPast ? 'neutral' : APPEARANCES[kind].tone}
      title={t(`planner.timeline.${isPast ? 'past' : 'upcoming'}.${kind}`)}
      subtitle={subtitle}
      value={isAmountInline ? value : undefined}
      onPress={onPress}
    >
      {!isAmountInline && value !== undefined && <AppText variant="amount">{value}</AppText>}
    </ListRow>
  );
}

export function Timeline(props: TimelineProps) {
  const { profile, ledgerInput } = props.account;
  return (
    <ListGroup>
      {listMilestones(profile, ledgerInput.asOfDate).map((milestone) => (
        <MilestoneRow key={milestone.kind} {...props} milestone={milestone} />
      ))}
    </ListGroup>
  );
}
