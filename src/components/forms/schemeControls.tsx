import { DEPOSIT_MODES, PAYMENT_METHODS, type DepositMode, type PaymentMethod } from '@/domain';
import { useTranslator } from '@/i18n';

import { SegmentedControl, type ChoiceProps } from '../ui';

type ControlProps<Value> = Pick<ChoiceProps<Value>, 'value' | 'onChange'>;

export function DepositModeControl(props: ControlProps<DepositMode>) {
  const t = useTranslator();
  const choices = DEPOSIT_MODES.map((value) => ({ value, label: t(`common.mode.${value}`) }));
  return <SegmentedControl {...props} label={t('common.mode.label')} choices={choices} />;
}

export function PaymentMethodControl(props: ControlProps<PaymentMethod>) {
  const t = useTranslator();
  const choices = PAYMENT_METHODS.map((value) => ({ value, label: t(`common.method.${value}`) }));
  return <SegmentedControl {...props} label={t('common.method.label')} choices={choices} />;
}
