import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, SplitRow, Touchable } from '@/components/ui';
import type { PassbookYear } from '@/domain';
import { getProfileScreenHref } from '@/features/navigation';
import { SPACING } from '@/theme';

import { DefaultedChip, YearChips } from './YearChips';
import { YearFigures } from './YearFigures';

interface YearCardProps {
  profileId: string;
  year: PassbookYear;
}

export const YearCard = memo(function YearCard({ profileId, year }: YearCardProps) {
  const yearHref = getProfileScreenHref(profileId, 'year', { fy: year.fy });
  return (
    <Card holdsRows>
      <Touchable onPress={() => router.navigate(yearHref)} style={styles.content}>
        <View style={styles.heading}>
          <SplitRow style={styles.title}>
            <AppText variant="bodyStrong">{year.fy}</AppText>
            <YearChips year={year} />
          </SplitRow>
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </View>
        <YearFigures year={year} />
      </Touchable>
      {year.status === 'defaulted' && (
        <View style={styles.defaulted}>
          <DefaultedChip profileId={profileId} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
  heading: { minHeight: SPACING.xl, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
  defaulted: { paddingHorizontal: SPACING.lg },
});
