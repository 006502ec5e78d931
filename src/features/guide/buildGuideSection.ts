import type { TFunction } from 'i18next';

import { OFFICIAL_RATES } from '@/data/rates';
import { getRateOn } from '@/domain';
import type { GuideSectionId } from '@/features/navigation';
import type { DateFormatter } from '@/i18n';

import { SECTION_LAYOUTS, type SectionLayout } from './sectionLayouts';

export interface GuidePoint {
  title: string;
  text: string;
}

export interface GuideSection extends SectionLayout {
  id: GuideSectionId;
  title: string;
  answer: string;
  /** Words that find the section but are never shown: synonyms, and English in other languages. */
  keywords: string;
  points: GuidePoint[];
  source: string;
}

/** Returns the section in the language of `t`, with the bundled rate filled in. */
export function buildGuideSection(
  t: TFunction,
  { formatDate }: DateFormatter,
  id: GuideSectionId,
): GuideSection {
  const { rates, confirmedThrough } = OFFICIAL_RATES;
  const text = t(`guide.sections.${id}`, {
    returnObjects: true,
    rate: getRateOn(rates, confirmedThrough),
    confirmedDate: formatDate(confirmedThrough),
  });
  return { ...SECTION_LAYOUTS[id], ...text, id, points: Object.values<GuidePoint>(text.points) };
}
