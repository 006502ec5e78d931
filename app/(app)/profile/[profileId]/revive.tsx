import { AccountRoute } from '@/features/navigation';
import { ReviveScreen } from '@/features/revival';

export default function ReviveRoute() {
  return <AccountRoute screen={ReviveScreen} />;
}
