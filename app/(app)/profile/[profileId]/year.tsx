import { AccountRoute } from '@/features/navigation';
import { YearScreen } from '@/features/passbook';

export default function YearRoute() {
  return <AccountRoute screen={YearScreen} />;
}
