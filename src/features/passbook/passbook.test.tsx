import { router } from 'expo-router';

import {
  act,
  ASHA,
  buildAppData,
  buildDeposit,
  DEMO_FAMILY,
  failWrite,
  fireEvent,
  flushUpdates,
  MEERA,
  pressButton,
  pressControl,
  renderApp,
  screen,
  within,
} from '../../../tests/support';

const DEPOSIT = buildDeposit(ASHA.id, '2026-03-03', 5_000);
const WITHDRAWAL = { id: 'fees', profileId: ASHA.id, amount: 2_000, date: '2026-10-12' };
const CONFIRMATION = { id: 'balance', profileId: ASHA.id, fy: '2025-26', amount: 600_000 };
const DEFAULTED_LABEL = 'Defaulted – see revival rules';

function buildAshaData(collections = {}) {
  return buildAppData({ profiles: [ASHA], ...collections });
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

async function runAccessibilityAction(buttonName: string, actionName: string) {
  fireEvent(getButton(buttonName), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

describe('profiles list', () => {
  it('shows the family total', async () => {
    await renderApp({ url: '/passbook', data: DEMO_FAMILY });

    expect(screen.getByText('₹16,02,103')).toBeOnTheScreen();
  });

  it.each([
    ['Asha', /8 years · opened 3 Aug 2018.*₹6,78,699.*Minimum paid.*₹1,00,000 room left/],
    ['Meera', /18 years · opened 4 Mar 2015.*₹9,23,404.*2 years missed.*₹250 due by 31 Mar/],
  ])("shows %s's age, opening date, balance and status", async (name, expected) => {
    await renderApp({ url: '/passbook', data: DEMO_FAMILY });

    expect(getButton(name)).toHaveTextContent(expected);
  });

  it('shows money brought forward under its own label', async () => {
    await renderApp({
      url: '/passbook',
      data: buildAshaData({ confirmedBalances: [CONFIRMATION] }),
    });

    expect(screen.getByText('Brought forward')).toBeOnTheScreen();
  });

  it('leaves a closed account out of the family total', async () => {
    const profiles = [ASHA, { ...MEERA, accountCloseDate: '2026-11-20' }];
    await renderApp({ url: '/passbook', data: { ...DEMO_FAMILY, profiles } });

    expect(screen.getByText('Saved for 1 daughter')).toBeOnTheScreen();
  });

  it.each([
    ['2030-03-04', /Deposits over.*matures on 4 Mar 2036/],
    ['2036-03-04', /Matured on 4 Mar 2036/],
  ])('shows the finished state of an account on %s', async (today, expected) => {
    await renderApp({ url: '/passbook', data: DEMO_FAMILY, today });

    expect(getButton('Meera')).toHaveTextContent(expected);
  });

  it('offers to restore a backup when empty', async () => {
    await renderApp({ url: '/passbook' });
    await pressButton('Restore from a backup');

    expect(screen).toHavePathname('/settings/backup');
  });
});

describe('hidden amounts', () => {
  /** Any amount but the scheme's own minimum and maximum. */
  const PRIVATE_AMOUNT_PATTERN = /₹(?!250\b|1,50,000)\d/;

  it('masks the list with one tap', async () => {
    await renderApp({ url: '/passbook', data: DEMO_FAMILY });
    await pressButton('Hide amounts');

    expect(screen.queryAllByText(PRIVATE_AMOUNT_PATTERN)).toEqual([]);
  });

  it.each(['/profile/asha', '/profile/asha/year?fy=2025-26'])('masks %s', async (url) => {
    const settings = { ...DEMO_FAMILY.settings, amountsHidden: true };
    await renderApp({ url, data: { ...DEMO_FAMILY, settings } });

    expect(screen.getAllByText('₹••••')).not.toHaveLength(0);
    expect(screen.queryAllByText(PRIVATE_AMOUNT_PATTERN)).toEqual([]);
  });
});

describe('profile detail', () => {
  it('shows the credited balance apart from the interest not yet credited', async () => {
    await renderApp({ url: '/profile/asha', data: DEMO_FAMILY });

    expect(screen.getByText('₹6,78,699')).toBeOnTheScreen();
    expect(screen.getByText('+ ₹40,202 earned since April, added on 31 March')).toBeOnTheScreen();
  });

  it.each([
    ['asha', '2027-01-10', "80 days left. A deposit by 5 Feb earns February's interest."],
    ['asha', '2027-03-30', '1 day left. The last day to deposit this year is 31 Mar.'],
    ['meera', '2027-01-10', '80 days left. Deposit ₹250 by 31 Mar, or this year counts as missed.'],
    ['meera', '2027-03-31', 'Deposit ₹250 today, or this year counts as missed.'],
  ])('advises for %s on %s', async (profileId, today, advice) => {
    await renderApp({ url: `/profile/${profileId}`, data: DEMO_FAMILY, today });

    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  it('explains why the minimum is due after paying only arrears', async () => {
    const deposits = [buildDeposit(ASHA.id, '2026-06-01', 250, { revivedFys: ['2025-26'] })];
    await renderApp({ url: '/profile/asha', data: buildAshaData({ deposits }) });

    expect(screen.getByText(/^Arrears do not count toward/)).toBeOnTheScreen();
  });

  it('renders only the newest of 102 entries', async () => {
    await renderApp({ url: '/profile/asha', data: DEMO_FAMILY });

    expect(getButton('3 Jan 2027')).toHaveTextContent(/Online · New year deposit/);
    expect(screen.queryByText('3 Aug 2018')).toBeNull();
  });

  it('offers no match before an FY has ended', async () => {
    await renderApp({ url: '/profile/asha', data: buildAshaData(), today: '2019-03-31' });

    expect(screen.queryByText('Match with your paper passbook')).toBeNull();
  });

  it('offers to copy the paper passbook when there are no entries', async () => {
    await renderApp({ url: '/profile/asha', data: buildAshaData() });
    await pressButton('Copy the paper passbook');

    expect(screen).toHavePathname('/profile/asha/copy');
  });

  it('offers no new deposit once the account has matured', async () => {
    await renderApp({ url: '/profile/meera', data: DEMO_FAMILY, today: '2036-03-04' });

    expect(screen.getByText('Estimated maturity amount')).toBeOnTheScreen();
    expect(screen.queryByText('Add deposit')).toBeNull();
  });

  it('lists her saved plans', async () => {
    const plan = { id: 'plan', profileId: ASHA.id, mode: 'monthly', startFy: '2026-27', rate: 8.2 };
    const plans = [{ ...plan, amount: 2_000, createdAt: ASHA.createdAt }];
    await renderApp({ url: '/profile/asha', data: buildAshaData({ plans }) });
    await pressControl('radio', 'Plans');

    expect(screen.getByText(/₹2,000 a month/)).toBeOnTheScreen();
  });

  it('switches to the Planner tab from the menu', async () => {
    await renderApp({ url: '/passbook', data: DEMO_FAMILY });
    await pressButton('Meera');
    await pressButton('More options');
    await pressButton('Open in Planner');

    expect(screen).toHavePathnameWithParams('/planner?profileId=meera');
    expect(router.canDismiss()).toBe(false);
  });
});

describe('entries', () => {
  function openEntries(collections = {}) {
    const data = buildAshaData({ deposits: [DEPOSIT], ...collections });
    return renderApp({ url: '/profile/asha', data });
  }

  it.each([
    ['Cash', `/profile/asha/deposit?depositId=${DEPOSIT.id}`],
    ['Withdrawal', '/profile/asha/withdrawal?withdrawalId=fees'],
    ['Brought forward', '/profile/asha/match?fy=2025-26'],
  ])('opens the "%s" entry on a tap', async (name, expected) => {
    await openEntries({ withdrawals: [WITHDRAWAL], confirmedBalances: [CONFIRMATION] });
    await pressButton(name);

    expect(screen).toHavePathnameWithParams(expected);
  });

  it("deletes an entry through a screen reader's action", async () => {
    await openEntries();
    await runAccessibilityAction('3 Mar 2026', 'delete');

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('brings a deleted entry back with Undo', async () => {
    const { readStoredData } = await openEntries({ withdrawals: [WITHDRAWAL] });
    await runAccessibilityAction('Withdrawal', 'delete');
    await pressButton('Undo');

    expect((await readStoredData()).withdrawals).toEqual([WITHDRAWAL]);
  });

  it('keeps the entry when the write fails', async () => {
    const { device } = await openEntries();
    device.storage.beforeWrite = failWrite;
    await runAccessibilityAction('3 Mar 2026', 'delete');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(getButton('3 Mar 2026')).toBeOnTheScreen();
  });

  it('keeps a deposit that a withdrawal depends on', async () => {
    await openEntries({ withdrawals: [WITHDRAWAL] });
    await runAccessibilityAction('3 Mar 2026', 'delete');

    expect(screen.getByText(/balance would go below zero in 2026-27/)).toBeOnTheScreen();
  });

  it('says that the balance will not change before deleting in a confirmed FY', async () => {
    const { readStoredData } = await openEntries({ confirmedBalances: [CONFIRMATION] });
    await runAccessibilityAction('3 Mar 2026', 'delete');
    expect(screen.getByText('Her balance will not change')).toBeOnTheScreen();
    await pressButton('Delete');

    expect((await readStoredData()).deposits).toEqual([]);
  });
});

describe('year by year', () => {
  async function openYears(data, today?: string) {
    await renderApp({ url: '/profile/asha', data, today });
    await pressControl('radio', 'Year by year');
  }

  it("shows a year's opening, deposits, interest and closing", async () => {
    const deposits = [buildDeposit(ASHA.id, '2025-04-02', 150_000)];
    await openYears(buildAshaData({ deposits }));

    expect(getButton('2025-26')).toHaveTextContent(
      /Opening balance₹0Deposits₹1,50,000Interest₹12,300Closing balance₹1,62,300/,
    );
  });

  it('opens the revival screen from the Defaulted chip', async () => {
    await openYears(buildAshaData(), '2019-04-01');
    await pressButton(DEFAULTED_LABEL);

    expect(screen).toHavePathname('/profile/asha/revive');
  });

  it('shows a year that is not recorded without ₹0', async () => {
    await openYears(buildAshaData({ confirmedBalances: [CONFIRMATION] }));

    expect(getButton('2024-25')).toHaveTextContent(/Not recorded/);
    expect(getButton('2024-25')).not.toHaveTextContent(/₹/);
  });

  it.each([
    ['Confirmed', { confirmedBalances: [CONFIRMATION] }],
    [
      'Revived',
      { deposits: [buildDeposit(ASHA.id, '2026-06-01', 250, { revivedFys: ['2025-26'] })] },
    ],
  ])('marks a year as %s', async (label, collections) => {
    await openYears(buildAshaData(collections));

    expect(within(getButton('2025-26')).getByText(label)).toBeOnTheScreen();
  });
});

describe('year screen', () => {
  function openYear(fy: string, collections = {}, today?: string) {
    const data = buildAshaData({ deposits: [DEPOSIT], ...collections });
    return renderApp({ url: `/profile/asha/year?fy=${fy}`, data, today });
  }

  it("shows a month's lowest balance, rate and interest", async () => {
    await openYear('2025-26');

    expect(
      screen.getByLabelText('March 2026. Lowest balance ₹5,000 at 8.2% earns ₹34.17'),
    ).toBeOnTheScreen();
  });

  it('shows each month as a sentence when larger text leaves no room for columns', async () => {
    const data = buildAshaData({ deposits: [DEPOSIT] });
    await renderApp({ url: '/profile/asha/year?fy=2025-26', data, fontScale: 1.3 });

    expect(screen.getByText('Lowest balance ₹5,000 at 8.2% earns ₹34.17')).toBeOnTheScreen();
  });

  it('says how the sum is rounded', async () => {
    const deposits = [buildDeposit(ASHA.id, '2026-01-03', 5_000)];
    await openYear('2025-26', { deposits });

    expect(screen.getByText(/add up to ₹102\.50\..*: ₹103\.$/)).toBeOnTheScreen();
  });

  it('labels the months at an assumed rate', async () => {
    await openYear('2026-27', {}, '2027-03-10');

    expect(screen.getAllByText('8.2% assumed')).toHaveLength(2);
  });

  it('drops that label once the parent has entered the rate', async () => {
    const rateEntries = [{ id: 'rate', effectiveFrom: '2027-01-01', ratePercent: 8.2 }];
    await openYear('2026-27', { rateEntries }, '2027-03-10');

    expect(screen.queryByText(/assumed/)).toBeNull();
  });

  it('links to matching that year', async () => {
    await openYear('2025-26');
    await pressButton('Match this year');

    expect(screen).toHavePathnameWithParams('/profile/asha/match?fy=2025-26');
  });

  it('marks a year that is not recorded as missed', async () => {
    await openYear('2020-21', { confirmedBalances: [CONFIRMATION] });
    await pressControl('switch', 'This year was missed');

    expect(screen.getByText(DEFAULTED_LABEL)).toBeOnTheScreen();
  });

  it('removes that mark', async () => {
    const profiles = [{ ...ASHA, missedFys: ['2020-21'] }];
    await openYear('2020-21', { profiles, confirmedBalances: [CONFIRMATION] });
    await pressControl('switch', 'This year was missed');

    expect(screen.getByText('Not recorded')).toBeOnTheScreen();
  });

  it('says so when the link names no year of the account', async () => {
    await openYear('2099-00');

    expect(screen.getByText('No such year in this account')).toBeOnTheScreen();
  });
});

describe('rollover from 31 March to 1 April', () => {
  function openBeforeMidnight() {
    return renderApp({
      url: '/profile/asha',
      data: buildAshaData({ deposits: [buildDeposit(ASHA.id, '2025-04-02', 150_000)] }),
      prepareDevice: (device) => (device.now = new Date(2026, 2, 31, 23, 59, 58)),
    });
  }

  it('has not credited the interest before midnight', async () => {
    await openBeforeMidnight();

    expect(screen.getByText('This year · 2025-26')).toBeOnTheScreen();
    expect(screen.queryByText('₹1,62,300')).toBeNull();
  });

  it('credits the interest and starts the next FY at midnight', async () => {
    const { device } = await openBeforeMidnight();
    device.now = new Date(2026, 3, 1);
    await flushUpdates(2_000);

    expect(screen.getByText('This year · 2026-27')).toBeOnTheScreen();
    expect(screen.getByText('₹1,62,300')).toBeOnTheScreen();
  });

  it('does so on return to the foreground', async () => {
    const { device } = await openBeforeMidnight();
    act(() => device.setForeground(false));
    device.now = new Date(2026, 3, 1, 8);
    act(() => device.setForeground(true));
    await flushUpdates();

    expect(screen.getByText('This year · 2026-27')).toBeOnTheScreen();
    expect(screen.getByText('₹1,62,300')).toBeOnTheScreen();
  });
});
