import { Card, EmptyState, Footnote, Notice } from '@/components/ui';
import {
  getAccountEndDate,
  getLastDepositDate,
  type AccountSummary,
  type RevivalOutlook,
} from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';

import { QuoteHero } from './QuoteHero';
import { QuoteLines } from './QuoteLines';
import { useNoRoomMessage } from './useNoRoomMessage';

function NotDefaultedState({ account: { profile, deposits } }: { account: AccountSummary }) {
  const t = useTranslator();
  const state = deposits.some(({ revivedFys }) => revivedFys?.length) ? 'revived' : 'notDefaulted';
  return (
    <EmptyState
      icon="check-decagram-outline"
      tone="success"
      title={t(`revival.${state}.title`)}
      message={t(`revival.${state}.message`, { name: profile.name })}
    />
  );
}

function ExpiredState({ account: { profile, phase } }: { account: AccountSummary }) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const state = phase === 'depositsEnded' ? 'expired' : 'ended';
  return (
    <EmptyState
      icon="sprout-outline"
      tone="success"
      title={t(`revival.${state}.title`)}
      message={t(`revival.${state}.message`, {
        name: profile.name,
        lastDate: formatDate(getLastDepositDate(profile)),
        endDate: formatDate(getAccountEndDate(profile)),
      })}
    />
  );
}

interface OutlookSummaryProps {
  account: AccountSummary;
  outlook: RevivalOutlook;
}

/** The screen's answer: the amount for the counter, or why there is none. */
export function OutlookSummary({ account, outlook }: OutlookSummaryProps) {
  const t = useTranslator();
  const noRoomMessage = useNoRoomMessage(
    account,
    'todayQuote' in outlook ? outlook.todayQuote : null,
  );
  if (outlook.kind === 'notDefaulted') return <NotDefaultedState account={account} />;
  if (outlook.kind === 'expired') return <ExpiredState account={account} />;
  return (
    <>
      {noRoomMessage !== undefined && (
        <Notice title={t('revival.noRoom.title')} message={noRoomMessage} />
      )}
      {'quote' in outlook && (
        <>
          <QuoteHero profile={account.profile} quote={outlook.quote} />
          <Card>
            <QuoteLines quote={outlook.quote} />
          </Card>
          <Footnote>{t('revival.quote.mayRise')}</Footnote>
        </>
      )}
    </>
  );
}
