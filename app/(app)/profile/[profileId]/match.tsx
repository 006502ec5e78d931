import { AccountRoute } from '@/features/navigation';
import { MatchScreen } from '@/features/reconciliation';

export default function MatchRoute() {
  return <AccountRoute screen={MatchScreen} />;
}
