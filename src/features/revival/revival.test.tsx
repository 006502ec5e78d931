import {
  buildAppData,
  buildDeposit,
  chooseDate,
  DEMO_FAMILY,
  failWrite,
  MEERA,
  MEERA_DEPOSITS,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../tests/support';

const URL = '/profile/meera/revive';
const MISSED_FYS = ['2020-21', '2021-22'];

function buildMeeraData(...extraDeposits) {
  return buildAppData({ profiles: [MEERA], deposits: [...MEERA_DEPOSITS, ...extraDeposits] });
}

async function recordPayment(date?: string) {
  await pressButton('Record the payment');
  if (date) await chooseDate('Date paid', date);
  await pressButton('Save');
}

describe('the quote', () => {
  it.each(['₹850', "₹750 of it goes into Meera's balance", 'Revive by 3 Mar 2030', ...MISSED_FYS])(
    'for Meera shows "%s"',
    async (text) => {
      await renderApp({ url: URL, data: DEMO_FAMILY });

      expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    },
  );

  it('is ₹2,200 in July 2021 for defaults in 2017-18 to 2020-21', async () => {
    const data = buildAppData({
      profiles: [{ ...MEERA, accountOpenDate: '2016-05-02' }],
      deposits: [buildDeposit(MEERA.id, '2016-05-02', 1_000)],
    });
    await renderApp({ url: URL, data, today: '2021-07-15' });

    expect(screen.getAllByText(/^₹[\d,]+$/).map(({ children }) => children[0])).toEqual([
      '₹2,200',
      '₹1,750',
      '₹200',
      '₹250',
      '₹2,200',
    ]);
  });

  it('gives the next 1 April when the arrears do not fit', async () => {
    const data = buildMeeraData(buildDeposit(MEERA.id, '2026-04-04', 150_000));
    await renderApp({ url: URL, data });

    expect(screen.getByText(/It can be paid from 1 Apr 2027/)).toBeOnTheScreen();
  });

  it('is replaced after the last date by the interest that continues', async () => {
    await renderApp({ url: URL, data: DEMO_FAMILY, today: '2030-03-04' });

    expect(screen.getByText('The account still earns interest')).toBeOnTheScreen();
  });

  it('is absent without a missed year', async () => {
    await renderApp({ url: '/profile/asha/revive', data: DEMO_FAMILY });

    expect(screen.getByText('Nothing to revive')).toBeOnTheScreen();
  });
});

describe('recording the payment', () => {
  it('saves the arrears and the current minimum, without the penalty', async () => {
    const { readStoredData } = await renderApp({ url: URL, data: buildMeeraData() });
    await pressButton('Record the payment');
    await pressControl('radio', 'Online');
    await pressButton('Save');

    expect((await readStoredData()).deposits.slice(MEERA_DEPOSITS.length)).toMatchObject([
      { date: '2027-01-10', method: 'online', amount: 500, revivedFys: MISSED_FYS },
      { date: '2027-01-10', method: 'online', amount: 250 },
    ]);
  });

  it('shows the account as revived', async () => {
    await renderApp({ url: URL, data: DEMO_FAMILY });
    await recordPayment();

    expect(screen.getByText('Account revived')).toBeOnTheScreen();
  });

  it('on an earlier date pays only the years defaulted by then', async () => {
    const { readStoredData } = await renderApp({ url: URL, data: buildMeeraData() });
    await recordPayment('2021-07-15');

    expect((await readStoredData()).deposits.slice(MEERA_DEPOSITS.length)).toMatchObject([
      { date: '2021-07-15', amount: 250, revivedFys: ['2020-21'] },
      { date: '2021-07-15', amount: 250 },
    ]);
  });

  it('removes both deposits on Undo', async () => {
    const { readStoredData } = await renderApp({ url: URL, data: buildMeeraData() });
    await recordPayment();
    await pressButton('Undo');

    expect((await readStoredData()).deposits).toEqual(MEERA_DEPOSITS);
  });

  it('is refused on a date whose FY has no room', async () => {
    const data = buildMeeraData(buildDeposit(MEERA.id, '2024-05-04', 90_000));
    await renderApp({ url: URL, data });
    await pressButton('Record the payment');
    await chooseDate('Date paid', '2024-08-01');

    expect(screen.getByText(/^The limit for 2024-25 has ₹0 left/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('points out a confirmed balance that absorbs the payment', async () => {
    const confirmedBalances = [{ id: 'c', profileId: MEERA.id, fy: '2025-26', amount: 923_404 }];
    await renderApp({ url: URL, data: { ...DEMO_FAMILY, confirmedBalances } });
    await pressButton('Record the payment');
    await chooseDate('Date paid', '2025-06-10');

    expect(screen.getByText('Her balance will not change')).toBeOnTheScreen();
  });

  it('keeps the chosen date when the write fails', async () => {
    const { device } = await renderApp({ url: URL, data: DEMO_FAMILY });
    device.storage.beforeWrite = failWrite;
    await recordPayment('2026-12-01');

    expect(screen.getByRole('button', { name: 'Date paid, 1 Dec 2026' })).toBeOnTheScreen();
  });

  it('stays possible after the last date, for a payment made in time', async () => {
    await renderApp({ url: URL, data: DEMO_FAMILY, today: '2031-01-01' });
    await pressButton(/^Record an earlier payment/);

    expect(screen.getByRole('button', { name: 'Date paid, 3 Mar 2030' })).toBeOnTheScreen();
  });
});

describe('a recorded deposit', () => {
  const deposit = buildDeposit(MEERA.id, '2026-06-01', 1_000);
  const markedDeposit = { ...deposit, revivedFys: MISSED_FYS };

  it('can be marked as arrears', async () => {
    const { readStoredData } = await renderApp({ url: URL, data: buildMeeraData(deposit) });
    await pressButton(/^Mark a deposit as arrears/);
    await pressButton(/^1 Jun 2026/);

    expect((await readStoredData()).deposits).toEqual([...MEERA_DEPOSITS, markedDeposit]);
  });

  it('brings the missed years back when deleted', async () => {
    await renderApp({ url: '/profile/meera', data: buildMeeraData(markedDeposit) });
    await pressButton(/^1 Jun 2026/);
    await pressButton('Delete deposit');

    expect(screen.getByText('2 years missed')).toBeOnTheScreen();
  });

  it('brings the missed years back when unmarked', async () => {
    await renderApp({ url: URL, data: buildMeeraData(markedDeposit) });
    await pressButton('Unmark the deposit of 1 Jun 2026');

    expect(screen.getByText('2 missed years')).toBeOnTheScreen();
  });
});
