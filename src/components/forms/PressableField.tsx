import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText, Icon, Touchable, type IconName } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';

interface PressableFieldProps extends FieldProps {
  text: string;
  isPlaceholder?: boolean;
  icon?: IconName;
  onPress: () => void;
}

/** A field box that opens a picker. */
export function PressableField(props: PressableFieldProps) {
  const { label, text, isPlaceholder, icon, onPress, isInvalid, ...frameProps } = props;
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={onPress}
        style={[fieldStyles.box, (isInvalid || Boolean(props.error)) && fieldStyles.invalidBox]}
      >
        <View style={fieldStyles.content}>
          <AppText variant="caption" color="textSecondary" style={fieldStyles.label}>
            {label}
          </AppText>
          <AppText
            variant={isPlaceholder ? 'body' : 'bodyStrong'}
            color={isPlaceholder ? 'textSecondary' : 'text'}
            style={styles.text}
          >
            {text}
          </AppText>
        </View>
        {icon && <Icon name={icon} size={22} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { marginTop: 1, marginBottom: SPACING.sm - 1 } });
