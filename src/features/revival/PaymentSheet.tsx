import { useMemo, useState } from 'react';

import { DateField, PaymentMethodControl } from '@/components/forms';
import { Button, Card, Sheet } from '@/components/ui';
import {
  buildRevivalDeposits,
  quoteRevival,
  type AccountSummary,
  type PaymentMethod,
  type RevivalDateRange,
} from '@/domain';
import { ConfirmedBalanceNotice } from '@/features/entries';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { putRecords, removeRecords, usePrivateAmountFormatter, useToday } from '@/stores';

import { QuoteLines } from './QuoteLines';
import { useNoRoomMessage } from './useNoRoomMessage';

interface PaymentSheetProps {
  account: AccountSummary;
  dateRange: RevivalDateRange;
  onClose: () => void;
}

export function PaymentSheet({ account, dateRange, onClose }: PaymentSheetProps) {
  const t = useTranslator();
  const { clock, idGenerator } = useServices();
  const commit = useCommit();
  const formatAmount = usePrivateAmountFormatter();
  const today = useToday();
  const [ids] = useState(() => ({
    arrearsId: idGenerator.createId(),
    minimumId: idGenerator.createId(),
  }));
  const [date, setDate] = useState(dateRange.maximumDate);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const quote = useMemo(() => quoteRevival(account, date), [account, date]);
  const noRoomMessage = useNoRoomMessage(account, quote);

  async function savePayment(): Promise<void> {
    const createdAt = clock.getNow().toISOString();
    const payment = { ...ids, profileId: account.profile.id, method, createdAt };
    const isSaved = await commit(putRecords('deposits', buildRevivalDeposits(quote, payment)), {
      successMessage: t('revival.toast.recorded', { amount: formatAmount(quote.depositTotal) }),
      undo: removeRecords('deposits', Object.values(ids)),
    });
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title={t('revival.action.record')}
      subtitle={t('revival.payment.subtitle')}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} disabled={!quote.fitsFyRoom} onPress={savePayment} />
      }
    >
      <DateField
        {...dateRange}
        label={t('revival.payment.date')}
        value={date}
        today={today}
        error={noRoomMessage}
        hint={t('revival.clears', { fys: quote.fys.join(', ') })}
        onChange={setDate}
      />
      <PaymentMethodControl value={method} onChange={setMethod} />
      <ConfirmedBalanceNotice account={account} date={date} />
      <Card>
        <QuoteLines quote={quote} />
      </Card>
    </Sheet>
  );
}
