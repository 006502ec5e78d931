import { IconButton } from '@/components/ui';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { changeSettings, useSetting } from '@/stores';

export function HideAmountsButton() {
  const t = useTranslator();
  const commit = useCommit();
  const amountsHidden = useSetting('amountsHidden');
  return (
    <IconButton
      icon={amountsHidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(amountsHidden ? 'passbook.list.showAmounts' : 'passbook.list.hideAmounts')}
      onPress={() => commit(changeSettings({ amountsHidden: !amountsHidden }))}
    />
  );
}
