import { router } from 'expo-router';

import { SelectField, useDiscardGuard } from '@/components/forms';
import { Button, Card, Footnote, goBack, Screen } from '@/components/ui';
import {
  getClosingBalanceDate,
  listMatchableFys,
  type AccountRow,
  type AccountSummary,
} from '@/domain';
import { useTranslator } from '@/i18n';

import { AcceptanceCard } from './AcceptanceCard';
import { AdjustmentNotice } from './AdjustmentNotice';
import { BalanceHero } from './BalanceHero';
import { CauseCard } from './CauseCard';
import { ConfirmedYearList } from './ConfirmedYearList';
import { PrintedBalanceField } from './PrintedBalanceField';
import { useMatchForm, type MatchFormState } from './useMatchForm';

function FooterButton({ form }: { form: MatchFormState }) {
  const t = useTranslator();
  const { confirmation, comparison } = form;
  if (confirmation) return <Button label={t('common.done')} onPress={goBack} />;
  return comparison ? (
    <Button
      label={t('reconciliation.action.confirm')}
      onPress={() => form.confirmBalance(comparison.printedBalance)}
    />
  ) : (
    <Button label={t('reconciliation.action.check')} onPress={form.checkBalance} />
  );
}

/** `row` is the ledger row of the FY to match. */
export function MatchForm({ account, row }: { account: AccountSummary; row: AccountRow }) {
  const t = useTranslator();
  const { fy } = row;
  const form = useMatchForm(account, row);
  const { discardDialog } = useDiscardGuard(form.isDirty);
  const { confirmation, comparison } = form;
  const closingDate = getClosingBalanceDate(account.profile, fy);
  const confirmedFys = account.confirmedBalances.map((record) => record.fy);
  const fyChoices = listMatchableFys(account).map((value) => ({
    value,
    label: confirmedFys.includes(value)
      ? t('reconciliation.form.confirmedYear', { fy: value })
      : value,
  }));
  const hasDifference = comparison !== null && comparison.difference !== 0;
  // Accept is not in the footer, where a double tap on Check would press it.
  const footer = hasDifference && !confirmation ? undefined : <FooterButton form={form} />;

  return (
    <Screen title={t('reconciliation.title')} footer={footer}>
      <Card>
        <SelectField
          label={t('reconciliation.form.year')}
          choices={fyChoices}
          value={fy}
          onChange={(value) => router.setParams({ fy: value })}
        />
        {confirmation ? (
          <Button
            variant="tonal"
            label={t('reconciliation.action.change')}
            onPress={form.startEditing}
          />
        ) : (
          <PrintedBalanceField
            form={form}
            closingDate={closingDate}
            // For a confirmed FY, the field mounts when the user asks to change the figure.
            autoFocus={confirmedFys.includes(fy)}
          />
        )}
      </Card>
      <BalanceHero
        profile={account.profile}
        row={row}
        comparison={comparison}
        isConfirmed={confirmation !== undefined}
      />
      {!comparison && <Footnote>{t('reconciliation.purpose')}</Footnote>}
      {hasDifference && confirmation && (
        <AdjustmentNotice account={account} confirmation={confirmation} />
      )}
      {hasDifference && (comparison.cause || !confirmation) && (
        <CauseCard profileId={account.profile.id} comparison={comparison} />
      )}
      {hasDifference && !confirmation && (
        <AcceptanceCard
          account={account}
          comparison={comparison}
          onAccept={() => form.confirmBalance(comparison.printedBalance)}
        />
      )}
      <ConfirmedYearList account={account} />
      {discardDialog}
    </Screen>
  );
}
