import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ChoiceChips, Footnote, LIST_CONTENT_STYLE, Notice, useIsLargeText } from '@/components/ui';
import { SPACING } from '@/theme';

import { BranchRow } from './BranchRow';
import { EmptyFilterState, FirstSearchState, NoMatchState } from './emptyStates';
import { PinSearchBar } from './PinSearchBar';
import { searchBranches } from './searchBranches';
import type { Branch, BranchSearchResult } from './types';

const FILTERS = ['all', 'post_office', 'bank'] as const;

/** About two rows. Every row inside this distance of the viewport renders during a search. */
const DRAW_DISTANCE = 160;

type Filter = (typeof FILTERS)[number];

interface Search extends BranchSearchResult {
  pin: string;
}

interface BranchSearchListProps {
  onSelect: (branch: Branch) => void;
}

/** The PIN field and the filter, as the header of the list of their results. */
export const BranchSearchList = memo(function BranchSearchList({
  onSelect,
}: BranchSearchListProps) {
  const { t } = useTranslation();
  // At large sizes the footnote follows the results, which it would push off the screen.
  const isLargeText = useIsLargeText();
  const [search, setSearch] = useState<Search | null>(null);
  const [filter, setFilter] = useState<Filter>('all');
  const hasMatch = search !== null && search.match !== 'none';
  const branches = useMemo(
    () => search?.branches.filter(({ type }) => filter === 'all' || type === filter) ?? [],
    [search, filter],
  );

  function handleSearch(pin: string | null): void {
    if (pin === null) return setSearch(null);
    const result = searchBranches(pin);
    setSearch({ pin, ...result });
    setFilter('all');
    AccessibilityInfo.announceForAccessibility(
      t('branches.resultCount', { count: result.branches.length }),
    );
  }

  function renderEmptyState() {
    if (search === null) return <FirstSearchState />;
    if (filter === 'all') return <NoMatchState pin={search.pin} />;
    return <EmptyFilterState type={filter} onShowAll={() => setFilter('all')} />;
  }

  const footnote = branches.length > 0 && <Footnote>{t('branches.partialList')}</Footnote>;
  const header = (
    <View style={styles.header}>
      <PinSearchBar onSearch={handleSearch} />
      {hasMatch && (
        <ChoiceChips
          label={t('branches.filterLabel')}
          choices={FILTERS.map((value) => ({ value, label: t(`branches.type.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      {search?.match === 'prefix' && (
        <Notice icon="map-marker-distance" message={t('branches.prefixNote')} />
      )}
      {!isLargeText && footnote}
    </View>
  );

  return (
    <FlashList
      data={branches}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(branch) => branch.id}
      renderItem={({ item, index }) => (
        <BranchRow
          branch={item}
          isFirst={index === 0}
          isLast={index === branches.length - 1}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={isLargeText ? <View style={styles.footer}>{footnote}</View> : null}
      ListEmptyComponent={renderEmptyState()}
      // By default the list would scroll to keep a row in view when the filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
