import { ProgressBar } from '@/components/ui';
import { FY_MAXIMUM, type Rupees } from '@/domain';
import { useSetting } from '@/stores';

/** An FY's deposits against the maximum. It stays empty while amounts are hidden. */
export function FyProgressBar({ deposited }: { deposited: Rupees }) {
  return <ProgressBar fraction={useSetting('amountsHidden') ? 0 : deposited / FY_MAXIMUM} />;
}
