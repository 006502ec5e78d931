import type { IconName } from '@/components/ui';
import type { AccountPhase } from '@/domain';
import type { Tone } from '@/theme';

export const PHASE_APPEARANCES = {
  depositsEnded: { tone: 'primary', icon: 'flag-checkered' },
  matured: { tone: 'success', icon: 'sprout-outline' },
  closed: { tone: 'neutral', icon: 'lock-outline' },
} as const satisfies Record<Exclude<AccountPhase, 'depositing'>, { tone: Tone; icon: IconName }>;
