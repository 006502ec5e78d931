import { router } from 'expo-router';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LargeAmountField } from '@/components/forms';
import { Button } from '@/components/ui';
import { getFyOfDate, parseRupees, type Account } from '@/domain';
import { getProfileScreenHref } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter, useToday } from '@/stores';
import { SPACING } from '@/theme';

import type { DepositFormValues } from './depositFormValues';
import { QuickAmounts } from './QuickAmounts';
import type { DepositChecks } from './useDepositChecks';

interface DepositAmountFieldProps {
  control: Control<DepositFormValues>;
  account: Account;
  checks: DepositChecks;
  autoFocus: boolean;
  hasQuickAmounts: boolean;
  /** When false only the cap is reported, since a half-typed amount breaks the other rules. */
  showsAllErrors: boolean;
}

/** The amount, the room that it leaves in its FY, and the quick amounts that fit. */
export function DepositAmountField(props: DepositAmountFieldProps) {
  const { control, account, checks, autoFocus, hasQuickAmounts, showsAllErrors } = props;
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const { field } = useController({ control, name: 'amountText' });
  const { ref, value, onChange } = field;
  const { fy, room, minimum, dateError, findAmountError } = checks;
  const amount = parseRupees(value);
  const error = findAmountError(amount);
  const visibleError = showsAllErrors || error?.kind === 'aboveCap' ? error : null;
  const label = t('passbook.depositForm.amount');
  const period = fy === getFyOfDate(useToday()) ? 'thisYear' : 'otherYear';
  const roomHint = t(`passbook.depositForm.${amount === null ? 'room' : 'leaves'}.${period}`, {
    amount: formatAmount(room - (amount ?? 0)),
    fy,
  });

  return (
    <View style={styles.container}>
      <LargeAmountField
        ref={ref}
        isCentered
        autoFocus={autoFocus}
        label={label}
        value={value}
        onChangeText={onChange}
        error={visibleError?.message}
        hint={dateError ? label : roomHint}
      />
      {visibleError?.kind === 'belowMinimum' && (
        <Button
          variant="text"
          label={t('passbook.menu.copy')}
          onPress={() => router.navigate(getProfileScreenHref(account.profile.id, 'copy'))}
        />
      )}
      {hasQuickAmounts && !dateError && (
        <QuickAmounts
          deposits={account.deposits}
          minimum={minimum}
          room={room}
          value={amount}
          onChangeText={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
