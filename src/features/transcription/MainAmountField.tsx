import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { LargeAmountField } from '@/components/forms';
import { AppText } from '@/components/ui';

/** A form's centred amount under its visible label. */
export function MainAmountField(props: ComponentProps<typeof LargeAmountField>) {
  return (
    <View>
      <AppText aria-hidden variant="label" color="textSecondary" align="center">
        {props.label}
      </AppText>
      <LargeAmountField {...props} isCentered />
    </View>
  );
}
