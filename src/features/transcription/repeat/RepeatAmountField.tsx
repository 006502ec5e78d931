import { memo, startTransition } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LargeAmountField } from '@/components/forms';
import { AppText } from '@/components/ui';

import { useAmountFieldProps, type AmountFormValues } from './useAmountForm';

interface RepeatAmountFieldProps {
  control: Control<AmountFormValues>;
  /** Called in a transition, so that rendering the preview does not delay a keystroke. */
  onPreviewText: (text: string) => void;
}

export const RepeatAmountField = memo(function RepeatAmountField(props: RepeatAmountFieldProps) {
  const { control, onPreviewText } = props;
  const { t } = useTranslation();
  const fieldProps = useAmountFieldProps(control);
  const label = t('transcription.repeat.amount');

  function changeText(text: string): void {
    fieldProps.onChangeText(text);
    startTransition(() => onPreviewText(text));
  }

  return (
    <View>
      <AppText aria-hidden variant="label" color="textSecondary" align="center">
        {label}
      </AppText>
      <LargeAmountField
        {...fieldProps}
        isCentered
        autoFocus
        label={label}
        onChangeText={changeText}
      />
    </View>
  );
});
