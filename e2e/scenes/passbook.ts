import type { Page } from '@playwright/test';

import {
  ASHA,
  ASHA_DEPOSITS,
  buildAppData,
  buildDeposit,
  DEMO_FAMILY,
  DEMO_TODAY,
  MEERA,
  MEERA_DEPOSITS,
} from '../../dev/demoFamily';
import type { Scene } from '../support/scene';

const ASHA_URL = '/profile/asha';
const MEERA_URL = '/profile/meera';
const LONG_NAME = 'Venkata Lakshmi Sai Annapurna Priyamvada';

const HIDDEN_AMOUNTS = {
  ...DEMO_FAMILY,
  settings: { ...DEMO_FAMILY.settings, amountsHidden: true },
};

const LONG_CONTENT = buildAppData({
  profiles: [{ ...ASHA, name: LONG_NAME, branchName: 'Thiruvananthapuram General Post Office' }],
  deposits: [2018, 2019, 2020, 2021, 2022, 2023, 2024, 2025, 2026].map((year) =>
    buildDeposit(ASHA.id, `${year}-08-03`, 150_000, {
      note: 'Gift from her grandparents on her birthday, paid at the head post office',
    }),
  ),
});

const ARREARS_DEPOSIT = buildDeposit(MEERA.id, '2026-06-02', 250, { revivedFys: ['2023-24'] });

/** Meera's account with every kind of entry and every state of a year. */
const MIXED_HISTORY = buildAppData({
  profiles: [{ ...MEERA, missedFys: ['2021-22'] }],
  confirmedBalances: [{ id: 'balance', profileId: MEERA.id, fy: '2022-23', amount: 560_000 }],
  deposits: [
    buildDeposit(MEERA.id, '2022-04-04', 60_000),
    buildDeposit(MEERA.id, '2024-04-04', 60_000, { method: 'cheque' }),
    buildDeposit(MEERA.id, '2025-04-04', 60_000, { method: 'online' }),
    ARREARS_DEPOSIT,
  ],
  withdrawals: [
    { id: 'fees', profileId: MEERA.id, amount: 120_000, date: '2026-10-12', note: 'College fees' },
  ],
});

const NEWBORN = buildAppData({
  profiles: [{ ...ASHA, dob: '2026-11-20', accountOpenDate: DEMO_TODAY }],
});

const CLOSED_ACCOUNT = {
  ...DEMO_FAMILY,
  profiles: [ASHA, { ...MEERA, accountCloseDate: '2026-11-20' }],
};

const WITH_PLAN = {
  ...DEMO_FAMILY,
  plans: [
    {
      id: 'plan',
      profileId: ASHA.id,
      amount: 5_000,
      mode: 'monthly',
      startFy: '2026-27',
      rate: 8.2,
      createdAt: ASHA.createdAt,
    } as const,
  ],
};

/** Drags the entry whose name contains `name` to the left, which reveals its actions. */
export async function swipeEntry(page: Page, name: string) {
  const row = page.getByRole('button', { name }).first();
  await row.hover();
  const box = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
}

const showYears: Scene['prepare'] = ({ t, pressControl }) =>
  pressControl('radio', t('passbook.detail.views.years'));

function saveDeposit(amountText: string): Scene['prepare'] {
  return async ({ page, t, enterText }) => {
    await enterText(t('passbook.depositForm.amount'), amountText);
    await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  };
}

const LIST_SCENES: Scene[] = [
  { name: 'passbook-list', url: '/passbook' },
  { name: 'passbook-list-empty', url: '/passbook', data: buildAppData() },
  { name: 'passbook-list-newborn', url: '/passbook', data: NEWBORN },
  { name: 'passbook-list-hidden', url: '/passbook', data: HIDDEN_AMOUNTS },
  { name: 'passbook-list-long-name', url: '/passbook', data: LONG_CONTENT },
  { name: 'passbook-list-brought-forward', url: '/passbook', data: MIXED_HISTORY },
  { name: 'passbook-list-closed', url: '/passbook', data: CLOSED_ACCOUNT },
  { name: 'passbook-list-finished', url: '/passbook', today: '2036-06-01' },
];

const DETAIL_SCENES: Scene[] = [
  { name: 'passbook-detail', url: ASHA_URL },
  { name: 'passbook-detail-empty', url: ASHA_URL, data: buildAppData({ profiles: [ASHA] }) },
  { name: 'passbook-detail-newborn', url: ASHA_URL, data: NEWBORN },
  { name: 'passbook-detail-long-name', url: ASHA_URL, data: LONG_CONTENT },
  { name: 'passbook-detail-mixed', url: MEERA_URL, data: MIXED_HISTORY },
  { name: 'passbook-detail-years', url: MEERA_URL, data: MIXED_HISTORY, prepare: showYears },
  { name: 'passbook-detail-deposits-ended', url: MEERA_URL, today: '2031-06-01' },
  { name: 'passbook-detail-matured', url: MEERA_URL, today: '2036-06-01' },
  { name: 'passbook-detail-closed', url: MEERA_URL, data: CLOSED_ACCOUNT },
  {
    name: 'passbook-detail-plans',
    url: ASHA_URL,
    data: WITH_PLAN,
    prepare: ({ t, pressControl }) => pressControl('radio', t('passbook.detail.views.plans')),
  },
  {
    name: 'passbook-detail-menu',
    url: ASHA_URL,
    data: LONG_CONTENT,
    prepare: ({ t, pressButton }) => pressButton(t('common.moreOptions')),
  },
  {
    name: 'passbook-detail-swiped',
    url: ASHA_URL,
    prepare: ({ page }) => swipeEntry(page, 'New year deposit'),
  },
  {
    name: 'passbook-detail-delete-confirmed',
    url: MEERA_URL,
    data: { ...MIXED_HISTORY, deposits: MIXED_HISTORY.deposits.slice(0, 1), withdrawals: [] },
    prepare: async ({ page, t, pressButton }) => {
      await swipeEntry(page, t('common.method.cash'));
      await pressButton(t('common.delete'));
    },
  },
];

const YEAR_SCENES: Scene[] = [
  { name: 'passbook-year', url: `${ASHA_URL}/year?fy=2025-26` },
  { name: 'passbook-year-assumed', url: `${ASHA_URL}/year?fy=2026-27`, today: '2027-03-10' },
  { name: 'passbook-year-long-name', url: `${ASHA_URL}/year?fy=2018-19`, data: LONG_CONTENT },
  { name: 'passbook-year-confirmed', url: `${MEERA_URL}/year?fy=2022-23`, data: MIXED_HISTORY },
  { name: 'passbook-year-defaulted', url: `${MEERA_URL}/year?fy=2020-21` },
  { name: 'passbook-year-not-recorded', url: `${MEERA_URL}/year?fy=2019-20`, data: MIXED_HISTORY },
  { name: 'passbook-year-missing', url: `${ASHA_URL}/year?fy=1999-00` },
];

const PROFILE_FORM_SCENES: Scene[] = [
  { name: 'passbook-profile-new', url: '/profile/new' },
  {
    name: 'passbook-profile-invalid',
    url: '/profile/new',
    prepare: async ({ t, enterText, chooseDate, pressButton }) => {
      await chooseDate(t('passbook.profileForm.dob'), '2012-05-01');
      await enterText(t('passbook.profileForm.accountSuffix'), '48');
      await pressButton(t('common.save'));
    },
  },
  {
    name: 'passbook-profile-discard',
    url: '/passbook',
    prepare: async ({ t, enterText, pressButton }) => {
      await pressButton(t('passbook.list.addDaughter'));
      await enterText(t('passbook.profileForm.name'), 'Tara');
      await pressButton(t('common.close'));
    },
  },
  { name: 'passbook-profile-closed', url: `${MEERA_URL}/edit`, data: CLOSED_ACCOUNT },
  {
    name: 'passbook-profile-entry-outside',
    url: `${ASHA_URL}/edit`,
    prepare: ({ t, chooseDate }) =>
      chooseDate(t('passbook.profileForm.accountOpenDate'), '2019-01-01'),
  },
  {
    name: 'passbook-profile-delete',
    url: `${ASHA_URL}/edit`,
    data: LONG_CONTENT,
    prepare: ({ t, pressButton }) => pressButton(t('passbook.profileForm.delete.action')),
  },
];

const DEPOSIT_FORM_SCENES: Scene[] = [
  { name: 'passbook-deposit-empty', url: `${ASHA_URL}/deposit` },
  {
    name: 'passbook-deposit-filled',
    url: `${ASHA_URL}/deposit`,
    prepare: ({ t, pressButton }) => pressButton(t('passbook.depositForm.sameAsLast')),
  },
  { name: 'passbook-deposit-over-cap', url: `${ASHA_URL}/deposit`, prepare: saveDeposit('120000') },
  { name: 'passbook-deposit-too-small', url: `${ASHA_URL}/deposit`, prepare: saveDeposit('100') },
  {
    name: 'passbook-deposit-failed-write',
    url: `${ASHA_URL}/deposit`,
    areWritesFailing: true,
    prepare: saveDeposit('5000'),
  },
  { name: 'passbook-deposit-limit-reached', url: `${ASHA_URL}/deposit`, data: LONG_CONTENT },
  {
    name: 'passbook-deposit-arrears',
    url: `${MEERA_URL}/deposit?depositId=${ARREARS_DEPOSIT.id}`,
    data: MIXED_HISTORY,
  },
  { name: 'passbook-deposit-ended', url: `${MEERA_URL}/deposit`, today: '2031-06-01' },
  { name: 'passbook-deposit-edit', url: `${ASHA_URL}/deposit?depositId=${ASHA_DEPOSITS[101].id}` },
  {
    name: 'passbook-deposit-confirmed',
    url: `${MEERA_URL}/deposit?depositId=${MEERA_DEPOSITS[6].id}`,
    data: MIXED_HISTORY,
  },
  { name: 'passbook-deposit-missing', url: `${ASHA_URL}/deposit?depositId=unknown` },
];

export const PASSBOOK_SCENES: Scene[] = [
  ...LIST_SCENES,
  ...DETAIL_SCENES,
  ...YEAR_SCENES,
  ...PROFILE_FORM_SCENES,
  ...DEPOSIT_FORM_SCENES,
];
