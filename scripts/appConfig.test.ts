import { afterEach, describe, expect, it, vi } from 'vitest';

import createConfig from '../app.config';

function stubBuildEnvironment({ profile, platform, mapKey }) {
  vi.stubEnv('EAS_BUILD_PROFILE', profile);
  vi.stubEnv('EAS_BUILD_PLATFORM', platform);
  vi.stubEnv('GOOGLE_MAPS_ANDROID_API_KEY', mapKey);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('the Android map key', () => {
  it.each([undefined, '', ' '])('fails a production Android build when it is %j', (mapKey) => {
    stubBuildEnvironment({ profile: 'production', platform: 'android', mapKey });
    expect(createConfig).toThrow('GOOGLE_MAPS_ANDROID_API_KEY is required');
  });

  it('is not required by a production iOS build', () => {
    stubBuildEnvironment({ profile: 'production', platform: 'ios' });
    expect(createConfig).not.toThrow();
  });

  it('is reported as absent to a preview build that lacks it', () => {
    stubBuildEnvironment({ profile: 'preview', platform: 'android' });
    expect(createConfig().extra.hasAndroidMapKey).toBe(false);
  });

  it('reaches both the native map and the app', () => {
    stubBuildEnvironment({ profile: 'production', platform: 'android', mapKey: 'map-key' });
    const { plugins, extra } = createConfig();
    expect(plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'map-key' }]);
    expect(extra.hasAndroidMapKey).toBe(true);
  });
});
