import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import { FORMS, type FormRef } from '@/data/forms';
import { useDateFormatter, useTranslator } from '@/i18n';

import { buildGuideSection, type GuideSection } from './buildGuideSection';
import { includesEveryTerm, normalizeSearchText, splitSearchTerms } from './searchText';
import { SECTION_IDS } from './sectionLayouts';

function joinSearchText(...parts: (string | undefined)[]): string {
  return normalizeSearchText(parts.join(' '));
}

function indexSection(section: GuideSection) {
  const { title, answer, keywords, points } = section;
  const passages = [
    { excerpt: answer, searchText: joinSearchText(title, answer) },
    ...points.map((point) => ({
      excerpt: point.text,
      searchText: joinSearchText(point.title, point.text),
    })),
  ];
  const passageTexts = passages.map((passage) => passage.searchText);
  return { section, passages, searchText: [...passageTexts, joinSearchText(keywords)].join(' ') };
}

function indexForm(t: TFunction, form: FormRef) {
  const { title, purpose, keywords } = t(`guide.forms.${form.id}`, { returnObjects: true });
  const numbers = [form.schemeNumber, form.postOfficeNumber];
  const searchText = joinSearchText(t('guide.formsHeading'), title, purpose, keywords, ...numbers);
  return { form, searchText };
}

/** Returns the sections and forms that hold every word of `query`: all of them when it is empty. */
export function useGuideSearch(query: string) {
  const t = useTranslator();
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
