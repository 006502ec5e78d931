import { router } from 'expo-router';

import { Button, EmptyState, Screen } from '@/components/ui';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';

export function NotFoundScreen() {
  const t = useTranslator();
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
