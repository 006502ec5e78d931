import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useDiscardGuard } from '@/components/forms';
import { Button, ButtonRow, dismissToast, Screen } from '@/components/ui';
import { checkBatch, isBlankLine, parseLine, type PaymentMethod } from '@/domain';
import type { AccountScreenProps } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useToday } from '@/stores';

import { useBatch } from '../batch/useBatch';
import { useScrollRequest } from '../batch/useScrollRequest';
import { returnToOverview } from '../returnToOverview';
import { LineInputs } from './LineInputs';
import { TypedLineList } from './TypedLineList';
import { useLineEditor } from './useLineEditor';

export function TypeLinesScreen({ account }: AccountScreenProps) {
  const t = useTranslator();
  const today = useToday();
  const { profile } = account;
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [scrollRequest, scrollToRow] = useScrollRequest();
  const editor = useLineEditor(profile, scrollToRow);
  const lines = useStore(editor.store, (state) => state.lines);
  const editedKey = useStore(editor.store, (state) => state.editedKey);
  const hasInput = useStore(
    editor.store,
    (state) => state.lines.length > 0 || !isBlankLine(state.draft),
  );
  const { discardDialog, leaveForm } = useDiscardGuard(hasInput);
  const batch = useBatch({
    account,
    method,
    scrollToRow,
    onSaved: () => leaveForm(() => returnToOverview(profile.id)),
  });

  // The previous save's Undo would sit just above the inputs, where it is tapped by mistake.
  useEffect(() => dismissToast(), []);

  const checks = checkBatch(batch.baseAccount, lines.map(parseLine), today);

  async function saveLines(): Promise<void> {
    const allLines = editor.finishLines();
    if (!allLines) return;
    await batch.submitBatch(checkBatch(batch.baseAccount, allLines.map(parseLine), today));
  }

  const footer = (
    <>
      <LineInputs profile={profile} editor={editor} batchError={batch.describeRejection(checks)} />
      {editedKey === null ? (
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('common.save')}
            disabled={!hasInput}
            onPress={saveLines}
          />
          <Button label={t('transcription.lines.next')} onPress={editor.submitInput} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            variant="danger"
            label={t('transcription.lines.remove')}
            onPress={editor.removeEditedLine}
          />
          <Button label={t('common.done')} onPress={editor.submitInput} />
        </ButtonRow>
      )}
    </>
  );

  return (
    <Screen kind="form" holdsList title={t('transcription.lines.title')} footer={footer}>
      <TypedLineList
        account={account}
        lines={lines}
        checks={checks}
        editedKey={editedKey}
        method={method}
        scrollRequest={scrollRequest}
        onChangeMethod={setMethod}
        onEdit={editor.editLine}
      />
      {batch.duplicatesSheet}
      {discardDialog}
    </Screen>
  );
}
