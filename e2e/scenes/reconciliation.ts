import {
  ASHA,
  buildAppData,
  buildDeposit,
  buildProfile,
  DEMO_FAMILY,
  MEERA,
  MEERA_DEPOSITS,
} from '../../dev/demoFamily';
import type { Scene } from '../support/scene';

const LONG_NAME = 'Lakshmi Venkata Naga Sai Priyadarshini R';

const TARA = buildProfile({
  id: 'tara',
  name: 'Tara',
  dob: '2024-11-20',
  accountOpenDate: '2025-04-02',
});

export const LATE_CHEQUE_DATA = buildAppData({
  profiles: [TARA],
  deposits: [buildDeposit(TARA.id, '2025-04-02', 150_000, { method: 'cheque' })],
});

const CONFIRMED_DATA = {
  ...DEMO_FAMILY,
  confirmedBalances: [
    { id: 'matched', profileId: ASHA.id, fy: '2025-26', amount: 628_699 },
    { id: 'adjusted', profileId: MEERA.id, fy: '2025-26', amount: 923_000 },
    { id: 'earlier', profileId: MEERA.id, fy: '2014-15', amount: 10_076 },
  ],
};

function buildMeeraData(extraDeposits, profileFields = {}) {
  return buildAppData({
    profiles: [{ ...MEERA, ...profileFields }],
    deposits: [...MEERA_DEPOSITS, ...extraDeposits],
  });
}

function checkBalance(text: string): Scene['prepare'] {
  return async ({ t, enterText, pressButton }) => {
    await enterText(t('reconciliation.form.balance', { date: '' }).trim(), text);
    await pressButton(t('reconciliation.action.check'));
  };
}

function choosePaymentDate(date: string): Scene['prepare'] {
  return async ({ t, pressButton, chooseDate }) => {
    await pressButton(t('revival.action.record'));
    await chooseDate(t('revival.payment.date'), date);
  };
}

const recordPayment: Scene['prepare'] = async ({ t, pressButton }) => {
  await pressButton(t('revival.action.record'));
  await pressButton(t('common.save'));
};

const ASHA_MATCH_URL = '/profile/asha/match';
const MEERA_MATCH_URL = '/profile/meera/match';
const TARA_MATCH_URL = '/profile/tara/match';
const REVIVE_URL = '/profile/meera/revive';

const MATCH_SCENES: Scene[] = [
  { name: 'match-empty', url: ASHA_MATCH_URL },
  { name: 'match-long-name', url: MEERA_MATCH_URL, data: buildMeeraData([], { name: LONG_NAME }) },
  { name: 'match-no-past-year', url: TARA_MATCH_URL, data: LATE_CHEQUE_DATA, today: '2025-12-01' },
  {
    name: 'match-year-sheet',
    url: ASHA_MATCH_URL,
    data: CONFIRMED_DATA,
    prepare: ({ t, pressButton }) => pressButton(t('reconciliation.form.year')),
  },
  { name: 'match-invalid', url: ASHA_MATCH_URL, prepare: checkBalance('628699.50') },
  { name: 'match-confirmed', url: ASHA_MATCH_URL, data: CONFIRMED_DATA },
  {
    name: 'match-lost-month',
    url: TARA_MATCH_URL,
    data: LATE_CHEQUE_DATA,
    prepare: checkBalance('161275'),
  },
  { name: 'match-several-entries', url: ASHA_MATCH_URL, prepare: checkBalance('628665') },
  { name: 'match-missing-deposit', url: ASHA_MATCH_URL, prepare: checkBalance('633904') },
  { name: 'match-unexplained', url: MEERA_MATCH_URL, prepare: checkBalance('925000') },
  { name: 'match-adjusted', url: MEERA_MATCH_URL, data: CONFIRMED_DATA },
  {
    name: 'match-failed-write',
    url: ASHA_MATCH_URL,
    areWritesFailing: true,
    prepare: checkBalance('628699'),
  },
];

const REVIVE_SCENES: Scene[] = [
  { name: 'revive-quote', url: REVIVE_URL },
  { name: 'revive-long-name', url: REVIVE_URL, data: buildMeeraData([], { name: LONG_NAME }) },
  {
    name: 'revive-payment-sheet',
    url: REVIVE_URL,
    prepare: ({ t, pressButton }) => pressButton(t('revival.action.record')),
  },
  {
    name: 'revive-payment-in-confirmed-year',
    url: REVIVE_URL,
    data: CONFIRMED_DATA,
    prepare: choosePaymentDate('2025-06-10'),
  },
  {
    name: 'revive-payment-no-room',
    url: REVIVE_URL,
    data: buildMeeraData([buildDeposit(MEERA.id, '2024-05-04', 90_000)]),
    prepare: choosePaymentDate('2024-08-01'),
  },
  {
    name: 'revive-mark-sheet',
    url: REVIVE_URL,
    data: buildMeeraData([buildDeposit(MEERA.id, '2026-06-01', 500)]),
    prepare: ({ t, pressButton }) => pressButton(t('revival.action.mark')),
  },
  { name: 'revive-revived', url: REVIVE_URL, prepare: recordPayment },
  { name: 'revive-failed-write', url: REVIVE_URL, areWritesFailing: true, prepare: recordPayment },
  { name: 'revive-not-defaulted', url: '/profile/asha/revive' },
  {
    name: 'revive-no-room',
    url: REVIVE_URL,
    data: buildMeeraData([buildDeposit(MEERA.id, '2026-04-04', 150_000)]),
  },
  {
    name: 'revive-no-room-in-last-year',
    url: REVIVE_URL,
    today: '2029-06-01',
    data: buildMeeraData([buildDeposit(MEERA.id, '2029-04-04', 150_000)]),
  },
  { name: 'revive-after-last-date', url: REVIVE_URL, today: '2030-03-04' },
  { name: 'revive-matured', url: REVIVE_URL, today: '2036-06-01' },
];

export const RECONCILIATION_SCENES: Scene[] = [...MATCH_SCENES, ...REVIVE_SCENES];
