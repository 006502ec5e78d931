import { router } from 'expo-router';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms';
import {
  EmptyState,
  Footnote,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
} from '@/components/ui';
import { getGuideSectionHref } from '@/features/navigation';

import { FormList } from './OfficialLinks';
import { useGuideSearch } from './useGuideSearch';

const GuideResults = memo(function GuideResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const { sectionResults, forms } = useGuideSearch(query);
  if (sectionResults.length === 0 && forms.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title={t('guide.noResults.title')}
        message={t('guide.noResults.message')}
      />
    );
  }
  return (
    <>
      {sectionResults.length > 0 && (
        <ListGroup title={t('guide.rulesHeading')}>
          {sectionResults.map(({ section, excerpt }) => (
            <ListRow
              key={section.id}
              icon={section.icon}
              tone={section.tone}
              title={section.title}
              subtitle={excerpt}
              onPress={() => router.navigate(getGuideSectionHref(section.id))}
            />
          ))}
        </ListGroup>
      )}
      <FormList forms={forms} />
      {forms.length > 0 && <Footnote>{t('guide.formsNote')}</Footnote>}
    </>
  );
});

export function GuideScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen title={t('guide.title')}>
      <TextField
        label={t('guide.search')}
        placeholder={t('guide.searchExample')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          query === '' ? (
            <Icon name="magnify" color="textSecondary" />
          ) : (
            <IconButton icon="close" label={t('guide.clearSearch')} onPress={() => setQuery('')} />
          )
        }
      />
      <GuideResults query={deferredQuery} />
    </Screen>
  );
}
