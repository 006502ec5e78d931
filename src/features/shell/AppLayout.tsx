import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { ReminderCoordinator } from '@/features/reminders';

export function AppLayout() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation }} />
      <ReminderCoordinator />
    </>
  );
}
