import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { Button, Footnote, goBack, ListGroup, ListRow, Screen } from '@/components/ui';
import { findRevivalDateRange, getRevivalOutlook, listArrearsCandidates } from '@/domain';
import { getGuideSectionHref, type AccountScreenProps } from '@/features/navigation';
import { useTranslator } from '@/i18n';

import { MarkArrearsSheet } from './MarkArrearsSheet';
import { MissedYearList } from './MissedYearList';
import { OutlookSummary } from './OutlookSummary';
import { PaidArrearsList } from './PaidArrearsList';
import { PaymentSheet } from './PaymentSheet';

export function ReviveScreen({ account }: AccountScreenProps) {
  const t = useTranslator();
  const [activeSheet, setActiveSheet] = useState<'payment' | 'markArrears' | null>(null);
  const outlook = useMemo(() => getRevivalOutlook(account), [account]);
  const candidates = useMemo(() => listArrearsCandidates(account), [account]);
  const dateRange = findRevivalDateRange(account);
  const isPayable = outlook.kind === 'payable';
  const hasUnrecordedFy = account.standings.some(({ status }) => status === 'notRecorded');
  const openPaymentSheet = () => setActiveSheet('payment');
  const closeSheet = () => setActiveSheet(null);

  const footer = isPayable ? (
    <Button label={t('revival.action.record')} onPress={openPaymentSheet} />
  ) : (
    <Button label={t('common.done')} onPress={goBack} />
  );

  return (
    <Screen title={t('revival.title')} footer={footer}>
      <OutlookSummary account={account} outlook={outlook} />
      <MissedYearList account={account} />
      <PaidArrearsList account={account} />
      {hasUnrecordedFy && <Footnote>{t('revival.unrecordedYears')}</Footnote>}
      <ListGroup>
        {dateRange && !isPayable && (
          <ListRow
            icon="calendar-check-outline"
            title={t('revival.action.recordEarlier')}
            subtitle={t('revival.action.recordEarlierHint')}
            onPress={openPaymentSheet}
          />
        )}
        {candidates.length > 0 && (
          <ListRow
            icon="tag-check-outline"
            title={t('revival.action.mark')}
            subtitle={t('revival.action.markHint')}
            onPress={() => setActiveSheet('markArrears')}
          />
        )}
        <ListRow
          icon="file-document-outline"
          tone="warning"
          title={t('revival.action.guide')}
          subtitle={t('revival.action.guideHint')}
          onPress={() => router.navigate(getGuideSectionHref('revival'))}
        />
      </ListGroup>
      {activeSheet === 'payment' && dateRange && (
        <PaymentSheet account={account} dateRange={dateRange} onClose={closeSheet} />
      )}
      {activeSheet === 'markArrears' && (
        <MarkArrearsSheet candidates={candidates} onClose={closeSheet} />
      )}
    </Screen>
  );
}
