import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

export function CalculatorScreen() {
  const { t } = useTranslation();
  return <Screen kind="tab" title={t('shell.tabs.calculator')} />;
}
