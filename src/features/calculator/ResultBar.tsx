import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText, Button, FittedAmount } from '@/components/ui';
import type { Rupees } from '@/domain';
import { SPACING } from '@/theme';

import { formatResult } from './formatResult';

/** Leaves room for the focused field between the header and the keyboard on a small phone. */
const MAX_LABEL_SCALE = 1.25;

/** Repeats the maturity amount above the keyboard, which can push the result card out of view. */
export function ResultBar({ maturity }: { maturity: Rupees | undefined }) {
  const { t } = useTranslation();
  return (
    <View testID="result-bar" style={styles.bar}>
      <View accessible style={styles.result}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {t('calculator.result.maturity')}
        </AppText>
        <FittedAmount variant="amountTitle" color="primary">
          {formatResult(maturity)}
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
