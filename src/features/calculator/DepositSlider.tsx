import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import {
  formatRupees,
  getMaximumPlanAmount,
  MINIMUM_DEPOSIT,
  type DepositMode,
  type Rupees,
} from '@/domain';
import { useTranslator } from '@/i18n';
import { TOUCH_TARGET, useTheme } from '@/theme';

import type { CalculatorStore } from './calculatorStore';

/** Coarser than the scheme's ₹50, so that a thumb lands on round amounts. */
const SLIDER_STEPS: Record<DepositMode, Rupees> = { monthly: 250, yearly: 2_500 };

/** The thumb shows the step nearest to the typed amount, which it never changes by itself. */
export function DepositSlider({ store }: { store: CalculatorStore }) {
  const mode = useStore(store, (state) => state.mode);
  const amount = useStore(store, (state) => state.amount ?? 0);
  const t = useTranslator();
  const { colors } = useTheme();
  const step = SLIDER_STEPS[mode];
  const maximum = getMaximumPlanAmount(mode);
  const thumbValue = Math.min(Math.round(amount / step) * step, maximum);

  return (
    <Slider
      // Remounts, so that the range and the value never belong to different modes.
      key={mode}
      aria-label={t('calculator.deposit.slider')}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={thumbValue}
      aria-valuetext={formatRupees(amount)}
      // The native slider reads only these; it does not translate `aria-*` props.
      accessibilityLabel={t('calculator.deposit.slider')}
      accessibilityValue={{ text: formatRupees(amount) }}
      minimumValue={0}
      maximumValue={maximum}
      step={step}
      value={thumbValue}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outlineVariant}
      thumbTintColor={colors.primary}
      style={styles.slider}
      onValueChange={(value) =>
        store.setDeposit({ amount: Math.max(value, MINIMUM_DEPOSIT), mode })
      }
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
