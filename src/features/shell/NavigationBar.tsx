import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

export const TABS = [
  { routeName: 'index', labelKey: 'calculator', icon: 'calculator-variant' },
  { routeName: 'passbook', labelKey: 'passbook', icon: 'book-open-variant' },
  { routeName: 'planner', labelKey: 'planner', icon: 'chart-timeline-variant' },
  { routeName: 'more', labelKey: 'more', icon: 'dots-horizontal' },
] as const;

/** Four labels fit 320 dp up to this scale. */
const MAX_LABEL_SCALE = 1.25;

/** Material 3's navigation bar. */
export function NavigationBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={isSelected ? 'onPrimaryContainer' : 'textSecondary'} />
            </View>
            <AppText
              variant="tabLabel"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {t(`shell.tabs.${labelKey}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm + 2 },
  indicator: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    // Android drops the radius of a view whose background appears after its first layout.
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
