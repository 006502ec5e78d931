import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText, Button, FittedAmount, useIsLargeText } from '@/components/ui';
import type { Rupees } from '@/domain';
import { SPACING } from '@/theme';

import { formatResult } from './formatResult';

/** Repeats the maturity amount above the keyboard, which can push the result card out of view. */
export function ResultBar({ maturity }: { maturity: Rupees | undefined }) {
  const { t } = useTranslation();
  const hasRoomForLabel = !useIsLargeText();
  const label = t('calculator.result.maturity');
  const amountText = formatResult(maturity);
  return (
    <View testID="result-bar" style={styles.bar}>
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
      <Button variant="tonal" label={t('common.done')} onPress={() => Keyboard.dismiss()} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginVertical: -SPACING.xs },
  result: { flex: 1 },
});
