import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';
import { HREFS } from '@/features/navigation';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="sign-direction"
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
      >
        <Button
          label={t('shell.notFound.action')}
          onPress={() => router.dismissTo(HREFS.calculator)}
        />
      </EmptyState>
    </Screen>
  );
}
