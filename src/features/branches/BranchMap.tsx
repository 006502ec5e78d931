import { useState, type ComponentType } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText, Icon, useAnnouncement, useHasElapsed, type IconName } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { useServices, type MapViewProps } from '@/services';
import { createStylesHook, RADIUS, SPACING, useTheme } from '@/theme';

import { formatBranchTitle } from './branchLabels';
import type { Branch } from './types';
import { useIsOnline } from './useIsOnline';

const MAP_LOAD_TIMEOUT_MS = 8_000;
const MAP_HEIGHT = 184;

const MESSAGE_ICONS = {
  offline: 'map-marker-off-outline',
  noPoint: 'map-marker-question-outline',
  noMap: 'map-outline',
} as const satisfies Record<string, IconName>;

function MapMessage({ reason }: { reason: keyof typeof MESSAGE_ICONS }) {
  const t = useTranslator();
  const styles = useStyles();
  const title = t(`branches.map.${reason}.title`);
  useAnnouncement(title);
  return (
    <View style={styles.placeholder}>
      <Icon name={MESSAGE_ICONS[reason]} size={36} color="textSecondary" />
      <AppText variant="bodyStrong" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`branches.map.${reason}.message`)}
      </AppText>
    </View>
  );
}

function MapSpinner() {
  const t = useTranslator();
  const { colors } = useTheme();
  return (
    <View style={useStyles().placeholder}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </View>
  );
}

interface TimedMapProps extends Omit<MapViewProps, 'onLoaded'> {
  MapView: ComponentType<MapViewProps>;
}

/** Covers the map until it has loaded. It stays mounted after the timeout, so it may still load. */
function TimedMap({ MapView, ...mapProps }: TimedMapProps) {
  const styles = useStyles();
  const [isLoaded, setIsLoaded] = useState(false);
  const hasTimedOut = useHasElapsed(MAP_LOAD_TIMEOUT_MS);

  return (
    <>
      <View aria-hidden={!isLoaded} style={styles.map}>
        <MapView {...mapProps} onLoaded={() => setIsLoaded(true)} />
      </View>
      {!isLoaded && (hasTimedOut ? <MapMessage reason="offline" /> : <MapSpinner />)}
    </>
  );
}

function MapContent({ branch }: { branch: Branch }) {
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const { lat, lng, isApproximate } = branch;

  if (isOnline === null) return <MapSpinner />;
  if (!isOnline) return <MapMessage reason="offline" />;
  if (lat === undefined || lng === undefined) return <MapMessage reason="noPoint" />;
  if (MapView === null) return <MapMessage reason="noMap" />;
  return (
    <TimedMap
      MapView={MapView}
      latitude={lat}
      longitude={lng}
      isApproximate={isApproximate}
      title={formatBranchTitle(branch)}
    />
  );
}

export function BranchMap({ branch }: { branch: Branch }) {
  return (
    <View style={useStyles().frame}>
      <MapContent branch={branch} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { minHeight: MAP_HEIGHT, borderRadius: RADIUS.card, overflow: 'hidden' },
  map: { position: 'absolute', inset: 0 },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    backgroundColor: colors.field,
  },
}));
