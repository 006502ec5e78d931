import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { Platform, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

export const TABS = [
  { routeName: 'index', labelKey: 'calculator', icon: 'calculator-variant' },
  { routeName: 'passbook', labelKey: 'passbook', icon: 'book-open-variant' },
  { routeName: 'planner', labelKey: 'planner', icon: 'chart-timeline-variant' },
  { routeName: 'more', labelKey: 'more', icon: 'dots-horizontal' },
] as const;

/** iOS has no trait for `tab`, so VoiceOver would not announce one as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Four labels fit 320 dp up to this scale. */
const MAX_LABEL_SCALE = 1.25;

interface NavigationTabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

function NavigationTab({ tab, isSelected, navigation }: NavigationTabProps) {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(tab.routeName)}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={tab.icon} color={isSelected ? 'onPrimaryContainer' : 'textSecondary'} />
      </View>
      <AppText
        variant="tabLabel"
        color={isSelected ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {t(`shell.tabs.${tab.labelKey}`)}
      </AppText>
    </Touchable>
  );
}

/** Material 3's navigation bar. */
export function NavigationBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {TABS.map((tab) => (
        <NavigationTab
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === state.routes[state.index]?.name}
          navigation={navigation}
        />
      ))}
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
