import { usePathname } from 'expo-router';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useServices } from '@/services';
import { useTheme } from '@/theme';

const OpenIdsContext = createContext<readonly string[]>([]);
const SetOpenIdsContext = createContext<Dispatch<SetStateAction<readonly string[]>> | null>(null);

/** Draws overlays above `children`, and hides from screen readers whatever an overlay covers. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [openIds, setOpenIds] = useState<readonly string[]>([]);
  return (
    <SetOpenIdsContext value={setOpenIds}>
      <OpenIdsContext value={openIds}>
        <Portal.Host>
          <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.fill}>
            {children}
          </View>
        </Portal.Host>
      </OpenIdsContext>
    </SetOpenIdsContext>
  );
}

interface OverlayProps {
  label: string;
  placement: ViewStyle['justifyContent'];
  onClose: () => void;
}

/**
 * A modal layer that is open while mounted. It is not a native modal, so toasts show above it and
 * a screen can navigate or open the share sheet as it closes. Its children render at the host:
 * they see the app's providers, but not a screen's navigation or form context.
 */
export function Overlay({ label, placement, onClose, children }: PropsWithChildren<OverlayProps>) {
  const id = useId();
  const { colors } = useTheme();
  const { backButton } = useServices();
  const setOpenIds = useContext(SetOpenIdsContext);
  const openIds = useContext(OpenIdsContext);
  const isCovered = openIds.includes(id) && openIds.at(-1) !== id;
  const pathname = usePathname();
  const [ownerPathname] = useState(pathname);
  const requestClose = useEffectEvent(onClose);

  // A notification or a link can open another screen, which the overlay would otherwise cover.
  useEffect(() => {
    if (pathname !== ownerPathname) requestClose();
  }, [pathname, ownerPathname]);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenIds?.((ids) => [...ids, id]);
    const unsubscribe = backButton.subscribe(() => requestClose());
    return () => {
      unsubscribe();
      setOpenIds?.((ids) => ids.filter((openId) => openId !== id));
    };
  }, [backButton, id, setOpenIds]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          aria-hidden
          entering={FadeIn.duration(150)}
          exiting={FadeOut.duration(150)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          <Pressable tabIndex={-1} onPress={onClose} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, { justifyContent: placement }]}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
