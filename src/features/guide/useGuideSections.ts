import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OFFICIAL_RATES } from '@/data/rates';
import { getRateOn } from '@/domain';
import type { GuideSectionId } from '@/features/navigation';
import { useDateFormatter } from '@/i18n';

import { isSectionId, SECTION_LAYOUTS, type SectionLayout } from './sectionLayouts';

export interface GuidePoint {
  title: string;
  text: string;
}

export interface GuideSection extends SectionLayout {
  id: GuideSectionId;
  title: string;
  answer: string;
  points: GuidePoint[];
  source: string;
}

/** Returns every section in the app's language, with the bundled rate filled in. */
export function useGuideSections(): GuideSection[] {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return useMemo(() => {
    const { rates, confirmedThrough } = OFFICIAL_RATES;
    const texts = t('guide.sections', {
      returnObjects: true,
      rate: getRateOn(rates, confirmedThrough),
      confirmedDate: formatDate(confirmedThrough),
    });
    return Object.keys(SECTION_LAYOUTS)
      .filter(isSectionId)
      .map((id) => ({
        ...SECTION_LAYOUTS[id],
        ...texts[id],
        id,
        points: Object.values<GuidePoint>(texts[id].points),
      }));
  }, [t, formatDate]);
}
