import {
  ASHA,
  buildAppData,
  buildDeposit,
  chooseDate,
  enterText,
  pressButton,
  renderApp,
  screen,
} from '../../../tests/support';

const LAST_DEPOSIT = buildDeposit(ASHA.id, '2027-01-03', 5_000, { method: 'online' });

/** Opens the first of `deposits`. */
function openEditForm(deposits, collections = {}) {
  const data = buildAppData({ profiles: [ASHA], deposits, ...collections });
  return renderApp({ url: `/profile/asha/deposit?depositId=${deposits[0].id}`, data });
}

async function saveAmount(amountText: string) {
  await enterText('Amount', amountText);
  await pressButton('Save');
}

describe('edit deposit', () => {
  it('does not count the edited entry twice', async () => {
    const deposit = buildDeposit(ASHA.id, '2026-04-03', 100_000);
    const { readStoredData } = await openEditForm([deposit]);
    await saveAmount('150000');

    expect((await readStoredData()).deposits).toEqual([{ ...deposit, amount: 150_000 }]);
  });

  it('checks the cap of the FY that the entry moves to', async () => {
    await openEditForm([LAST_DEPOSIT, buildDeposit(ASHA.id, '2025-04-03', 148_000)]);
    await chooseDate('Date credited', '2026-03-31');

    expect(screen.getByText(/limit for 2025-26\. Up to ₹2,000 still fits/)).toBeOnTheScreen();
  });

  it('accepts ₹50', async () => {
    const { readStoredData } = await openEditForm([LAST_DEPOSIT]);
    await saveAmount('50');

    expect((await readStoredData()).deposits[0].amount).toBe(50);
  });

  it('keeps only the revived years that the new amount pays', async () => {
    const arrears = buildDeposit(ASHA.id, '2026-06-01', 500, {
      revivedFys: ['2020-21', '2021-22'],
    });
    const { readStoredData } = await openEditForm([arrears]);
    await enterText('Amount', '250');
    expect(screen.getByText(/no longer pays the arrears for 2021-22/)).toBeOnTheScreen();
    await pressButton('Save');

    expect((await readStoredData()).deposits[0].revivedFys).toEqual(['2020-21']);
  });

  it('keeps a deposit unmarked when it is saved after a review of its arrears', async () => {
    const arrears = buildDeposit(ASHA.id, '2026-06-01', 500, { revivedFys: ['2020-21'] });
    const { readStoredData } = await openEditForm([arrears]);
    await pressButton('Review arrears');
    await pressButton('Unmark the deposit of 1 Jun 2026');
    await pressButton('Back');
    await saveAmount('600');

    const [deposit] = (await readStoredData()).deposits;
    expect([deposit.amount, deposit.revivedFys]).toEqual([600, undefined]);
  });

  it('refuses an amount that a later withdrawal would overdraw', async () => {
    const withdrawals = [{ id: 'fees', profileId: ASHA.id, amount: 2_000, date: '2027-01-08' }];
    await openEditForm([LAST_DEPOSIT], { withdrawals });
    await saveAmount('1000');

    expect(screen.getByText(/^Her balance would go below zero in 2026-27/)).toBeOnTheScreen();
  });

  it('deletes the deposit', async () => {
    const { readStoredData } = await openEditForm([LAST_DEPOSIT]);
    await pressButton('Delete deposit');

    expect((await readStoredData()).deposits).toEqual([]);
  });

  it('says so when the link names no deposit of hers', async () => {
    const data = buildAppData({ profiles: [ASHA] });
    await renderApp({ url: '/profile/asha/deposit?depositId=unknown', data });

    expect(screen.getByText('This deposit is no longer here')).toBeOnTheScreen();
  });
});

describe('confirmed balance notice', () => {
  const NOTICE_TITLE = 'Her balance will not change';
  const confirmedBalances = [{ id: 'balance', profileId: ASHA.id, fy: '2025-26', amount: 90_000 }];

  it('is absent for a date after the confirmed FY', async () => {
    await openEditForm([LAST_DEPOSIT], { confirmedBalances });

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  it('appears for a date before the confirmed FY', async () => {
    await openEditForm([LAST_DEPOSIT], { confirmedBalances });
    await chooseDate('Date credited', '2020-04-03');

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('stays when an entry moves out of the confirmed FY', async () => {
    await openEditForm([buildDeposit(ASHA.id, '2026-03-31', 5_000)], { confirmedBalances });
    await chooseDate('Date credited', '2026-04-01');

    expect(screen.getByText(/confirmed the balance for 2025-26/)).toBeOnTheScreen();
  });

  it('removes the confirmation', async () => {
    const deposits = [buildDeposit(ASHA.id, '2026-03-31', 5_000)];
    const { readStoredData } = await openEditForm(deposits, { confirmedBalances });
    await pressButton('Remove the confirmation');

    expect((await readStoredData()).confirmedBalances).toEqual([]);
  });
});
