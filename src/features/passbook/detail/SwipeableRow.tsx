import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  AppText,
  Icon,
  ListRow,
  Touchable,
  useIsLargeText,
  type ListRowProps,
  type PressHandler,
} from '@/components/ui';
import { createStylesHook, TONES, useTheme } from '@/theme';

const ACTION_WIDTH = 76;
const ACTION_APPEARANCES = {
  edit: { ...TONES.primary, icon: 'pencil-outline' },
  delete: { ...TONES.error, icon: 'trash-can-outline' },
} as const;

function SwipeAction({ name, onPress }: { name: 'edit' | 'delete'; onPress: PressHandler }) {
  const { t } = useTranslation();
  const { container, content, icon } = ACTION_APPEARANCES[name];
  const backgroundColor = useTheme().colors[container];
  const label = t(`common.${name}`);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[useStyles().action, { backgroundColor }]}
    >
      <Icon name={icon} size={22} color={content} />
      {!useIsLargeText() && (
        <AppText variant="tabLabel" color={content}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

interface SwipeableRowProps extends Omit<ListRowProps, 'onPress'> {
  /** The row closes when the list recycles it for another record. */
  recordId: string;
  onEdit: () => void;
  onDelete: PressHandler;
}

/** A row that edits on a tap, and offers Edit and Delete to a swipe and to a screen reader. */
export function SwipeableRow({ recordId, onEdit, onDelete, ...rowProps }: SwipeableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useRecyclingState(false, [recordId]);

  useEffect(() => {
    if (!isOpen) return undefined;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen]);

  function closeAndRun(action: PressHandler) {
    setIsOpen(false);
    return action();
  }

  // The container keeps its width for the gesture to measure; only an open row mounts buttons.
  function renderActions() {
    return (
      <View style={styles.actions}>
        {isOpen && <SwipeAction name="edit" onPress={() => closeAndRun(onEdit)} />}
        {isOpen && <SwipeAction name="delete" onPress={() => closeAndRun(onDelete)} />}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.row}
    >
      <ListRow
        {...rowProps}
        onPress={() => !isOpen && onEdit()}
        accessibilityActions={[
          { name: 'edit', label: t('common.edit') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? onDelete() : onEdit()
        }
      />
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.card },
  actions: { width: ACTION_WIDTH * 2, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
