import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Footnote, Icon, ListRow, SectionHeader, Sheet } from '@/components/ui';
import { formatRupees, type PlanInput } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { putRecords, useCollection } from '@/stores';
import { SPACING } from '@/theme';

import { PlanSummary } from './PlanSummary';

interface ProfileOptionProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

function ProfileOption({ isSelected, ...rowProps }: ProfileOptionProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
    />
  );
}

/** Asks whose plan this is, and stores it. It stays open when the write fails. */
export function SavePlanSheet({ plan, onClose }: { plan: PlanInput; onClose: () => void }) {
  const t = useTranslator();
  const { clock, idGenerator } = useServices();
  const commit = useCommit();
  const profiles = useCollection('profiles');
  const [planId] = useState(() => idGenerator.createId());
  const [profile, setProfile] = useState(profiles.at(0));

  async function savePlan(): Promise<void> {
    const record = {
      ...plan,
      ...(profile && { profileId: profile.id }),
      id: planId,
      createdAt: clock.getNow().toISOString(),
    };
    const successMessage = profile
      ? t('plans.save.savedFor', { name: profile.name })
      : t('plans.save.saved');
    if (await commit(putRecords('plans', [record]), { successMessage })) onClose();
  }

  return (
    <Sheet
      title={t('plans.save.title')}
      holdsRows
      footer={<Button label={t('common.save')} onPress={savePlan} />}
      onClose={onClose}
    >
      <Card holdsRows style={styles.summary}>
        <PlanSummary plan={plan} formatAmount={formatRupees} />
      </Card>
      {profiles.length === 0 ? (
        <View style={styles.inset}>
          <Footnote>{t('plans.save.firstProfileHint')}</Footnote>
        </View>
      ) : (
        <View role="radiogroup" aria-label={t('plans.save.question')}>
          <View style={styles.inset}>
            <SectionHeader title={t('plans.save.question')} />
          </View>
          {profiles.map((option) => (
            <ProfileOption
              key={option.id}
              title={option.name}
              isSelected={option.id === profile?.id}
              onPress={() => setProfile(option)}
            />
          ))}
          <ProfileOption
            title={t('plans.noProfile')}
            subtitle={t('plans.save.noProfileHint')}
            isSelected={profile === undefined}
            onPress={() => setProfile(undefined)}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  inset: { paddingHorizontal: SPACING.md },
});
