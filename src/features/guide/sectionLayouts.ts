import type { IconName } from '@/components/ui';
import type { FormId, OfficialPageId } from '@/data/forms';
import type { GuideSectionId } from '@/features/navigation';
import type { Tone } from '@/theme';

export interface SectionLayout {
  icon: IconName;
  tone: Tone;
  formIds?: readonly FormId[];
  pageIds?: readonly OfficialPageId[];
  linksToBranches?: boolean;
}

/** In reading order. A section's text is the strings under `guide.sections.<id>`. */
export const SECTION_LAYOUTS: Record<GuideSectionId, SectionLayout> = {
  opening: { icon: 'sprout-outline', tone: 'success', formIds: ['opening'], linksToBranches: true },
  deposits: { icon: 'cash-plus', tone: 'primary', pageIds: ['summary'] },
  interest: { icon: 'percent-outline', tone: 'warning', pageIds: ['rates'] },
  withdrawal: { icon: 'school-outline', tone: 'accent', formIds: ['withdrawal'] },
  prematureClosure: {
    icon: 'lock-open-variant-outline',
    tone: 'primary',
    formIds: ['prematureClosure'],
  },
  marriageClosure: { icon: 'ring', tone: 'accent', formIds: ['closure'] },
  revival: { icon: 'restore', tone: 'warning', pageIds: ['gazette'] },
  transfer: { icon: 'bank-transfer', tone: 'primary', linksToBranches: true },
  tax: { icon: 'receipt-text-outline', tone: 'success' },
  rateHistory: { icon: 'history', tone: 'warning', pageIds: ['rates', 'rateNotices'] },
  gazette: {
    icon: 'script-text-outline',
    tone: 'accent',
    pageIds: ['gazette', 'rules', 'indiaPost'],
  },
  calculation: { icon: 'calculator-variant-outline', tone: 'primary' },
};

export function isSectionId(value: string): value is GuideSectionId {
  return Object.hasOwn(SECTION_LAYOUTS, value);
}

export const SECTION_IDS = Object.keys(SECTION_LAYOUTS).filter(isSectionId);
