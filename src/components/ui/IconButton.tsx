import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, ...rest }: IconButtonProps) {
  return (
    <Touchable {...rest} aria-label={label} style={styles.button}>
      <Icon name={icon} color={rest.disabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
