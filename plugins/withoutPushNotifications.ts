import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

// Firebase Messaging, a dependency of expo-notifications, requests a push token at launch unless
// these flags are false. It also stays uninitialized because the app has no google-services.json.
const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });

/** Removes the remote notification setup of expo-notifications. Reminders are local. */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutFirebaseAutoInit]);

export default withoutPushNotifications;
