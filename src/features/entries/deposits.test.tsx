import {
  act,
  ASHA,
  buildAppData,
  buildDeposit,
  chooseDate,
  enterText,
  failWrite,
  fireEvent,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../tests/support';

const LAST_DEPOSIT = buildDeposit(ASHA.id, '2027-01-03', 5_000, { method: 'online' });

function openAddForm(collections = {}, today?: string) {
  const data = buildAppData({ profiles: [ASHA], ...collections });
  return renderApp({ url: '/profile/asha/deposit', data, today });
}

/** Opens the first of `deposits`. */
function openEditForm(deposits, collections = {}) {
  const data = buildAppData({ profiles: [ASHA], deposits, ...collections });
  return renderApp({ url: `/profile/asha/deposit?depositId=${deposits[0].id}`, data });
}

async function saveAmount(amountText: string) {
  await enterText('Amount', amountText);
  await pressButton('Save');
}

describe('add deposit', () => {
  it('stores the amount, date, mode of payment and note', async () => {
    const { readStoredData } = await openAddForm();
    await chooseDate('Date credited', '2026-03-31');
    await pressControl('radio', 'Cheque');
    await enterText('Note (optional)', ' From Nani ');
    await saveAmount('Rs. ५,०००/-');

    expect((await readStoredData()).deposits).toMatchObject([
      { amount: 5_000, date: '2026-03-31', fy: '2025-26', method: 'cheque', note: 'From Nani' },
    ]);
  });

  it.each([
    ['', 'Enter an amount in whole rupees.'],
    ['0', 'Enter at least ₹250.'],
    ['5020', 'Use a multiple of ₹50, such as ₹5,000.'],
    ['200000', 'That is over the ₹1,50,000 limit for 2026-27. Up to ₹1,50,000 still fits.'],
  ])('refuses the amount "%s"', async (amountText, message) => {
    const { readStoredData } = await openAddForm();
    await saveAmount(amountText);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect((await readStoredData()).deposits).toEqual([]);
  });

  it('points an amount under ₹250 to copying the paper passbook', async () => {
    await openAddForm();
    await saveAmount('100');
    expect(screen.getByText(/^Enter at least ₹250\. To record/)).toBeOnTheScreen();
    await pressButton('Copy the paper passbook');

    expect(screen).toHavePathname('/profile/asha/copy');
  });

  it('says how much room the amount leaves', async () => {
    await openAddForm({ deposits: [LAST_DEPOSIT] });
    await enterText('Amount', '1000');

    expect(screen.getByText("Leaves ₹1,44,000 of this year's limit")).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-05', 'By the 5th, so it earns interest from January.'],
    ['2027-01-06', 'After the 5th, so it starts earning in February.'],
    ['2019-06-10', 'By the 10th, so it earns interest from June.'],
  ])('says when a deposit on %s starts earning', async (date, message) => {
    await openAddForm();
    await chooseDate('Date credited', date);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each([
    ['₹1,000', '₹1,000'],
    ['Same as last', '₹5,000'],
    ['Fill the limit', '₹1,45,000'],
  ])('fills in the quick amount "%s"', async (label, expected) => {
    await openAddForm({ deposits: [LAST_DEPOSIT] });
    await pressButton(label);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expected);
  });

  it.each(['Save', 'Save and add another'])('saves once on a double tap of "%s"', async (name) => {
    const { readStoredData } = await openAddForm();
    await enterText('Amount', '5000');
    const button = screen.getByRole('button', { name });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect((await readStoredData()).deposits).toHaveLength(1);
  });

  it('stores a second deposit after "Save and add another"', async () => {
    const { readStoredData } = await openAddForm();
    await enterText('Amount', '5000');
    await pressButton('Save and add another');
    await saveAmount('1000');

    expect((await readStoredData()).deposits).toMatchObject([{ amount: 5_000 }, { amount: 1_000 }]);
  });

  it('starts the next deposit empty and without an error', async () => {
    await openAddForm();
    await enterText('Amount', '5000');
    await pressButton('Save and add another');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByText("₹1,45,000 left of this year's limit")).toBeOnTheScreen();
  });

  it('keeps the amount when the write fails', async () => {
    const { device } = await openAddForm();
    device.storage.beforeWrite = failWrite;
    await saveAmount('5000');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹5,000');
  });

  it.each(['2018-08-02', '2027-01-11'])('does not offer the date %s', async (date) => {
    await openAddForm();
    await pressButton(/^Date credited, /);
    await enterText('YYYY-MM-DD', date);

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('follows today when the form stays open in the background', async () => {
    const { device } = await openAddForm({}, '2027-03-31');
    device.now = new Date(2027, 3, 1, 9);
    act(() => device.setForeground(true));

    expect(screen.getByText('Today, 1 Apr 2027')).toBeOnTheScreen();
  });
});

describe('add deposit after the deposit period', () => {
  it('says that deposits are over', async () => {
    await openAddForm({}, '2033-08-03');

    expect(screen.getByText('The 15 years of deposits are over')).toBeOnTheScreen();
  });

  it('refuses a later date with the reason', async () => {
    await openAddForm({}, '2033-08-03');
    await saveAmount('5000');

    expect(screen.getByText(/^The deposit period ended on 2 Aug 2033/)).toBeOnTheScreen();
  });

  it('accepts the last day of the period', async () => {
    const { readStoredData } = await openAddForm({}, '2033-08-03');
    await chooseDate('Date credited', '2033-08-02');
    await saveAmount('5000');

    expect((await readStoredData()).deposits).toHaveLength(1);
  });
});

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
    await openAddForm({ confirmedBalances });

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  it('appears for a date before the confirmed FY', async () => {
    await openAddForm({ confirmedBalances });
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
