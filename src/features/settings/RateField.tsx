import { TextField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useTranslator } from '@/i18n';

interface RateFieldProps {
  value: string;
  hasError: boolean;
  hint?: string;
  onChange: (text: string) => void;
  onSubmit: () => unknown;
}

export function RateField({ value, hasError, hint, onChange, onSubmit }: RateFieldProps) {
  const t = useTranslator();
  return (
    <TextField
      label={t('settings.rateLabel')}
      value={value}
      hint={hint}
      error={hasError ? t('common.rateProblem') : undefined}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      trailing={<AppText color="textSecondary">%</AppText>}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
