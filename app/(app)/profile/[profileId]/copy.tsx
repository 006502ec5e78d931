import { AccountRoute } from '@/features/navigation';
import { CopyOverviewScreen } from '@/features/transcription';

export default function CopyOverviewRoute() {
  return <AccountRoute screen={CopyOverviewScreen} />;
}
