import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, dismissToast, Screen } from '@/components/ui';
import { checkBatch, isBlankLine, parseLine } from '@/domain';
import type { AccountScreenProps } from '@/features/navigation';
import { useToday } from '@/stores';

import { useBatch } from '../batch/useBatch';
import { LineInputs } from './LineInputs';
import { TypedLineList } from './TypedLineList';
import { useLineEditor } from './useLineEditor';

export function TypeLinesScreen({ account }: AccountScreenProps) {
  const { t } = useTranslation();
  const today = useToday();
  const editor = useLineEditor(account.profile);
  const { lines, draft, editedKey } = editor.state;
  const hasInput = lines.length > 0 || !isBlankLine(draft);
  const batch = useBatch(account, hasInput);
  const { baseAccount } = batch;

  const rows = useMemo(() => lines.map((line) => ({ ...line, ...parseLine(line) })), [lines]);
  const checks = useMemo(() => checkBatch(baseAccount, rows, today), [baseAccount, rows, today]);

  // The previous save's toast would cover the inputs, with its Undo over the amount.
  useEffect(() => dismissToast(), []);

  function scrollToLine(index: number | null): void {
    if (index !== null) batch.setScrollRequest({ index });
  }

  function advance(): void {
    scrollToLine(editor.advance());
  }

  async function saveLines(): Promise<void> {
    const allLines = editor.finishLines();
    if (allLines) await batch.submitBatch(checkBatch(baseAccount, allLines.map(parseLine), today));
  }

  const footer = (
    <>
      <LineInputs
        draft={draft}
        dateRef={editor.dateRef}
        amountRef={editor.amountRef}
        dateError={editor.dateError}
        amountError={editor.amountError}
        batchError={batch.describeRejection(checks)}
        onChangeDate={(text) => scrollToLine(editor.changeDate(text))}
        onChangeAmount={editor.changeAmount}
        onSubmit={advance}
      />
      {editedKey === null ? (
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('common.save')}
            disabled={!hasInput}
            onPress={saveLines}
          />
          <Button label={t('transcription.lines.next')} onPress={advance} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            variant="danger"
            label={t('transcription.lines.remove')}
            onPress={editor.removeEditedLine}
          />
          <Button label={t('common.done')} onPress={advance} />
        </ButtonRow>
      )}
    </>
  );

  return (
    <Screen kind="form" holdsList title={t('transcription.lines.title')} footer={footer}>
      <TypedLineList
        account={account}
        rows={rows}
        checks={checks}
        editedKey={editedKey}
        method={batch.method}
        scrollRequest={batch.scrollRequest}
        onChangeMethod={batch.setMethod}
        onEdit={editor.editLine}
      />
      {batch.overlays}
    </Screen>
  );
}
