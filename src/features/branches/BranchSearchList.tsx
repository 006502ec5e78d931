import { StyleSheet, View } from 'react-native';

import { ChoiceChips, Footnote, List, Notice, useIsLargeText } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

import { BranchRow } from './BranchRow';
import { EmptyFilterState, FirstSearchState, NoMatchState } from './emptyStates';
import { PinSearchBar } from './PinSearchBar';
import type { Branch } from './types';
import { useBranchSearch } from './useBranchSearch';

const FILTERS = ['all', 'post_office', 'bank'] as const;

/** The PIN field and the filter, as the header of the list of their results. */
export function BranchSearchList({ onSelect }: { onSelect: (branch: Branch) => void }) {
  const t = useTranslator();
  // At large sizes the footnote follows the results, which it would push off the screen.
  const isLargeText = useIsLargeText();
  const { search, filter, branches, searchPin, changeFilter, loadNextPage } = useBranchSearch();
  const hasMatch = search !== null && search.match !== 'none';

  function renderEmptyState() {
    if (search === null) return <FirstSearchState />;
    if (filter === 'all') return <NoMatchState pin={search.pin} />;
    return <EmptyFilterState type={filter} onShowAll={() => changeFilter('all')} />;
  }

  const footnote = branches.length > 0 && <Footnote>{t('branches.partialList')}</Footnote>;
  const header = (
    <View style={styles.header}>
      <PinSearchBar onSearch={searchPin} />
      {hasMatch && (
        <ChoiceChips
          label={t('branches.filterLabel')}
          choices={FILTERS.map((value) => ({ value, label: t(`branches.type.${value}`) }))}
          value={filter}
          onChange={changeFilter}
        />
      )}
      {search?.match === 'prefix' && (
        <Notice icon="map-marker-distance" message={t('branches.prefixNote')} />
      )}
      {!isLargeText && footnote}
    </View>
  );

  return (
    <List
      data={branches}
      keyExtractor={(branch) => branch.id}
      renderItem={({ item, index }) => (
        <BranchRow
          branch={item}
          isFirst={index === 0}
          isLast={index === branches.length - 1}
          onSelect={onSelect}
        />
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={isLargeText ? <View style={styles.footer}>{footnote}</View> : null}
      ListEmptyComponent={renderEmptyState()}
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
