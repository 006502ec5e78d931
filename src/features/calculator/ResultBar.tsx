import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Button, FittedAmount, useIsLargeText } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

import type { CalculatorStore } from './calculatorStore';
import { formatResult } from './formatResult';

function MaturityAmount({ store }: { store: CalculatorStore }) {
  const t = useTranslator();
  const hasRoomForLabel = !useIsLargeText();
  const label = t('calculator.result.maturity');
  const amountText = formatResult(useStore(store, (state) => state.maturity));
  return (
    <View accessible aria-label={`${label}, ${amountText}`} style={styles.result}>
      {hasRoomForLabel && (
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      <FittedAmount variant="amountTitle" color="primary">
        {amountText}
      </FittedAmount>
    </View>
  );
}

/** Repeats the maturity amount above the keyboard, which can push the result card out of view. */
export function ResultBar({ store }: { store: CalculatorStore }) {
  const t = useTranslator();
  return (
    <View testID="result-bar" style={styles.bar}>
      <MaturityAmount store={store} />
      <Button variant="tonal" label={t('common.done')} onPress={() => Keyboard.dismiss()} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginVertical: -SPACING.xs },
  result: { flex: 1 },
});
