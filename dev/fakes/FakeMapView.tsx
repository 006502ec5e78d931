import { useEffect } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import type { MapViewProps } from '@/services';
import { createStylesHook, SPACING } from '@/theme';

export function FakeMapView({ latitude, longitude, isApproximate, onLoaded }: MapViewProps) {
  const styles = useStyles();
  useEffect(() => onLoaded(), [onLoaded]);
  return (
    <View testID="map" style={styles.map}>
      <Icon name={isApproximate ? 'map-marker-radius' : 'map-marker'} size={40} color="success" />
      <AppText variant="caption" color="success">
        {`${latitude}, ${longitude}`}
      </AppText>
    </View>
  );
}

/** A map whose tiles never arrive. */
export function SlowMapView() {
  return null;
}

export function CrashingMapView(): never {
  throw new Error('Simulated render failure in MapView.');
}

const useStyles = createStylesHook(({ colors }) => ({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.successContainer,
  },
}));
