import { ASHA, buildAppData, buildDeposit, DEMO_FAMILY, MEERA } from '../../dev/demoFamily';
import type { Scene } from '../support/scene';

const ASHA_URL = '/planner';
const MEERA_URL = '/planner?profileId=meera';
const FORM_URL = '/profile/meera/withdrawal';
const LONG_NAME = 'Venkata Lakshmi Annapurna Subrahmanyamma';
const NEWBORN = { ...ASHA, dob: '2026-10-02', accountOpenDate: '2026-12-01' };

const FAMILY_WITH_WITHDRAWAL = {
  ...DEMO_FAMILY,
  withdrawals: [
    { id: 'fees', profileId: MEERA.id, date: '2026-10-12', amount: 120_000, note: 'College fees' },
  ],
};
const FAMILY_WITH_LONG_NAME = { ...DEMO_FAMILY, profiles: [{ ...ASHA, name: LONG_NAME }, MEERA] };

const openScenarioSheet: Scene['prepare'] = ({ t, pressButton }) =>
  pressButton(t('planner.projection.change'));

const openWithdrawalSheet: Scene['prepare'] = ({ t, pressButton }) =>
  pressButton(t('planner.whatIf.title'));

function enterAmount(text: string): Scene['prepare'] {
  return ({ t, enterText }) => enterText(t('withdrawals.amount'), text);
}

export const PLANNER_SCENES: Scene[] = [
  { name: 'planner-no-profile', url: ASHA_URL, data: buildAppData() },
  { name: 'planner-no-deposit', url: ASHA_URL, data: buildAppData({ profiles: [NEWBORN] }) },
  {
    name: 'planner-first-deposit',
    url: ASHA_URL,
    data: buildAppData({
      profiles: [NEWBORN],
      deposits: [buildDeposit(NEWBORN.id, NEWBORN.accountOpenDate, 150_000)],
    }),
  },
  { name: 'planner-not-eligible', url: ASHA_URL },
  { name: 'planner-eligible', url: MEERA_URL },
  { name: 'planner-withdrawn', url: MEERA_URL, data: FAMILY_WITH_WITHDRAWAL },
  { name: 'planner-long-name', url: ASHA_URL, data: FAMILY_WITH_LONG_NAME },
  {
    name: 'planner-amounts-hidden',
    url: MEERA_URL,
    data: { ...FAMILY_WITH_WITHDRAWAL, settings: { ...DEMO_FAMILY.settings, amountsHidden: true } },
  },
  { name: 'planner-deposits-ended', url: MEERA_URL, today: '2035-06-01' },
  { name: 'planner-matured', url: MEERA_URL, today: '2036-06-01' },
  {
    name: 'planner-closed',
    url: MEERA_URL,
    data: { ...DEMO_FAMILY, profiles: [ASHA, { ...MEERA, accountCloseDate: '2026-12-15' }] },
  },
  { name: 'planner-scenario-sheet', url: ASHA_URL, prepare: openScenarioSheet },
  {
    name: 'planner-scenario-invalid',
    url: ASHA_URL,
    prepare: async (context) => {
      const { t, enterText } = context;
      await openScenarioSheet(context);
      await enterText(t('planner.editor.amount.monthly'), '13000');
      await enterText(t('planner.editor.rate'), '82');
    },
  },
  { name: 'planner-rate-sheet', url: MEERA_URL, today: '2035-06-01', prepare: openScenarioSheet },
  { name: 'planner-what-if-sheet', url: ASHA_URL, prepare: openWithdrawalSheet },
  {
    name: 'planner-what-if-invalid',
    url: ASHA_URL,
    prepare: async (context) => {
      const { t, enterText, pressButton, pressControl } = context;
      await openWithdrawalSheet(context);
      await pressButton(`${t('planner.whatIf.instalments')}, `);
      await pressControl('radio', t('planner.whatIf.instalmentCount', { count: 3 }));
      await pressButton(t('planner.editor.apply'));
      await openWithdrawalSheet(context);
      await enterText(t('planner.whatIf.amount'), '2000000');
    },
  },
  {
    name: 'planner-what-if-years',
    url: MEERA_URL,
    prepare: async (context) => {
      await openWithdrawalSheet(context);
      await context.pressButton(`${context.t('planner.whatIf.year')}, `);
    },
  },
  {
    name: 'planner-changed',
    url: ASHA_URL,
    prepare: async (context) => {
      const { t, enterText, pressButton } = context;
      await openScenarioSheet(context);
      await enterText(t('planner.editor.increase'), '10');
      await pressButton(t('planner.editor.apply'));
      await openWithdrawalSheet(context);
      await pressButton(t('planner.editor.apply'));
    },
  },
  { name: 'withdrawal-new', url: FORM_URL },
  {
    name: 'withdrawal-warning',
    url: '/profile/asha/withdrawal',
    data: FAMILY_WITH_LONG_NAME,
    prepare: enterAmount('400000'),
  },
  { name: 'withdrawal-invalid', url: FORM_URL, prepare: enterAmount('1000000') },
  { name: 'withdrawal-edit', url: `${FORM_URL}?withdrawalId=fees`, data: FAMILY_WITH_WITHDRAWAL },
  { name: 'withdrawal-missing', url: `${FORM_URL}?withdrawalId=fees` },
  {
    name: 'withdrawal-failed-write',
    url: FORM_URL,
    areWritesFailing: true,
    prepare: async ({ t, enterText, pressButton }) => {
      await enterText(t('withdrawals.amount'), '50000');
      await pressButton(t('common.save'));
    },
  },
];
