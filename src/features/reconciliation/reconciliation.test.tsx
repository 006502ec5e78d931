import {
  ASHA,
  buildAppData,
  buildDeposit,
  chooseDate,
  DEMO_FAMILY,
  enterText,
  failWrite,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../tests/support';

const URL = '/profile/asha/match';
const BALANCE_LABEL = /^Printed balance/;
const ONE_DEPOSIT_DATA = buildAppData({
  profiles: [{ ...ASHA, accountOpenDate: '2025-04-02' }],
  deposits: [buildDeposit(ASHA.id, '2025-04-02', 150_000)],
});
const ADJUSTMENT = { id: 'adjustment', profileId: ASHA.id, fy: '2025-26', amount: 161_275 };
const ADJUSTED_DATA = { ...ONE_DEPOSIT_DATA, confirmedBalances: [ADJUSTMENT] };

async function checkBalance(text: string) {
  await enterText(BALANCE_LABEL, text);
  await pressButton('Check balance');
}

describe('the year', () => {
  it.each([
    ['', '2025-26'],
    ['?fy=2020-21', '2020-21'],
    ['?fy=2026-27', '2025-26'],
    ['?fy=junk', '2025-26'],
  ])('for the query "%s" is %s', async (query, expectedFy) => {
    await renderApp({ url: URL + query, data: DEMO_FAMILY });

    expect(screen.getByRole('button', { name: `Financial year, ${expectedFy}` })).toBeOnTheScreen();
  });

  it('can be changed without losing the typed balance', async () => {
    await renderApp({ url: URL, data: DEMO_FAMILY });
    await enterText(BALANCE_LABEL, '41000');
    await pressButton(/^Financial year/);
    await pressControl('radio', '2018-19');

    expect(screen.getByLabelText('Printed balance, 31 Mar 2019')).toHaveDisplayValue('₹41,000');
  });

  it('is not offered before the first FY has ended', async () => {
    await renderApp({ url: URL, data: ONE_DEPOSIT_DATA, today: '2026-03-31' });

    expect(screen.getByText(/Come back from 1 Apr 2026/)).toBeOnTheScreen();
  });
});

describe('checking a printed balance', () => {
  it('confirms the year on a match', async () => {
    const { readStoredData } = await renderApp({ url: URL, data: DEMO_FAMILY });
    await checkBalance('Rs. 6,28,699/-');

    expect((await readStoredData()).confirmedBalances).toMatchObject([
      { profileId: ASHA.id, fy: '2025-26', amount: 628_699 },
    ]);
  });

  it('lists the confirmed year', async () => {
    await renderApp({ url: URL, data: DEMO_FAMILY });
    await checkBalance('628699');

    expect(screen.getByText('2025-26: ₹6,28,699')).toBeOnTheScreen();
  });

  it.each(['', '628699.50'])('asks for whole rupees in place of "%s"', async (text) => {
    await renderApp({ url: URL, data: DEMO_FAMILY });
    await checkBalance(text);

    expect(screen.getByText('Enter the printed balance in whole rupees.')).toBeOnTheScreen();
  });

  it('explains ₹1,61,275 as one lost month, ₹1,025', async () => {
    await renderApp({ url: URL, data: ONE_DEPOSIT_DATA });
    await checkBalance('161275');

    expect(
      screen.getByText(
        'The passbook shows ₹1,025 less, which is one lost month of interest on a deposit.',
      ),
    ).toBeOnTheScreen();
  });

  it('names no cause that the arithmetic does not support', async () => {
    await renderApp({ url: URL, data: ONE_DEPOSIT_DATA });
    await checkBalance('161300');

    expect(screen.getByText('No single entry explains it')).toBeOnTheScreen();
  });

  it('stores nothing until a difference is accepted', async () => {
    const { readStoredData } = await renderApp({ url: URL, data: ONE_DEPOSIT_DATA });
    await checkBalance('161275');

    expect((await readStoredData()).confirmedBalances).toEqual([]);
  });

  it('withdraws the result when the balance is retyped', async () => {
    await renderApp({ url: URL, data: ONE_DEPOSIT_DATA });
    await checkBalance('161275');
    await enterText(BALANCE_LABEL, '16127');

    expect(screen.queryByRole('button', { name: "Accept the passbook's figure" })).toBeNull();
  });

  it('keeps the typed balance when the write fails', async () => {
    const { device } = await renderApp({ url: URL, data: DEMO_FAMILY });
    device.storage.beforeWrite = failWrite;
    await checkBalance('628699');

    expect(screen.getByLabelText(BALANCE_LABEL)).toHaveDisplayValue('₹6,28,699');
  });

  it('asks before leaving with an unsaved balance', async () => {
    await renderApp({ url: URL, data: DEMO_FAMILY });
    await enterText(BALANCE_LABEL, '1');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('after the suspected entry is fixed', () => {
  async function fixDepositDate() {
    await checkBalance('161275');
    await pressButton(/^Fix the 2 Apr 2025 entry/);
    await chooseDate('Date credited', '2025-04-08');
    await pressButton('Save');
  }

  it('the typed balance is checked again', async () => {
    await renderApp({ url: URL, data: ONE_DEPOSIT_DATA });
    await fixDepositDate();

    expect(screen.getByText('The passbook and your entries agree to the rupee.')).toBeOnTheScreen();
  });

  it('the year can be confirmed', async () => {
    const { readStoredData } = await renderApp({ url: URL, data: ONE_DEPOSIT_DATA });
    await fixDepositDate();
    await pressButton('Confirm this year');

    expect((await readStoredData()).confirmedBalances).toMatchObject([{ amount: 161_275 }]);
  });
});

describe('a missing deposit', () => {
  async function openDepositForm(balanceText: string) {
    await renderApp({ url: URL, data: DEMO_FAMILY });
    await checkBalance(balanceText);
    await pressButton(/^Add the missing deposit/);
  }

  it('is described by its range of credit dates', async () => {
    await renderApp({ url: URL, data: DEMO_FAMILY });
    await checkBalance('633904');

    expect(screen.getByText(/₹5,000 credited between 6 Sep 2025 and 5 Oct 2025/)).toBeOnTheScreen();
  });

  it.each([
    ['with', '633904'],
    ['without', '633699'],
  ])('%s interest is prefilled so that the balances agree', async (_, balanceText) => {
    await openDepositForm(balanceText);
    await pressButton('Save');

    expect(screen.getByText('The passbook and your entries agree to the rupee.')).toBeOnTheScreen();
  });

  it('has no prefilled date when it may belong to either of two FYs', async () => {
    await openDepositForm('634109');

    expect(screen.getByRole('button', { name: /^Date credited, Today/ })).toBeOnTheScreen();
  });
});

describe("accepting the passbook's figure", () => {
  it('shows the difference as an adjustment', async () => {
    await renderApp({ url: URL, data: ONE_DEPOSIT_DATA });
    await checkBalance('161275');
    await pressButton("Accept the passbook's figure");

    expect(screen.getByText('Adjusted down by ₹1,025')).toBeOnTheScreen();
  });

  it('says first which missed years would become not recorded', async () => {
    await renderApp({ url: '/profile/meera/match', data: DEMO_FAMILY });
    await checkBalance('925000');

    expect(screen.getByText(/^2020-21, 2021-22 will then show as/)).toBeOnTheScreen();
  });

  it("replaces the year's earlier figure", async () => {
    const { readStoredData } = await renderApp({ url: URL, data: ADJUSTED_DATA });
    await pressButton('Change figure');
    await checkBalance('161000');
    await pressButton("Accept the passbook's figure");

    expect((await readStoredData()).confirmedBalances).toEqual([
      { ...ADJUSTMENT, amount: 161_000 },
    ]);
  });

  it('restores the earlier figure on Undo', async () => {
    const { readStoredData } = await renderApp({ url: URL, data: ADJUSTED_DATA });
    await pressButton('Change figure');
    await checkBalance('162300');
    await pressButton('Undo');

    expect((await readStoredData()).confirmedBalances).toEqual([ADJUSTMENT]);
  });

  it.each(['Remove the adjustment', 'Remove the confirmation of 2025-26'])(
    'is reversed by "%s"',
    async (buttonName) => {
      const { readStoredData } = await renderApp({ url: URL, data: ADJUSTED_DATA });
      await pressButton(buttonName);

      expect((await readStoredData()).confirmedBalances).toEqual([]);
    },
  );
});

it('shows no figure while amounts are hidden', async () => {
  const settings = { ...ADJUSTED_DATA.settings, amountsHidden: true };
  await renderApp({ url: URL, data: { ...ADJUSTED_DATA, settings } });

  expect(screen.getByText('Adjusted down by ₹••••')).toBeOnTheScreen();
  expect(screen.queryByText(/₹\d/)).toBeNull();
});
