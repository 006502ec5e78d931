import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useDiscardGuard } from '@/components/forms';
import { Button, Card, Footnote, Screen } from '@/components/ui';
import { EARLIEST_DATE, SCHEME_START_DATE, type Account } from '@/domain';
import { getProfileHref, getProfileScreenHref, HREFS } from '@/features/navigation';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { putRecords, useToday } from '@/stores';
import { SPACING } from '@/theme';

import { DeleteProfileButton } from './DeleteProfileButton';
import { ProfileDateField, ProfileSwitchRow, ProfileTextField } from './profileFields';
import {
  createProfileFormSchema,
  toProfile,
  toProfileFormValues,
  type ProfileFormValues,
} from './profileFormValues';
import { useProfileDateMessages } from './useProfileDateMessages';

function openCopyScreen(profileId: string): void {
  router.replace(getProfileHref(profileId));
  router.navigate(getProfileScreenHref(profileId, 'copy'));
}

/** Edits the profile of `account`, or creates a profile when `account` is absent. */
export function ProfileForm({ account }: { account?: Account }) {
  const t = useTranslator();
  const { clock, idGenerator } = useServices();
  const today = useToday();
  const commit = useCommit();
  const [id] = useState(() => account?.profile.id ?? idGenerator.createId());
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toProfileFormValues(account?.profile, today),
    resolver: zodResolver(createProfileFormSchema(t)),
  });
  const isClosed = useWatch({ control, name: 'isClosed' });
  const messages = useProfileDateMessages(control, account);
  const { discardDialog, leaveForm } = useDiscardGuard(formState.isDirty);

  async function saveProfile(values: ProfileFormValues): Promise<void> {
    if (messages.openDateError ?? messages.closeDateError) return;
    const updatedAt = clock.getNow().toISOString();
    const { createdAt = updatedAt, missedFys } = account?.profile ?? {};
    const profile = toProfile(values, { id, createdAt, updatedAt, missedFys });
    const successMessage = t('passbook.profileForm.saved');
    if (!(await commit(putRecords('profiles', [profile]), { successMessage }))) return;
    if (!account && profile.accountOpenDate < today) leaveForm(() => openCopyScreen(id));
    else leaveForm();
  }

  return (
    <Screen
      kind="form"
      title={t(account ? 'passbook.profileForm.editTitle' : 'passbook.list.addDaughter')}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveProfile)} />}
    >
      <Card>
        <ProfileTextField
          control={control}
          name="name"
          label={t('passbook.profileForm.name')}
          autoFocus={!account}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <ProfileDateField
          control={control}
          name="dob"
          label={t('passbook.profileForm.dob')}
          minimumDate={EARLIEST_DATE}
          startsWithYear
        />
        <ProfileDateField
          control={control}
          name="accountOpenDate"
          label={t('passbook.profileForm.accountOpenDate')}
          minimumDate={SCHEME_START_DATE}
          startsWithYear
          error={messages.openDateError}
          warning={messages.openDateWarning}
          hint={t('passbook.profileForm.accountOpenDateHint')}
        />
      </Card>
      <Card>
        <ProfileTextField
          control={control}
          name="accountSuffix"
          label={t('passbook.profileForm.accountSuffix')}
          hint={t('passbook.profileForm.accountSuffixHint')}
          inputMode="numeric"
        />
        <ProfileTextField
          control={control}
          name="branchName"
          label={t('passbook.profileForm.branchName')}
          autoCapitalize="words"
        />
      </Card>
      <Card holdsRows>
        <ProfileSwitchRow
          control={control}
          name="tenthPassed"
          title={t('passbook.profileForm.tenthPassed')}
          subtitle={t('passbook.profileForm.tenthPassedHint')}
        />
        {account && (
          <ProfileSwitchRow
            control={control}
            name="isClosed"
            title={t('passbook.profileForm.isClosed')}
            subtitle={t('passbook.profileForm.isClosedHint')}
          />
        )}
        {isClosed && (
          <ProfileDateField
            control={control}
            name="accountCloseDate"
            label={t('passbook.profileForm.accountCloseDate')}
            minimumDate={SCHEME_START_DATE}
            error={messages.closeDateError}
            style={styles.closeDateField}
          />
        )}
      </Card>
      {account ? (
        <DeleteProfileButton
          profile={account.profile}
          onDeleted={() => leaveForm(() => router.dismissTo(HREFS.passbook))}
        />
      ) : (
        <Footnote>{t('passbook.profileForm.privacy')}</Footnote>
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeDateField: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
