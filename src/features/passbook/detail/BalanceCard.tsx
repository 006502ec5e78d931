import { router } from 'expo-router';
import { Trans } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FittedAmount, HeroCard, Icon, Touchable, useIsLargeText } from '@/components/ui';
import { getAccountEndDate, getFyOfDate, hasPastFy } from '@/domain';
import { getProfileScreenHref, type AccountScreenProps } from '@/features/navigation';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter, useToday } from '@/stores';
import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET } from '@/theme';

function AccruedInterest({ account: { profile, ledger } }: AccountScreenProps) {
  const t = useTranslator();
  const { formatMonthName } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const row = ledger.rows.at(-1);
  const firstMonth = row?.months[0];
  if (!firstMonth || ledger.accruedInterest === 0) return t('passbook.detail.noAccruedInterest');
  const isLastFy = row.fy === getFyOfDate(getAccountEndDate(profile));
  return (
    <Trans
      i18nKey={isLastFy ? 'passbook.detail.accruedUntilMaturity' : 'passbook.detail.accrued'}
      values={{
        amount: formatAmount(ledger.accruedInterest),
        month: formatMonthName(firstMonth.monthIndex),
      }}
      components={{ interest: <AppText variant="captionStrong" color="heroInterest" /> }}
    />
  );
}

export function BalanceCard({ account }: AccountScreenProps) {
  const t = useTranslator();
  const styles = useStyles();
  const formatAmount = usePrivateAmountFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { profile, ledger, phase } = account;
  const hasEnded = phase === 'matured' || phase === 'closed';
  const label = t(hasEnded ? `passbook.phase.${phase}.balance` : 'passbook.detail.balance');

  return (
    <HeroCard>
      <View accessible>
        <AppText variant="caption" color="onHeroSecondary">
          {profile.accountSuffix === undefined
            ? label
            : t('passbook.detail.labelWithSuffix', { label, suffix: profile.accountSuffix })}
        </AppText>
        <FittedAmount color="onHero">{formatAmount(ledger.balance)}</FittedAmount>
        {!hasEnded && (
          <AppText variant="caption" color="onHeroSecondary">
            <AccruedInterest account={account} />
          </AppText>
        )}
      </View>
      {hasPastFy(profile, today) && (
        <Touchable
          onPress={() => router.navigate(getProfileScreenHref(profile.id, 'match'))}
          contentColor="onHero"
          style={styles.matchButton}
        >
          {!isLargeText && <Icon name="check-decagram-outline" size={20} color="onHero" />}
          <AppText variant="label" color="onHero" style={styles.matchLabel}>
            {t('passbook.menu.match')}
          </AppText>
          <Icon name="chevron-right" size={20} color="onHero" />
        </Touchable>
      )}
    </HeroCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  matchButton: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.heroOverlay,
  },
  matchLabel: { flex: 1 },
}));
