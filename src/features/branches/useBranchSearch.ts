import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useTranslator } from '@/i18n';

import { searchBranches } from './searchBranches';
import type { BranchFilter, BranchSearchResult } from './types';

/** A prefix match holds up to 2,310 branches, which the list receives a page at a time. */
const PAGE_SIZE = 50;

interface Search extends BranchSearchResult {
  pin: string;
}

export function useBranchSearch() {
  const t = useTranslator();
  const [search, setSearch] = useState<Search | null>(null);
  const [filter, setFilter] = useState<BranchFilter>('all');
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const matches = search?.branches.filter(({ type }) => filter === 'all' || type === filter) ?? [];
  const branches = matches.slice(0, maxCount);

  function changeFilter(nextFilter: BranchFilter): void {
    setFilter(nextFilter);
    setMaxCount(PAGE_SIZE);
  }

  /** A `pin` of `null` removes the results. */
  function searchPin(pin: string | null): void {
    if (pin === null) return setSearch(null);
    const result = searchBranches(pin);
    setSearch({ pin, ...result });
    changeFilter('all');
    AccessibilityInfo.announceForAccessibility(
      t('branches.resultCount', { count: result.branches.length }),
    );
  }

  function loadNextPage(): void {
    if (matches.length > maxCount) setMaxCount(maxCount + PAGE_SIZE);
  }

  return { search, filter, branches, searchPin, changeFilter, loadNextPage };
}
