import { DepositScreen } from '@/features/entries';
import { AccountRoute } from '@/features/navigation';

export default function DepositRoute() {
  return <AccountRoute screen={DepositScreen} />;
}
