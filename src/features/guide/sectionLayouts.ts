import type { IconName } from '@/components/ui';
import type { FormId, OfficialPageId } from '@/data/forms';
import type { GuideSectionId } from '@/features/navigation';
import type { Tone } from '@/theme';

/** In reading order. A group's heading is the string `guide.groups.<id>`. */
export const GROUP_IDS = ['saving', 'payout', 'reference'] as const;

export interface SectionLayout {
  groupId: (typeof GROUP_IDS)[number];
  icon: IconName;
  tone: Tone;
  formIds?: readonly FormId[];
  pageIds?: readonly OfficialPageId[];
  /** The screen that the section's button opens. Its label is `guide.actions.<actionId>`. */
  actionId?: 'branches' | 'rates' | 'taxStatement';
}

/** In reading order. A section's text is the strings under `guide.sections.<id>`. */
export const SECTION_LAYOUTS: Record<GuideSectionId, SectionLayout> = {
  opening: {
    groupId: 'saving',
    icon: 'sprout-outline',
    tone: 'success',
    formIds: ['opening'],
    actionId: 'branches',
  },
  deposits: { groupId: 'saving', icon: 'cash-plus', tone: 'primary', pageIds: ['summary'] },
  interest: { groupId: 'saving', icon: 'percent-outline', tone: 'warning', pageIds: ['rates'] },
  revival: { groupId: 'saving', icon: 'restore', tone: 'accent', pageIds: ['gazette'] },
  transfer: { groupId: 'saving', icon: 'bank-transfer', tone: 'primary', actionId: 'branches' },
  withdrawal: {
    groupId: 'payout',
    icon: 'school-outline',
    tone: 'warning',
    formIds: ['withdrawal'],
  },
  marriageClosure: { groupId: 'payout', icon: 'ring', tone: 'accent', formIds: ['closure'] },
  prematureClosure: {
    groupId: 'payout',
    icon: 'lock-open-variant-outline',
    tone: 'primary',
    formIds: ['prematureClosure'],
  },
  tax: {
    groupId: 'reference',
    icon: 'receipt-text-outline',
    tone: 'success',
    actionId: 'taxStatement',
  },
  rateHistory: {
    groupId: 'reference',
    icon: 'history',
    tone: 'warning',
    pageIds: ['rates', 'rateNotices'],
    actionId: 'rates',
  },
  gazette: {
    groupId: 'reference',
    icon: 'script-text-outline',
    tone: 'accent',
    pageIds: ['gazette', 'rules', 'indiaPost'],
  },
  calculation: { groupId: 'reference', icon: 'calculator-variant-outline', tone: 'primary' },
};

export function isSectionId(value: string): value is GuideSectionId {
  return Object.hasOwn(SECTION_LAYOUTS, value);
}

export const SECTION_IDS = Object.keys(SECTION_LAYOUTS).filter(isSectionId);
