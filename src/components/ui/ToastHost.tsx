import { useFocusEffect } from 'expo-router';
import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { SPACING } from '@/theme';

/** Clears a footer of one button, which a sheet above the screen may have. */
const MIN_CLEARANCE = 80;

const SetClearanceContext = createContext<((clearance: number) => void) | null>(null);

/** Draws toasts above `children`, clear of the keyboard and the focused screen's bottom controls. */
export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [clearance, setClearance] = useState(MIN_CLEARANCE);
  const offset = Math.max(insets.bottom, keyboardHeight) + clearance + SPACING.md;
  return (
    <SetClearanceContext value={setClearance}>
      {children}
      <Toaster position="bottom-center" offset={offset} fullWindowOverlay={false} />
    </SetClearanceContext>
  );
}

/** While the screen is focused, keeps toasts above `height`, measured from the bottom inset. */
export function useToastClearance(height: number): void {
  const setClearance = useContext(SetClearanceContext);
  const clearance = Math.max(MIN_CLEARANCE, height);
  useFocusEffect(useCallback(() => setClearance?.(clearance), [setClearance, clearance]));
}
