import { useRecyclingState } from '@shopify/flash-list';
import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  AppText,
  Icon,
  ListRow,
  Touchable,
  useIsLargeText,
  type ListRowProps,
  type PressHandler,
} from '@/components/ui';
import { useTranslator } from '@/i18n';
import { createStylesHook, TONES, useTheme } from '@/theme';

const ACTION_WIDTH = 76;
const OPEN_OFFSET = -2 * ACTION_WIDTH;
const SWIPE_ACTIVATION_DISTANCE = 10;
/** A release counts as the offset that its velocity would reach in this time. */
const FLING_SECONDS = 0.05;
const SETTLE_TIMING = { duration: 180 };
const ACTION_APPEARANCES = {
  edit: { ...TONES.primary, icon: 'pencil-outline' },
  delete: { ...TONES.error, icon: 'trash-can-outline' },
} as const;

function SwipeAction({ name, onPress }: { name: 'edit' | 'delete'; onPress: PressHandler }) {
  const t = useTranslator();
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

/**
 * A row that edits on a tap, and offers Edit and Delete to a swipe and to a screen reader. It does
 * not use ReanimatedSwipeable, which mounts two gestures and six animated views for every row.
 */
export function SwipeableRow({ recordId, onEdit, onDelete, ...rowProps }: SwipeableRowProps) {
  const t = useTranslator();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useRecyclingState(false, [recordId]);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isOpen) return undefined;
    // Resets the offset of an open row that the list recycles.
    return () => offset.set(0);
  }, [isOpen, offset]);

  function closeRow(): void {
    offset.set(
      withTiming(0, SETTLE_TIMING, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(setIsOpen, false);
      }),
    );
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setIsOpen, true);
    })
    .onChange(({ changeX }) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, OPEN_OFFSET, 0));
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      const projectedOffset = offset.get() + velocityX * FLING_SECONDS;
      if (projectedOffset < OPEN_OFFSET / 2) offset.set(withTiming(OPEN_OFFSET, SETTLE_TIMING));
      else scheduleOnRN(closeRow);
    });

  function closeAndRun(action: PressHandler) {
    closeRow();
    return action();
  }

  return (
    <View>
      {isOpen && (
        <View style={styles.actions}>
          <SwipeAction name="edit" onPress={() => closeAndRun(onEdit)} />
          <SwipeAction name="delete" onPress={() => closeAndRun(onDelete)} />
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[styles.row, offsetStyle]}>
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
          {isOpen && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.card },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
