import { AccountRoute } from '@/features/navigation';
import { WithdrawalScreen } from '@/features/withdrawals';

export default function WithdrawalRoute() {
  return <AccountRoute screen={WithdrawalScreen} />;
}
