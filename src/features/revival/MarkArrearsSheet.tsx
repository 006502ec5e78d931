import { useState } from 'react';

import { AppText, Button, ListRow, Sheet } from '@/components/ui';
import type { ArrearsCandidate } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { useArrearsMarks } from './useArrearsMarks';

const PAGE_SIZE = 12;

interface MarkArrearsSheetProps {
  candidates: readonly ArrearsCandidate[];
  onClose: () => void;
}

export function MarkArrearsSheet({ candidates, onClose }: MarkArrearsSheetProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const { markArrears } = useArrearsMarks();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <Sheet
      title={t('revival.markSheet.title')}
      subtitle={t('revival.markSheet.subtitle')}
      onClose={onClose}
      holdsRows
    >
      {candidates.slice(0, visibleCount).map((candidate) => {
        const { deposit, fys, leavesOwnFyUnpaid } = candidate;
        return (
          <ListRow
            key={deposit.id}
            icon="tag-outline"
            title={formatDate(deposit.date)}
            subtitle={t('revival.clears', { fys: fys.join(', ') })}
            value={formatAmount(deposit.amount)}
            onPress={() => {
              onClose();
              return markArrears(candidate);
            }}
          >
            {leavesOwnFyUnpaid && (
              <AppText variant="caption" color="warning">
                {t('revival.markSheet.leavesUnpaid', { fy: deposit.fy })}
              </AppText>
            )}
          </ListRow>
        );
      })}
      {visibleCount < candidates.length && (
        <Button
          variant="text"
          label={t('revival.markSheet.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
