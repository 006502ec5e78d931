import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useCommit } from '@/features/persistence';
import { changeSettings, useSetting } from '@/stores';

export function HideAmountsButton() {
  const { t } = useTranslation();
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
