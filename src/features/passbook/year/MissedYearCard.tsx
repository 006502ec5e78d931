import { SwitchRow } from '@/components/forms';
import { Card } from '@/components/ui';
import { setFyMissed, type PassbookYear, type Profile } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { putRecords } from '@/stores';

/** Marks a year without recorded deposits as missed, or removes the mark. */
export function MissedYearCard({ profile, year }: { profile: Profile; year: PassbookYear }) {
  const t = useTranslator();
  const { clock } = useServices();
  const commit = useCommit();

  function storeMark(isMissed: boolean) {
    const updatedAt = clock.getNow().toISOString();
    return commit(
      putRecords('profiles', [{ ...setFyMissed(profile, year.fy, isMissed), updatedAt }]),
    );
  }

  return (
    <Card holdsRows>
      <SwitchRow
        title={t('passbook.year.markMissed')}
        subtitle={t('passbook.year.markMissedHint')}
        value={year.isMarkedMissed}
        onChange={storeMark}
      />
    </Card>
  );
}
