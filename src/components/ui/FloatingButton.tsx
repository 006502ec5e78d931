import { createStylesHook, SPACING } from '@/theme';

import { Button, type ButtonProps } from './Button';

/** Material's extended floating action button. Pass it to `Screen` as `floatingButton`. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  return <Button {...props} style={useStyles().button} />;
}

const useStyles = createStylesHook(() => ({
  button: {
    minHeight: 56,
    paddingRight: SPACING.lg + SPACING.xs,
    borderRadius: SPACING.lg,
    boxShadow: '0 3px 8px rgba(15, 17, 25, 0.24)',
  },
}));
