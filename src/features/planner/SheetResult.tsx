import { View } from 'react-native';

import {
  AppText,
  FittedAmount,
  IconButton,
  useAnnouncement,
  useIsLargeText,
} from '@/components/ui';
import type { Rupees } from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

import { HeroButton } from './HeroButton';

interface SheetResultProps {
  label: string;
  /** `undefined` while a field is invalid. */
  amount: Rupees | undefined;
  onApply: () => unknown;
}

/**
 * A sheet's footer, which keeps the live result and Apply above the keyboard. At large text sizes
 * Apply is an icon, so that the footer leaves room for the fields.
 */
export function SheetResult({ label, amount, onApply }: SheetResultProps) {
  const t = useTranslator();
  const styles = useStyles();
  const formatAmount = usePrivateAmountFormatter();
  const isLargeText = useIsLargeText();
  const applyProps = { label: t('planner.editor.apply'), onPress: onApply };
  const amountText = amount === undefined ? undefined : formatAmount(amount);
  useAnnouncement(amountText && `${label}, ${amountText}`);

  return (
    <View style={styles.bar}>
      <View accessible style={styles.result}>
        <AppText variant="caption" color="onHeroSecondary">
          {label}
        </AppText>
        <FittedAmount variant={isLargeText ? 'amount' : 'amountTitle'} color="onHero">
          {amountText ?? '—'}
        </FittedAmount>
      </View>
      {isLargeText ? (
        <View style={styles.iconButton}>
          <IconButton {...applyProps} icon="check-bold" color="hero" />
        </View>
      ) : (
        <HeroButton {...applyProps} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.hero,
  },
  result: { flex: 1 },
  iconButton: { borderRadius: RADIUS.full, backgroundColor: colors.onHero },
}));
