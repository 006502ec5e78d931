import { AppText } from '@/components/ui';
import { formatRupees, parseLine, type LineCheck, type Profile } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';

import { BatchRow } from '../batch/BatchRow';
import { useLineDescriber } from '../batch/useLineDescriber';
import type { TypedLine } from './lineEditor';

interface TypedLineRowProps {
  profile: Profile;
  line: TypedLine;
  lineNumber: number;
  check: LineCheck | undefined;
  isEdited: boolean;
  onEdit: (line: TypedLine) => void;
}

/** A date or an amount that cannot be read is shown as typed. */
export function TypedLineRow(props: TypedLineRowProps) {
  const { profile, line, lineNumber, check, isEdited, onEdit } = props;
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const { describeCheck } = useLineDescriber(profile);
  const { dateText, amountText } = line;
  const { date, amount } = parseLine(line);
  const editingMessage = { tone: 'neutral', text: t('transcription.lines.editing') } as const;

  return (
    <BatchRow
      leading={
        <AppText variant="amountCell" color="textSecondary">
          {lineNumber}
        </AppText>
      }
      dateText={date === null ? dateText || t('transcription.lines.noDate') : formatDate(date)}
      amountText={amount === null ? amountText : formatRupees(amount)}
      message={describeCheck(check, dateText) ?? (isEdited ? editingMessage : undefined)}
      isSelected={isEdited}
      onPress={() => onEdit(line)}
    />
  );
}
