import { router } from 'expo-router';

import { AppText, Button, Card } from '@/components/ui';
import { getProfileScreenHref } from '@/features/navigation';
import { useTranslator } from '@/i18n';

export function NoEntriesCard({ profileId }: { profileId: string }) {
  const t = useTranslator();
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
