import { NOTE_MAX_LENGTH } from '@/domain';
import { useTranslator } from '@/i18n';

import { AppText } from '../ui';
import { TextField, type TextFieldProps } from './TextField';

/** An entry's optional note, with a count against its limit. */
export function NoteField(props: Omit<TextFieldProps, 'label'> & { value: string }) {
  const t = useTranslator();
  return (
    <TextField
      {...props}
      label={t('common.note')}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      maxLength={NOTE_MAX_LENGTH}
      trailing={
        <AppText variant="caption" color="textSecondary">
          {`${props.value.length}/${NOTE_MAX_LENGTH}`}
        </AppText>
      }
    />
  );
}
