import { useRef, type ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

/** While a returned promise is pending, further presses are ignored. */
export type PressHandler = () => unknown;

export interface TouchableProps extends AccessibilityProps {
  onPress: PressHandler;
  disabled?: boolean;
  rippleColor?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: Material's ripple, a role, and protection against a double tap. */
export function Touchable({ onPress, role = 'button', children, ...rest }: TouchableProps) {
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
    <TouchableRipple {...rest} borderless role={role} onPress={handlePress}>
      <>{children}</>
    </TouchableRipple>
  );
}
