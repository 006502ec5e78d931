import { Button, EmptyState, goBack, Screen } from '@/components/ui';
import { useTranslator } from '@/i18n';

/** Stands in for the edit form of an entry that no longer exists. */
export function MissingEntryScreen({ title, heading }: { title: string; heading: string }) {
  const t = useTranslator();
  return (
    <Screen kind="form" title={title}>
      <EmptyState icon="file-question-outline" title={heading} message={t('common.missingReason')}>
        <Button label={t('common.back')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
