import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FittedAmount, useIsLargeText } from '@/components/ui';
import type { Rupees } from '@/domain';
import { usePrivateAmountFormatter } from '@/stores';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

import { HeroButton } from './HeroButton';

interface SheetResultProps {
  label: string;
  /** `undefined` while a field is invalid. */
  amount: Rupees | undefined;
  onApply: () => unknown;
}

/** A sheet's footer, which keeps the live result and Apply above the keyboard. */
export function SheetResult({ label, amount, onApply }: SheetResultProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatAmount = usePrivateAmountFormatter();
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.bar, !isStacked && styles.row]}>
      <View accessible aria-live="polite" style={!isStacked && styles.result}>
        <AppText variant="caption" color="onHeroSecondary">
          {label}
        </AppText>
        <FittedAmount variant={isStacked ? 'amount' : 'amountTitle'} color="onHero">
          {amount === undefined ? '—' : formatAmount(amount)}
        </FittedAmount>
      </View>
      <HeroButton label={t('planner.editor.apply')} onPress={onApply} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.hero,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  result: { flex: 1 },
}));
