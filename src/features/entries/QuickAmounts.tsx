import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { findLatestDeposit, formatNumber, formatRupees, type Deposit, type Rupees } from '@/domain';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

const ROUND_AMOUNT = 1_000;

interface QuickAmountChipProps {
  label: string;
  amount: Rupees;
  isSelected: boolean;
  onChangeText: (text: string) => void;
}

/** Memoizes `onPress` for each chip, so that a keystroke renders no `Chip`. */
function QuickAmountChip({ label, amount, isSelected, onChangeText }: QuickAmountChipProps) {
  return (
    <Chip
      label={label}
      isSelected={isSelected}
      onPress={() => onChangeText(formatNumber(amount))}
    />
  );
}

interface QuickAmountsProps {
  deposits: readonly Deposit[];
  minimum: Rupees;
  room: Rupees;
  value: Rupees | null;
  onChangeText: (text: string) => void;
}

/** Suggests amounts from `minimum` to `room`. */
export function QuickAmounts({ deposits, minimum, room, value, onChangeText }: QuickAmountsProps) {
  const t = useTranslator();
  const choices = [
    { label: formatRupees(ROUND_AMOUNT), amount: ROUND_AMOUNT },
    {
      label: t('passbook.depositForm.sameAsLast'),
      amount: findLatestDeposit(deposits)?.amount ?? 0,
    },
    { label: t('passbook.depositForm.fillLimit'), amount: room },
  ].filter(({ amount }) => amount >= minimum && amount <= room);

  return (
    <View style={styles.container}>
      <ChipRow isCentered>
        {choices.map(({ label, amount }) => (
          <QuickAmountChip
            key={label}
            label={label}
            amount={amount}
            isSelected={amount === value}
            onChangeText={onChangeText}
          />
        ))}
      </ChipRow>
    </View>
  );
}

// Extends into the screen's padding, so that three chips fit one row at 320 dp.
const styles = StyleSheet.create({ container: { marginHorizontal: -SPACING.md } });
