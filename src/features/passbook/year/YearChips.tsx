import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/ui';
import type { PassbookYear } from '@/domain';
import { getProfileScreenHref } from '@/features/navigation';
import { SPACING } from '@/theme';

/** The states of `year` that need no action. */
export function YearChips({ year: { status, isConfirmed, isCredited } }: { year: PassbookYear }) {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {!isCredited && <StatusChip tone="primary" label={t('passbook.year.current')} />}
      {status === 'notRecorded' && (
        <StatusChip tone="neutral" label={t('passbook.year.notRecorded')} />
      )}
      {status === 'revived' && (
        <StatusChip tone="primary" icon="history" label={t('passbook.year.revived')} />
      )}
      {isConfirmed && (
        <StatusChip
          tone="success"
          icon="check-decagram-outline"
          label={t('passbook.year.confirmed')}
        />
      )}
    </View>
  );
}

export function DefaultedChip({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      <StatusChip
        tone="warning"
        icon="alert-outline"
        label={t('passbook.year.defaulted')}
        onPress={() => router.navigate(getProfileScreenHref(profileId, 'revive'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.xs },
});
