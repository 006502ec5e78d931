import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getMapView } from './MapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const POINT = { latitude: 18.94, longitude: 72.84 };

function renderMap(overrides = {}) {
  Constants.expoConfig.extra.hasAndroidMapKey = true;
  const MapView = getMapView();
  render(
    <MapView
      {...POINT}
      isApproximate={false}
      title="Mumbai GPO"
      onLoaded={() => {}}
      {...overrides}
    />,
  );
  return screen.getByLabelText('Mumbai GPO');
}

it('is unavailable only on Android when the build has no map key', () => {
  Constants.expoConfig.extra.hasAndroidMapKey = false;
  expect(getMapView() === null).toBe(Platform.OS === 'android');
});

it('draws a pin on an exact point', () => {
  expect(renderMap().children).toMatchObject([{ type: 'Marker', props: { coordinate: POINT } }]);
});

it('draws an area around an approximate point', () => {
  const map = renderMap({ isApproximate: true });
  expect(map.children).toMatchObject([{ type: 'Circle', props: { center: POINT } }]);
});

it.each([
  ['onMapReady', 'ios'],
  ['onMapLoaded', 'android'],
])('treats %s as loaded only on %s', (eventName, platform) => {
  const onLoaded = jest.fn();
  renderMap({ onLoaded }).props[eventName]?.();
  expect(onLoaded).toHaveBeenCalledTimes(Platform.OS === platform ? 1 : 0);
});
