import { router } from 'expo-router';
import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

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
import { useTranslator } from '@/i18n';

import type { GuideSection } from './buildGuideSection';
import { FormList } from './OfficialLinks';
import { GROUP_IDS } from './sectionLayouts';
import { useGuideSearch } from './useGuideSearch';

const SectionRow = memo(function SectionRow(props: { section: GuideSection; excerpt: string }) {
  const { id, icon, tone, title } = props.section;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={props.excerpt}
      onPress={() => router.navigate(getGuideSectionHref(id))}
    />
  );
});

function GuideResults({ query }: { query: string }) {
  const t = useTranslator();
  const { sectionResults, forms } = useGuideSearch(query);
  if (sectionResults.length === 0 && forms.length === 0) {
    return (
      // The wrapper keeps the message under the field, where the keyboard does not cover it.
      <View>
        <EmptyState
          icon="text-search"
          tone="neutral"
          title={t('guide.noResults.title')}
          message={t('guide.noResults.message')}
        />
      </View>
    );
  }

  function renderGroup(groupId: GuideSection['groupId']) {
    const results = sectionResults.filter(({ section }) => section.groupId === groupId);
    if (results.length === 0) return null;
    return (
      <ListGroup key={groupId} title={t(`guide.groups.${groupId}`)}>
        {results.map(({ section, excerpt }) => (
          <SectionRow key={section.id} section={section} excerpt={excerpt} />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      {GROUP_IDS.map(renderGroup)}
      <FormList forms={forms} />
      {forms.length > 0 && <Footnote>{t('guide.formsNote')}</Footnote>}
    </>
  );
}

/** Holds the query, so that a keystroke does not render the `Screen` around it. */
function GuideSearch() {
  const t = useTranslator();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const isEmpty = query === '';
  return (
    <>
      <TextField
        label={t('guide.search')}
        placeholder={t('guide.searchExample')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          isEmpty ? (
            <Icon name="magnify" color="textSecondary" />
          ) : (
            <IconButton icon="close" label={t('guide.clearSearch')} onPress={() => setQuery('')} />
          )
        }
      />
      <GuideResults query={deferredQuery} />
    </>
  );
}

export function GuideScreen() {
  const t = useTranslator();
  return (
    <Screen title={t('guide.title')}>
      <GuideSearch />
    </Screen>
  );
}
