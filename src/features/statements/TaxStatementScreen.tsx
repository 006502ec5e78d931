import { router } from 'expo-router';
import { useState } from 'react';

import { SelectField } from '@/components/forms';
import { Button, EmptyState, Screen } from '@/components/ui';
import { computeTaxSummary, getDefaultTaxFy, listTaxFys, type Fy, type TaxSummary } from '@/domain';
import { ExportSheet } from '@/features/documents';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useAccounts, useToday } from '@/stores';

import { buildTaxStatement } from './buildTaxStatement';
import { TaxSummaryView } from './TaxSummaryView';

function ShareAction({ summary }: { summary: TaxSummary }) {
  const t = useTranslator();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="tray-arrow-up"
        label={t('statements.tax.share')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet
          title={t('statements.tax.title')}
          subtitle={t('statements.tax.sheetSubtitle', { fy: summary.fy })}
          buildDocument={(locale) => buildTaxStatement(summary, today, locale)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function NoProfilesState() {
  const t = useTranslator();
  return (
    <EmptyState
      icon="receipt-text-outline"
      title={t('statements.tax.noProfiles.title')}
      message={t('statements.tax.noProfiles.message')}
    >
      <Button
        icon="plus"
        label={t('statements.tax.noProfiles.action')}
        onPress={() => router.navigate(HREFS.newProfile)}
      />
    </EmptyState>
  );
}

function EmptyYearState({ fy }: { fy: Fy }) {
  const t = useTranslator();
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('statements.tax.emptyYear.title', { fy })}
      message={t('statements.tax.emptyYear.message')}
    >
      <Button
        variant="tonal"
        label={t('statements.tax.emptyYear.action')}
        onPress={() => router.dismissTo(HREFS.passbook)}
      />
    </EmptyState>
  );
}

export function TaxStatementScreen() {
  const t = useTranslator();
  const accounts = useAccounts();
  const [chosenFy, setChosenFy] = useState<Fy>();
  const fy = chosenFy ?? getDefaultTaxFy(accounts);
  if (fy === undefined) {
    return (
      <Screen title={t('statements.tax.title')}>
        <NoProfilesState />
      </Screen>
    );
  }

  const summary = computeTaxSummary(accounts, fy);
  const hasDeposits = summary.deposited > 0;
  return (
    <Screen
      title={t('statements.tax.title')}
      footer={hasDeposits && <ShareAction summary={summary} />}
    >
      <SelectField
        label={t('statements.columns.fy')}
        choices={listTaxFys(accounts).map((value) => ({ value, label: value }))}
        value={fy}
        onChange={setChosenFy}
      />
      {hasDeposits ? <TaxSummaryView summary={summary} /> : <EmptyYearState fy={fy} />}
    </Screen>
  );
}
