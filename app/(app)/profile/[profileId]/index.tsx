import { AccountRoute } from '@/features/navigation';
import { ProfileScreen } from '@/features/passbook';

export default function ProfileRoute() {
  return <AccountRoute screen={ProfileScreen} />;
}
