import { AccountRoute } from '@/features/navigation';
import { ProfileForm } from '@/features/profiles';

export default function EditProfileRoute() {
  return <AccountRoute screen={ProfileForm} />;
}
