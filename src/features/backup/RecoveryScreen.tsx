import { Screen } from '@/components/ui';

export function RecoveryScreen() {
  return <Screen />;
}
