import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FORMS, type FormRef } from '@/data/forms';
import { useDateFormatter } from '@/i18n';

import { buildGuideSection, type GuideSection } from './buildGuideSection';
import { includesEveryTerm, normalizeSearchText, splitSearchTerms } from './searchText';
import { SECTION_IDS } from './sectionLayouts';

function indexSection(section: GuideSection) {
  const passages = [
    { excerpt: section.answer, searchText: `${section.title} ${section.answer}` },
    ...section.points.map(({ title, text }) => ({ excerpt: text, searchText: `${title} ${text}` })),
  ].map(({ excerpt, searchText }) => ({ excerpt, searchText: normalizeSearchText(searchText) }));
  return { section, passages, searchText: passages.map((item) => item.searchText).join(' ') };
}

function indexForm(t: TFunction, form: FormRef) {
  const { title, purpose } = t(`guide.forms.${form.id}`, { returnObjects: true });
  const words = [t('guide.formsHeading'), title, purpose, form.schemeNumber, form.postOfficeNumber];
  return { form, searchText: normalizeSearchText(words.join(' ')) };
}

/** Returns the sections and forms that hold every word of `query`: all of them when it is empty. */
export function useGuideSearch(query: string) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const sectionIndex = useMemo(
    () => SECTION_IDS.map((id) => indexSection(buildGuideSection(t, dateFormatter, id))),
    [t, dateFormatter],
  );
  const formIndex = useMemo(() => FORMS.map((form) => indexForm(t, form)), [t]);
  const terms = splitSearchTerms(query);

  const sectionResults = sectionIndex
    .filter(({ searchText }) => includesEveryTerm(searchText, terms))
    .map(({ section, passages }) => {
      const passage = passages.find(({ searchText }) => includesEveryTerm(searchText, terms));
      return { section, excerpt: passage?.excerpt ?? section.answer };
    });

  const forms = formIndex
    .filter(({ searchText }) => includesEveryTerm(searchText, terms))
    .map(({ form }) => form);

  return { sectionResults, forms };
}
