import { AccountRoute } from '@/features/navigation';
import { StartingBalanceScreen } from '@/features/transcription';

export default function StartingBalanceRoute() {
  return <AccountRoute screen={StartingBalanceScreen} />;
}
