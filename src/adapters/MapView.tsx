import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Circle, Marker } from 'react-native-maps';

import type { MapViewProps, Services } from '@/services';

const PIN_SPAN_DEGREES = 0.01;
const AREA_SPAN_DEGREES = 0.06;
const AREA_RADIUS_METERS = 2000;
// Legible on both the light and the dark map.
const OVERLAY_COLOR = '#5B6CE0';
const AREA_FILL_COLOR = 'rgba(91, 108, 224, 0.2)';

function MapView({ latitude, longitude, isApproximate, title, onLoaded }: MapViewProps) {
  const coordinate = { latitude, longitude };
  const span = isApproximate ? AREA_SPAN_DEGREES : PIN_SPAN_DEGREES;
  // Google Maps fires `onMapReady` even without tiles. Apple Maps never fires `onMapLoaded`.
  const loadHandler =
    Platform.OS === 'android' ? { onMapLoaded: onLoaded } : { onMapReady: onLoaded };

  return (
    <NativeMapView
      // `initialRegion` is read once, so another point needs another map.
      key={`${latitude},${longitude}`}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...coordinate, latitudeDelta: span, longitudeDelta: span }}
      accessibilityLabel={title}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      {...loadHandler}
    >
      {isApproximate ? (
        <Circle
          center={coordinate}
          radius={AREA_RADIUS_METERS}
          strokeWidth={2}
          strokeColor={OVERLAY_COLOR}
          fillColor={AREA_FILL_COLOR}
        />
      ) : (
        <Marker coordinate={coordinate} title={title} pinColor={OVERLAY_COLOR} />
      )}
    </NativeMapView>
  );
}

/** Returns `null` in an Android build without a Google Maps key, where mounting a map crashes. */
export function getMapView(): Services['MapView'] {
  const hasAndroidMapKey = Constants.expoConfig?.extra?.hasAndroidMapKey === true;
  return Platform.OS === 'android' && !hasAndroidMapKey ? null : MapView;
}
