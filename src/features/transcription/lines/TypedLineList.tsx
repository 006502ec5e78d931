import { View } from 'react-native';

import { PaymentMethodControl } from '@/components/forms';
import { Footnote, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { parseLine, type AccountSummary, type LineCheck, type PaymentMethod } from '@/domain';
import { useTranslator } from '@/i18n';

import { BatchList } from '../batch/BatchList';
import { BatchSummary } from '../batch/BatchSummary';
import type { ScrollRequest } from '../batch/useScrollRequest';
import type { TypedLine } from './lineEditor';
import { TypedLineRow } from './TypedLineRow';

interface TypedLineListProps {
  account: AccountSummary;
  lines: readonly TypedLine[];
  /** One for each of `lines`. */
  checks: readonly LineCheck[];
  editedKey: number | null;
  method: PaymentMethod;
  scrollRequest: ScrollRequest | null;
  onChangeMethod: (method: PaymentMethod) => void;
  onEdit: (line: TypedLine) => void;
}

function Instructions() {
  const t = useTranslator();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="dialpad"
          tone="accent"
          title={t('transcription.lines.emptyTitle')}
          subtitle={t('transcription.lines.emptyMessage')}
        />
      </ListGroup>
      <Footnote>{t('transcription.lines.footnote')}</Footnote>
    </>
  );
}

export function TypedLineList(props: TypedLineListProps) {
  const { account, lines, checks, editedKey, method, scrollRequest, onChangeMethod, onEdit } =
    props;
  const t = useTranslator();

  function renderRow(line: TypedLine, index: number) {
    return (
      <TypedLineRow
        profile={account.profile}
        line={line}
        lineNumber={index + 1}
        check={checks[index]}
        isEdited={line.key === editedKey}
        onEdit={onEdit}
      />
    );
  }

  const header = (
    <>
      {lines.length === 0 && <Instructions />}
      <View>
        <SectionHeader title={t('transcription.lines.method')} />
        <PaymentMethodControl value={method} onChange={onChangeMethod} />
      </View>
      {lines.length > 0 && <BatchSummary account={account} lines={lines.map(parseLine)} />}
    </>
  );

  return (
    <BatchList rows={lines} header={header} scrollRequest={scrollRequest} renderRow={renderRow} />
  );
}
