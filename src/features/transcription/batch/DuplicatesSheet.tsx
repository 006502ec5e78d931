import { AppText, Button, Sheet } from '@/components/ui';
import { listCheckedEntries, type DatedAmount, type LineCheck } from '@/domain';
import { useTranslator } from '@/i18n';

interface DuplicatesSheetProps {
  checks: readonly LineCheck[];
  onSave: (entries: DatedAmount[]) => Promise<void>;
  onClose: () => void;
}

export function DuplicatesSheet({ checks, onSave, onClose }: DuplicatesSheetProps) {
  const t = useTranslator();
  const uniqueEntries = listCheckedEntries(checks.filter(({ status }) => status === 'valid'));
  const title = t('transcription.duplicate.title', { count: checks.length - uniqueEntries.length });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{t('transcription.duplicate.message')}</AppText>
      {uniqueEntries.length > 0 && (
        <Button label={t('transcription.duplicate.skip')} onPress={() => onSave(uniqueEntries)} />
      )}
      <Button variant="tonal" label={t('transcription.duplicate.review')} onPress={onClose} />
      <Button
        variant="text"
        label={t('transcription.duplicate.keep')}
        onPress={() => onSave(listCheckedEntries(checks))}
      />
    </Sheet>
  );
}
