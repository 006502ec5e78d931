import { AccountRoute } from '@/features/navigation';
import { TypeLinesScreen } from '@/features/transcription';

export default function TypeLinesRoute() {
  return <AccountRoute screen={TypeLinesScreen} />;
}
