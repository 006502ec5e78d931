import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '@/services';

export const haptics: Haptics = {
  signalSuccess() {
    // The Android call follows the system's touch feedback setting and needs no VIBRATE permission.
    const feedback =
      Platform.OS === 'android'
        ? ExpoHaptics.performAndroidHapticsAsync(ExpoHaptics.AndroidHaptics.Confirm)
        : ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success);
    // `Confirm` rejects below Android 11. Missing feedback does not affect the action it follows.
    feedback.catch(() => undefined);
  },
};
