import { router, useLocalSearchParams } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ErrorState, Footnote, IconButton, Screen, useIsLargeText } from '@/components/ui';
import { computePlanLedger, sumPlanLedger, type PlanInput } from '@/domain';
import { ExportSheet } from '@/features/documents';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

import { buildLedgerDocument } from './buildLedgerDocument';
import { LedgerSummary } from './LedgerSummary';
import { LedgerTable } from './LedgerTable';
import { parseLedgerParams } from './parseLedgerParams';

/** Holds the menu's state, so that opening it does not render the table again. */
function ExportAction({ plan }: { plan: PlanInput }) {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = {
    icon: 'tray-arrow-up',
    label: t('ledger.export.action'),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {useIsLargeText() ? (
        <IconButton {...buttonProps} color="primary" />
      ) : (
        <Button {...buttonProps} variant="tonal" style={styles.exportButton} />
      )}
      {isOpen && (
        <ExportSheet
          title={t('ledger.export.title')}
          subtitle={t('ledger.export.subtitle')}
          buildDocument={(locale) => buildLedgerDocument(plan, locale)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Memoized, because the route's parameters are a new object after each navigation. */
const PlanLedger = memo(function PlanLedger(plan: PlanInput) {
  const t = useTranslator();
  const rows = computePlanLedger(plan);
  return (
    <Screen title={t('ledger.title')} actions={<ExportAction plan={plan} />} holdsList>
      <LedgerTable
        rows={rows}
        summary={<LedgerSummary plan={plan} totals={sumPlanLedger(rows)} />}
        footer={<Footnote>{t(`ledger.assumption.${plan.mode}`)}</Footnote>}
      />
    </Screen>
  );
});

export function LedgerScreen() {
  const t = useTranslator();
  const plan = parseLedgerParams(useLocalSearchParams());
  if (plan) return <PlanLedger {...plan} />;
  return (
    <Screen title={t('ledger.title')}>
      <ErrorState title={t('ledger.invalidPlan.title')} message={t('ledger.invalidPlan.message')}>
        <Button label={t('calculator.open')} onPress={() => router.dismissTo(HREFS.calculator)} />
      </ErrorState>
    </Screen>
  );
}

const styles = StyleSheet.create({ exportButton: { marginRight: SPACING.md } });
