import { describe, expect, it } from 'vitest';

import {
  findBackupViolations,
  findIosViolations,
  findPermissionViolations,
} from './nativeConfigRules';

function declarePermission(shortName, overrides = {}) {
  return {
    name: `android.permission.${shortName}`,
    source: 'expo-example',
    isRemoval: false,
    ...overrides,
  };
}

describe('findPermissionViolations', () => {
  const usedPermissions = [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ].map((shortName) => declarePermission(shortName));

  it('accepts the permissions that the app uses', () => {
    expect(findPermissionViolations(usedPermissions)).toEqual([]);
  });

  it('names the library that declares an unused permission', () => {
    expect(findPermissionViolations([...usedPermissions, declarePermission('CAMERA')])).toEqual([
      'expo-example declares the unused permission android.permission.CAMERA.',
    ]);
  });

  it('accepts an unused permission that the app manifest removes', () => {
    const declarations = [
      ...usedPermissions,
      declarePermission('CAMERA'),
      declarePermission('CAMERA', { isRemoval: true }),
    ];
    expect(findPermissionViolations(declarations)).toEqual([]);
  });

  it('rejects the removal of a permission that the app uses', () => {
    const removal = declarePermission('POST_NOTIFICATIONS', { isRemoval: true });
    expect(findPermissionViolations([...usedPermissions, removal])).toEqual([
      'The merged manifest lacks the required permission android.permission.POST_NOTIFICATIONS.',
    ]);
  });
});

describe('findBackupViolations', () => {
  const domains = ['database', 'sharedpref', 'file'];
  const excludedDomains = { 'cloud-backup': domains, 'device-transfer': domains };

  it('accepts a configuration that disables backup and transfer', () => {
    expect(findBackupViolations({ allowBackup: 'false', excludedDomains })).toEqual([]);
  });

  it.each(['true', undefined])('rejects allowBackup %s', (allowBackup) => {
    expect(findBackupViolations({ allowBackup, excludedDomains })).toEqual([
      expect.stringContaining('android:allowBackup'),
    ]);
  });

  it('rejects rules that leave device transfer enabled', () => {
    const config = { allowBackup: 'false', excludedDomains: { 'cloud-backup': domains } };
    expect(findBackupViolations(config)).toContain(
      'android:dataExtractionRules does not exclude "database" from device-transfer.',
    );
  });
});

describe('findIosViolations', () => {
  const infoPlist = { RCTAsyncStorageExcludeFromBackup: true };

  it('accepts an app without entitlements or usage descriptions', () => {
    expect(findIosViolations({ entitlements: {}, infoPlist })).toEqual([]);
  });

  it('rejects the push entitlement', () => {
    const entitlements = { 'aps-environment': 'development' };
    expect(findIosViolations({ entitlements, infoPlist })).toEqual([
      'The iOS app has the unused entitlement aps-environment.',
    ]);
  });

  it.each(['NSLocationWhenInUseUsageDescription', 'UIBackgroundModes'])('rejects %s', (key) => {
    const config = { entitlements: {}, infoPlist: { ...infoPlist, [key]: 'value' } };
    expect(findIosViolations(config)).toEqual([`Info.plist has the unused key ${key}.`]);
  });

  it('rejects storage that iCloud backs up', () => {
    const config = { entitlements: {}, infoPlist: { RCTAsyncStorageExcludeFromBackup: false } };
    expect(findIosViolations(config)).toEqual([
      'RCTAsyncStorageExcludeFromBackup in Info.plist must be true.',
    ]);
  });
});
