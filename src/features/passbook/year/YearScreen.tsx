import { router, useLocalSearchParams } from 'expo-router';

import { Button, Card, EmptyState, ListRow, Screen } from '@/components/ui';
import { listPassbookYears } from '@/domain';
import {
  getProfileHref,
  getProfileScreenHref,
  type AccountScreenProps,
} from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useToday } from '@/stores';

import { InterestBreakdown } from './InterestBreakdown';
import { MissedYearCard } from './MissedYearCard';
import { YearSummaryCard } from './YearSummaryCard';

/** The FY that the `fy` parameter names, with the calculation of its interest. */
export function YearScreen({ account }: AccountScreenProps) {
  const t = useTranslator();
  const { fy } = useLocalSearchParams<{ fy?: string }>();
  const { profile } = account;
  const year = listPassbookYears(account, useToday()).find((candidate) => candidate.fy === fy);

  if (!year) {
    return (
      <Screen title={profile.name}>
        <EmptyState
          icon="calendar-question"
          title={t('passbook.year.missing.title')}
          message={t('passbook.year.missing.message')}
        >
          <Button
            label={t('passbook.year.missing.action')}
            onPress={() => router.dismissTo(getProfileHref(profile.id))}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={t('passbook.year.title', { fy: year.fy })}>
      <YearSummaryCard profile={profile} year={year} />
      {(year.status === 'notRecorded' || year.isMarkedMissed) && (
        <MissedYearCard profile={profile} year={year} />
      )}
      {year.isPast && (
        <Card holdsRows>
          <ListRow
            icon="check-decagram-outline"
            tone="success"
            title={t('passbook.year.match')}
            subtitle={t('passbook.year.matchHint')}
            onPress={() =>
              router.navigate(getProfileScreenHref(profile.id, 'match', { fy: year.fy }))
            }
          />
        </Card>
      )}
      {year.hasFigures && <InterestBreakdown profile={profile} year={year} />}
    </Screen>
  );
}
