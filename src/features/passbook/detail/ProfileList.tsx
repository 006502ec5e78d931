import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment, List, SectionHeader, SegmentedControl } from '@/components/ui';
import type { AccountScreenProps } from '@/features/navigation';
import { SavedPlanList } from '@/features/plans';
import { useTranslator } from '@/i18n';
import { useCollection, usePrivateAmountFormatter, useToday } from '@/stores';
import { SPACING } from '@/theme';

import { YearCard } from '../year/YearCard';
import { AccountOverview } from './AccountOverview';
import { EntryRow } from './EntryRow';
import { listProfileItems, type ProfileListItem, type ProfileView } from './listItems';
import { NoEntriesCard } from './NoEntriesCard';
import { useEntryDeletion } from './useEntryDeletion';

/** The profile screen's one scrolling list: the overview, then the chosen view's rows. */
export function ProfileList({ account }: AccountScreenProps) {
  const t = useTranslator();
  const today = useToday();
  const formatAmount = usePrivateAmountFormatter();
  const { requestDeletion, deletionDialog } = useEntryDeletion(account);
  const profileId = account.profile.id;
  const hasPlans = useCollection('plans').some((plan) => plan.profileId === profileId);
  const views: ProfileView[] = hasPlans ? ['entries', 'years', 'plans'] : ['entries', 'years'];
  const [chosenView, setChosenView] = useState<ProfileView>('entries');
  const view = views.includes(chosenView) ? chosenView : 'entries';
  const items = listProfileItems(account, view, today);

  function renderItem({ item }: { item: ProfileListItem }) {
    switch (item.type) {
      case 'fyHeader':
        return (
          <View style={styles.fyHeader}>
            <SectionHeader
              title={item.fy}
              value={item.depositTotal > 0 ? formatAmount(item.depositTotal) : undefined}
            />
          </View>
        );
      case 'entry':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <EntryRow profileId={profileId} entry={item.entry} onDelete={requestDeletion} />
          </CardSegment>
        );
      case 'year':
        return (
          <View style={styles.card}>
            <YearCard profileId={profileId} year={item.year} />
          </View>
        );
      case 'noEntries':
        return (
          <View style={styles.card}>
            <NoEntriesCard profileId={profileId} />
          </View>
        );
      case 'plans':
        return (
          <View style={styles.card}>
            <SavedPlanList profileId={profileId} />
          </View>
        );
    }
  }

  return (
    <>
      <List
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <View style={styles.header}>
            <AccountOverview account={account} />
            <SegmentedControl
              label={t('passbook.detail.views.label')}
              choices={views.map((value) => ({
                value,
                label: t(`passbook.detail.views.${value}`),
              }))}
              value={view}
              onChange={setChosenView}
            />
          </View>
        }
      />
      {deletionDialog}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  fyHeader: { paddingTop: SPACING.sm },
  card: { paddingTop: SPACING.md },
});
