import { router } from 'expo-router';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { LargeAmountField } from '@/components/forms';
import { Button, Chip, ChipRow } from '@/components/ui';
import {
  findLatestDeposit,
  formatNumber,
  formatRupees,
  getFyOfDate,
  parseRupees,
  type Account,
} from '@/domain';
import { getProfileScreenHref } from '@/features/navigation';
import { usePrivateAmountFormatter, useToday } from '@/stores';
import { SPACING } from '@/theme';

import type { DepositCheck } from './useDepositCheck';

const ROUND_AMOUNT = 1_000;

interface DepositAmountInputProps {
  ref: Ref<TextInput>;
  account: Account;
  check: DepositCheck;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
  hasQuickAmounts: boolean;
  /** Before a submit only the cap is reported, since a half-typed amount breaks the other rules. */
  isSubmitted: boolean;
}

/** The amount, the room that it leaves in its FY, and the quick amounts that fit. */
export function DepositAmountInput(props: DepositAmountInputProps) {
  const { account, check, hasQuickAmounts, isSubmitted, ...inputProps } = props;
  const { t } = useTranslation();
  const formatAmount = usePrivateAmountFormatter();
  const { fy, room, minimum } = check;
  const period = fy === getFyOfDate(useToday()) ? 'thisYear' : 'otherYear';
  const amount = parseRupees(props.value);
  const roomHint = t(`passbook.depositForm.${amount === null ? 'room' : 'leaves'}.${period}`, {
    amount: formatAmount(room - (amount ?? 0)),
    fy,
  });
  const quickAmounts = [
    { label: formatRupees(ROUND_AMOUNT), amount: ROUND_AMOUNT },
    {
      label: t('passbook.depositForm.sameAsLast'),
      amount: findLatestDeposit(account.deposits)?.amount ?? 0,
    },
    { label: t('passbook.depositForm.fillLimit'), amount: room },
  ].filter((choice) => choice.amount >= minimum && choice.amount <= room);

  return (
    <View style={styles.container}>
      <LargeAmountField
        {...inputProps}
        isCentered
        label={t('passbook.depositForm.amount')}
        error={isSubmitted || check.exceedsRoom ? check.amountError : undefined}
        hint={check.dateError ? undefined : roomHint}
      />
      {isSubmitted && check.needsCopying && !check.exceedsRoom && (
        <Button
          variant="text"
          label={t('passbook.menu.copy')}
          onPress={() => router.navigate(getProfileScreenHref(account.profile.id, 'copy'))}
        />
      )}
      {hasQuickAmounts && !check.dateError && (
        <ChipRow isCentered>
          {quickAmounts.map((choice) => (
            <Chip
              key={choice.label}
              label={choice.label}
              isSelected={choice.amount === amount}
              onPress={() => props.onChangeText(formatNumber(choice.amount))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
