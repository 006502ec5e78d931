import { AccessibilityInfo, View } from 'react-native';
import { toast } from 'sonner-native';

import { createStylesHook, MAX_CONTENT_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { useIsLargeText } from './useIsLargeText';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;

interface ToastOptions {
  isError?: boolean;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

function Snackbar({ message, isError, action }: ToastOptions & { message: string }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.frame}>
      <View style={[styles.snackbar, isLargeText && styles.largeTextSnackbar]}>
        {isError && !isLargeText && (
          <Icon name="alert-circle-outline" size={20} color="onInverseSurface" />
        )}
        <AppText variant="bodySmall" color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            color="inversePrimary"
            label={action.label}
            style={styles.action}
            onPress={() => {
              toast.dismiss();
              return action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

/** Shows and announces `message` in place of the current toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const duration = options.isError || options.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  toast.dismiss();
  toast.custom(<Snackbar message={message} {...options} />, { duration });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  toast.dismiss();
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  snackbar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 3px 8px rgba(15, 17, 25, 0.24)',
  },
  largeTextSnackbar: { paddingVertical: SPACING.sm },
  message: { flexGrow: 1, flexBasis: 160, paddingVertical: SPACING.md },
  action: { marginRight: -SPACING.sm },
}));
