import {
  ASHA,
  ASHA_DEPOSITS,
  buildAppData,
  buildDeposit,
  DEMO_FAMILY,
  MEERA,
} from '../../dev/demoFamily';
import type { Scene } from '../support/scene';

const LEDGER_URL = '/ledger?amount=150000&mode=yearly&startFy=2026-27&rate=8.2';
const TAX_URL = '/tax-statement';

const LONG_NAME = 'Venkatalakshmi Ananthapadmanabhan Iyer K';
const FAMILY_ABOVE_LIMIT = buildAppData({
  profiles: [{ ...ASHA, name: LONG_NAME }, MEERA],
  deposits: [...ASHA_DEPOSITS, buildDeposit(MEERA.id, '2026-04-04', 150_000)],
});
const FAMILY_BROUGHT_FORWARD = buildAppData({
  profiles: [ASHA, MEERA],
  deposits: ASHA_DEPOSITS,
  confirmedBalances: [{ id: 'balance', profileId: MEERA.id, fy: '2025-26', amount: 923_404 }],
});

export const LEDGER_SCENES: Scene[] = [
  { name: 'ledger-filled', url: LEDGER_URL },
  { name: 'ledger-smallest', url: '/ledger?amount=250&mode=monthly&startFy=2026-27&rate=8.2' },
  {
    name: 'ledger-crores-scrolled',
    url: '/ledger?amount=150000&mode=yearly&startFy=2026-27&rate=20',
    async prepare({ page }) {
      await page.getByTestId('ledger-row-17').hover();
      await page.mouse.wheel(1_000, 0);
    },
  },
  { name: 'ledger-invalid-link', url: '/ledger?amount=13000&mode=monthly' },
  {
    name: 'ledger-export-menu',
    url: LEDGER_URL,
    prepare: ({ t, pressButton }) => pressButton(t('ledger.export.action')),
  },
  {
    name: 'ledger-failed-write',
    url: LEDGER_URL,
    areWritesFailing: true,
    async prepare({ t, page, pressButton }) {
      await pressButton(t('ledger.export.action'));
      await pressButton(t('documents.xlsx.title'));
      await page.getByText(t('documents.writeFailed')).waitFor();
    },
  },
  {
    name: 'statement-export-menu',
    url: `/profile/${ASHA.id}`,
    data: FAMILY_ABOVE_LIMIT,
    async prepare({ t, pressButton }) {
      await pressButton(t('common.moreOptions'));
      await pressButton(t('passbook.menu.statement'));
    },
  },
  { name: 'tax-filled', url: TAX_URL },
  { name: 'tax-above-limit', url: TAX_URL, data: FAMILY_ABOVE_LIMIT },
  {
    name: 'tax-not-recorded',
    url: TAX_URL,
    data: FAMILY_BROUGHT_FORWARD,
    async prepare({ t, pressButton, pressControl }) {
      await pressButton(t('statements.columns.fy'));
      await pressControl('radio', '2025-26');
    },
  },
  {
    name: 'tax-amounts-hidden',
    url: TAX_URL,
    data: { ...DEMO_FAMILY, settings: { ...DEMO_FAMILY.settings, amountsHidden: true } },
  },
  { name: 'tax-no-profiles', url: TAX_URL, data: buildAppData() },
  { name: 'tax-empty-year', url: TAX_URL, data: buildAppData({ profiles: [ASHA] }) },
  {
    name: 'tax-year-menu',
    url: TAX_URL,
    prepare: ({ t, pressButton }) => pressButton(t('statements.columns.fy')),
  },
  {
    name: 'tax-export-menu',
    url: TAX_URL,
    prepare: ({ t, pressButton }) => pressButton(t('statements.tax.share')),
  },
];
