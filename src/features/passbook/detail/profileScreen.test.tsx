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
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../../tests/support';

const DEPOSIT = buildDeposit(ASHA.id, '2026-03-03', 5_000);
const WITHDRAWAL = { id: 'fees', profileId: ASHA.id, amount: 2_000, date: '2026-10-12' };
const CONFIRMATION = { id: 'balance', profileId: ASHA.id, fy: '2025-26', amount: 600_000 };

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
