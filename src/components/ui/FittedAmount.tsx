import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { useFittedAmountStyle } from './useFittedAmountStyle';

interface FittedAmountProps extends Omit<AppTextProps, 'children' | 'style'> {
  children: string;
}

/** A formatted amount that fills its parent's width, and shrinks rather than wraps or clips. */
export function FittedAmount({ variant = 'amountHero', children, ...rest }: FittedAmountProps) {
  const { textStyle, onLayout } = useFittedAmountStyle(children, variant);
  return (
    <View style={styles.container} onLayout={onLayout}>
      <AppText {...rest} variant={variant} style={textStyle}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
