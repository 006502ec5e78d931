import { AccountRoute } from '@/features/navigation';
import { RepeatDepositScreen } from '@/features/transcription';

export default function RepeatDepositRoute() {
  return <AccountRoute screen={RepeatDepositScreen} />;
}
