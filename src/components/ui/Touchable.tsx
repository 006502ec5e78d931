import { useRef, type ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme, type ColorName } from '@/theme';

/** Material's 12% state layer, as the alpha digits of a hex colour. */
const PRESSED_ALPHA = '1F';

/** While a returned promise is pending, further presses are ignored. */
export type PressHandler = () => unknown;

export interface TouchableProps extends AccessibilityProps {
  onPress: PressHandler;
  disabled?: boolean;
  /** The colour of the content, which tints the pressed state. */
  contentColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: Material's ripple, a role, and protection against a double tap. */
export function Touchable(props: TouchableProps) {
  const { onPress, role = 'button', contentColor = 'text', children, ...rest } = props;
  // Paper parses and derives each colour that it is not given, on every render.
  const pressedColor = useTheme().colors[contentColor] + PRESSED_ALPHA;
  const isPending = useRef(false);

  function handlePress(): void {
    if (isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  }

  return (
    <TouchableRipple
      {...rest}
      borderless
      rippleColor={pressedColor}
      underlayColor={pressedColor}
      role={role}
      onPress={handlePress}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
