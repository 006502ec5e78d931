import { createStylesHook, SPACING } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const BUTTON_SIZE = 56;

interface FloatingButtonProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  icon: IconName;
}

/**
 * Material's extended floating action button, for `Screen`'s `floatingButton`. At large text sizes
 * it shows only its icon, since the label would cover much of the screen.
 */
export function FloatingButton({ label, icon, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  return useIsLargeText() ? (
    <Touchable
      aria-label={label}
      contentColor="onPrimary"
      onPress={onPress}
      style={[styles.button, styles.iconOnly]}
    >
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  ) : (
    <Button label={label} icon={icon} onPress={onPress} style={[styles.button, styles.extended]} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: BUTTON_SIZE,
    borderRadius: SPACING.lg,
    boxShadow: '0 3px 8px rgba(15, 17, 25, 0.24)',
  },
  extended: { paddingRight: SPACING.lg + SPACING.xs },
  iconOnly: {
    width: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
