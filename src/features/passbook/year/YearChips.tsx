import { router } from 'expo-router';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { StatusChip } from '@/components/ui';
import type { PassbookYear } from '@/domain';
import { getProfileScreenHref } from '@/features/navigation';
import { useTranslator } from '@/i18n';

/** The states of `year` that need no action, as children of the parent's row. */
export function YearChips({ year: { status, isConfirmed, isCredited } }: { year: PassbookYear }) {
  const t = useTranslator();
  return (
    <>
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
    </>
  );
}

export function DefaultedChip({ profileId, style }: { profileId: string; style?: ViewStyle }) {
  const t = useTranslator();
  return (
    <View style={[styles.row, style]}>
      <StatusChip
        tone="warning"
        icon="alert-outline"
        label={t('passbook.year.defaulted')}
        onPress={() => router.navigate(getProfileScreenHref(profileId, 'revive'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
