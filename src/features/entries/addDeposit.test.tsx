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
    [
      '200000',
      'That takes her total over the ₹1,50,000 limit for 2026-27. Up to ₹1,50,000 still fits.',
    ],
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

describe('add deposit from a link', () => {
  function openLink(query: string) {
    const data = buildAppData({ profiles: [ASHA] });
    return renderApp({ url: `/profile/asha/deposit?${query}`, data });
  }

  it('stores the amount and date of the link', async () => {
    const { readStoredData } = await openLink('amount=5000&date=2025-06-05');
    await pressButton('Save');

    expect((await readStoredData()).deposits).toMatchObject([
      { amount: 5_000, date: '2025-06-05' },
    ]);
  });

  it.each(['abc', '-500', '0', '500&amount=600'])('ignores amount=%s', async (amount) => {
    await openLink(`amount=${amount}&date=2025-06-05`);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it.each(['June', '2025-02-30', '0001-01-01'])('ignores date=%s', async (date) => {
    await openLink(`amount=5000&date=${date}`);

    expect(screen.getByText('Today, 10 Jan 2027')).toBeOnTheScreen();
  });

  it('explains a date outside the account', async () => {
    await openLink('date=2018-08-02');

    expect(screen.getByText(/^The account was opened on 3 Aug 2018/)).toBeOnTheScreen();
  });
});

describe('add deposit after the deposit period', () => {
  it('says that deposits are over', async () => {
    await openAddForm({}, '2033-08-03');

    expect(screen.getByText('The 15 years of deposits are over')).toBeOnTheScreen();
  });

  it('starts without a date', async () => {
    await openAddForm({}, '2033-08-03');

    expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  });

  it('does not offer a later date', async () => {
    await openAddForm({}, '2033-08-03');
    await pressButton(/^Date credited, /);
    await enterText('YYYY-MM-DD', '2033-08-03');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('names the last day when no date is chosen', async () => {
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
