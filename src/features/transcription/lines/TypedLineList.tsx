import { useTranslation } from 'react-i18next';

import { PaymentMethodControl } from '@/components/forms';
import { AppText, Footnote, ListGroup, ListRow } from '@/components/ui';
import {
  formatRupees,
  type AccountSummary,
  type BatchLine,
  type LineCheck,
  type PaymentMethod,
} from '@/domain';
import { useDateFormatter } from '@/i18n';

import { BatchList } from '../batch/BatchList';
import { BatchRow } from '../batch/BatchRow';
import { BatchSummary } from '../batch/BatchSummary';
import { useLineDescriber } from '../batch/useLineDescriber';
import type { ScrollRequest } from '../batch/useScrollRequest';
import type { TypedLine } from './lineEditor';

interface TypedLineListProps {
  account: AccountSummary;
  rows: readonly (TypedLine & BatchLine)[];
  /** One for each of `rows`. */
  checks: readonly LineCheck[];
  editedKey: number | null;
  method: PaymentMethod;
  scrollRequest: ScrollRequest | null;
  onChangeMethod: (method: PaymentMethod) => void;
  onEdit: (line: TypedLine) => void;
}

export function TypedLineList(props: TypedLineListProps) {
  const { account, rows, checks, editedKey, method, scrollRequest, onChangeMethod, onEdit } = props;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { describeCheck } = useLineDescriber(account.profile);
  const editingMessage = { tone: 'neutral', text: t('transcription.lines.editing') } as const;

  function renderRow(row: TypedLine & BatchLine, index: number) {
    const { key, date, amount, dateText, amountText } = row;
    const isEdited = key === editedKey;
    return (
      <BatchRow
        leading={
          <AppText variant="amountCell" color="textSecondary">
            {index + 1}
          </AppText>
        }
        dateText={date === null ? dateText || t('transcription.lines.noDate') : formatDate(date)}
        amountText={amount === null ? amountText : formatRupees(amount)}
        message={describeCheck(checks[index], dateText) ?? (isEdited ? editingMessage : undefined)}
        isSelected={isEdited}
        onPress={() => onEdit({ key, dateText, amountText })}
      />
    );
  }

  const header = (
    <>
      <PaymentMethodControl value={method} onChange={onChangeMethod} />
      {rows.length === 0 && (
        <ListGroup>
          <ListRow
            icon="dialpad"
            tone="accent"
            title={t('transcription.lines.emptyTitle')}
            subtitle={t('transcription.lines.emptyMessage')}
          />
        </ListGroup>
      )}
      <Footnote>{t('transcription.lines.footnote')}</Footnote>
      {rows.length > 0 && <BatchSummary account={account} lines={rows} />}
    </>
  );

  return (
    <BatchList rows={rows} header={header} scrollRequest={scrollRequest} renderRow={renderRow} />
  );
}
