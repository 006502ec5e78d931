import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldMessage, type FieldMessages } from './FieldMessage';
import { useFieldStyles } from './fieldStyles';

export interface FieldProps extends FieldMessages {
  label: string;
  /** Marks the box as invalid when its message stands elsewhere, such as under a row of fields. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Puts a field's message under its box. */
export function FieldFrame(props: PropsWithChildren<FieldMessages & Pick<FieldProps, 'style'>>) {
  const { error, warning, hint, style, children } = props;
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {children}
      {Boolean(error ?? warning ?? hint) && (
        <View style={styles.message}>
          <FieldMessage error={error} warning={warning} hint={hint} />
        </View>
      )}
    </View>
  );
}
