import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FORMS } from '@/data/forms';

import { includesEveryTerm, normalizeSearchText, splitSearchTerms } from './searchText';
import { useGuideSections, type GuideSection } from './useGuideSections';

function indexSection(section: GuideSection) {
  const passages = [
    { excerpt: section.answer, searchText: `${section.title} ${section.answer}` },
    ...section.points.map(({ title, text }) => ({ excerpt: text, searchText: `${title} ${text}` })),
  ].map(({ excerpt, searchText }) => ({ excerpt, searchText: normalizeSearchText(searchText) }));
  return { section, passages, searchText: passages.map((item) => item.searchText).join(' ') };
}

/** Returns the sections and forms that hold every word of `query`: all of them when it is empty. */
export function useGuideSearch(query: string) {
  const { t } = useTranslation();
  const sections = useGuideSections();
  const sectionIndex = useMemo(() => sections.map(indexSection), [sections]);
  const terms = splitSearchTerms(query);

  const sectionResults = sectionIndex
    .filter(({ searchText }) => includesEveryTerm(searchText, terms))
    .map(({ section, passages }) => {
      const passage = passages.find(({ searchText }) => includesEveryTerm(searchText, terms));
      return { section, excerpt: passage?.excerpt ?? section.answer };
    });

  const forms = FORMS.filter(({ id, schemeNumber = '', postOfficeNumber }) => {
    const { title, purpose } = t(`guide.forms.${id}`, { returnObjects: true });
    const text = [t('guide.formsHeading'), title, purpose, schemeNumber, postOfficeNumber].join(
      ' ',
    );
    return includesEveryTerm(normalizeSearchText(text), terms);
  });

  return { sectionResults, forms };
}
