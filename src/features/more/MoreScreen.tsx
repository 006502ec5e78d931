import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

export function MoreScreen() {
  const { t } = useTranslation();
  return <Screen kind="tab" title={t('shell.tabs.more')} />;
}
