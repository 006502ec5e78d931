import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card } from '@/components/ui';
import { getProfileScreenHref } from '@/features/navigation';

export function NoEntriesCard({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong" align="center">
        {t('passbook.entries.empty.title')}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t('passbook.entries.empty.message')}
      </AppText>
      <Button
        variant="tonal"
        icon="book-open-page-variant-outline"
        label={t('passbook.menu.copy')}
        onPress={() => router.navigate(getProfileScreenHref(profileId, 'copy'))}
      />
    </Card>
  );
}
