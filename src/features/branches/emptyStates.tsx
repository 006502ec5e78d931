import { Button, EmptyState } from '@/components/ui';
import { useTranslator } from '@/i18n';

import type { BranchType } from './types';

export function FirstSearchState() {
  const t = useTranslator();
  return (
    <EmptyState
      icon="map-marker-outline"
      tone="accent"
      title={t('branches.firstSearch.title')}
      message={t('branches.firstSearch.message')}
    />
  );
}

export function NoMatchState({ pin }: { pin: string }) {
  const t = useTranslator();
  return (
    <EmptyState
      icon="map-search-outline"
      tone="neutral"
      title={t('branches.noMatch.title', { pin })}
      message={t('branches.noMatch.message')}
    />
  );
}

export function EmptyFilterState({ type, onShowAll }: { type: BranchType; onShowAll: () => void }) {
  const t = useTranslator();
  return (
    <EmptyState
      icon="filter-off-outline"
      tone="neutral"
      title={t(`branches.emptyFilter.${type}.title`)}
      message={t(`branches.emptyFilter.${type}.message`)}
    >
      <Button variant="tonal" label={t('branches.emptyFilter.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}
