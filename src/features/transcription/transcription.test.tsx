import { router } from 'expo-router';

import {
  act,
  ASHA,
  buildAppData,
  buildDeposit,
  chooseDate,
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../tests/support';

const CONFIRMED_BALANCE = { id: 'balance', profileId: ASHA.id, fy: '2025-26', amount: 600_000 };
const BALANCE_LABEL = 'Balance on 31 Mar 2026';
const REPEAT_AMOUNT_LABEL = 'Amount of each deposit';

async function openScreen(screenName: string, collections = {}, today?: string) {
  const data = buildAppData({ profiles: [ASHA], ...collections });
  const app = await renderApp({ url: `/profile/asha/${screenName}`, data, today });

  async function readDeposits() {
    const { deposits } = await app.readStoredData();
    return deposits.map(({ date, amount }) => [date, amount]);
  }

  return { ...app, readDeposits };
}

/** Opens the preview, and waits for longer than a double tap. */
async function pressPreview(depositCount: number) {
  await pressButton(`Preview ${depositCount} deposits`);
  await flushUpdates(1_000);
}

describe('start from a balance', () => {
  it('is not offered in the FY of opening', async () => {
    await openScreen('copy', {}, '2019-03-31');

    expect(screen.getByText('Repeat a deposit')).toBeOnTheScreen();
    expect(screen.queryByText('Start from a balance')).toBeNull();
  });

  it("leads on to this year's deposits", async () => {
    await openScreen('copy-balance');
    await enterText(BALANCE_LABEL, '628699');
    await pressButton('Save balance');
    await pressButton(/Repeat a deposit/);
    await enterText(REPEAT_AMOUNT_LABEL, '5000');
    await pressPreview(10);
    await pressButton('Save 10 deposits');

    expect(screen.getByText('₹6,78,699')).toBeOnTheScreen();
  });

  it("edits the FY's existing balance", async () => {
    const app = await openScreen('copy-balance', { confirmedBalances: [CONFIRMED_BALANCE] });
    await enterText(BALANCE_LABEL, '628699');
    await pressButton('Save balance');

    expect((await app.readStoredData()).confirmedBalances).toEqual([
      { ...CONFIRMED_BALANCE, amount: 628_699 },
    ]);
  });

  it('restores the earlier balance on Undo', async () => {
    const app = await openScreen('copy-balance', { confirmedBalances: [CONFIRMED_BALANCE] });
    await enterText(BALANCE_LABEL, '628699');
    await pressButton('Save balance');
    await pressButton('Undo');

    expect((await app.readStoredData()).confirmedBalances).toEqual([CONFIRMED_BALANCE]);
  });

  it('leaves no Undo on the Type the lines screen', async () => {
    await openScreen('copy-balance');
    await enterText(BALANCE_LABEL, '628699');
    await pressButton('Save balance');
    await pressButton(/Type the lines/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('asks for a missing balance', async () => {
    await openScreen('copy-balance');
    await pressButton('Save balance');

    expect(screen.getByText('Enter the balance in whole rupees.')).toBeOnTheScreen();
  });
});

describe('repeat a deposit', () => {
  const TODAY = '2018-10-20';

  async function openPreview(collections = {}, amountText = '5000') {
    const app = await openScreen('copy-repeat', collections, TODAY);
    await enterText(REPEAT_AMOUNT_LABEL, amountText);
    await pressPreview(3);
    return app;
  }

  it('leaves out an unticked deposit', async () => {
    const { readDeposits } = await openPreview();
    await pressControl('checkbox', 'Deposit of 3 Sep 2018');
    await pressButton('Save 2 deposits');

    expect(await readDeposits()).toEqual([
      ['2018-08-03', 5_000],
      ['2018-10-03', 5_000],
    ]);
  });

  it("saves one deposit's changed amount and date", async () => {
    const { readDeposits } = await openPreview();
    await pressButton('3 Sep 2018, ₹5,000');
    await enterText('Amount', '50');
    await chooseDate('Date', '2018-09-12');
    await pressButton('Update deposit');
    await pressButton('Save 3 deposits');

    expect((await readDeposits())[1]).toEqual(['2018-09-12', 50]);
  });

  it('starts an already recorded deposit unticked', async () => {
    await openPreview({ deposits: [buildDeposit(ASHA.id, '2018-09-05', 5_000)] });

    expect(screen.getByRole('checkbox', { name: 'Deposit of 3 Sep 2018' })).not.toBeChecked();
  });

  it('saves nothing when one deposit is over the FY maximum', async () => {
    const { readDeposits } = await openPreview({}, '60000');
    await pressButton('Save 3 deposits');

    expect(
      screen.getByRole('button', { name: /^3 Oct 2018.*Only ₹30,000 fits/ }),
    ).toBeOnTheScreen();
    expect(await readDeposits()).toEqual([]);
  });

  it('removes the whole batch, and nothing else, on Undo', async () => {
    const { readDeposits } = await openPreview({
      deposits: [buildDeposit(ASHA.id, '2018-08-03', 250)],
    });
    await pressButton('Save 3 deposits');
    await pressButton('Undo');

    expect(await readDeposits()).toEqual([['2018-08-03', 250]]);
  });

  it('keeps a deposit unticked after the amount is changed', async () => {
    const { readDeposits } = await openPreview();
    await pressControl('checkbox', 'Deposit of 3 Sep 2018');
    await pressButton(/₹5,000 a month/);
    await enterText(REPEAT_AMOUNT_LABEL, '1000');
    await pressPreview(3);
    await pressButton('Save 2 deposits');

    expect(await readDeposits()).toEqual([
      ['2018-08-03', 1_000],
      ['2018-10-03', 1_000],
    ]);
  });

  it("returns from the preview to the typed amount on Android's back button", async () => {
    const { device } = await openPreview();
    act(() => device.pressBackButton());

    expect(screen.getByLabelText(REPEAT_AMOUNT_LABEL)).toHaveDisplayValue('₹5,000');
  });

  it('leaves the back button to a screen that opens above the preview', async () => {
    const { device } = await openPreview();
    act(() => router.navigate('/about'));
    act(() => device.pressBackButton());
    act(() => router.back());

    expect(screen.getByRole('heading', { name: 'Check the deposits' })).toBeOnTheScreen();
  });

  it('saves nothing on a double tap of Preview', async () => {
    const { readDeposits } = await openScreen('copy-repeat', {}, TODAY);
    await enterText(REPEAT_AMOUNT_LABEL, '5000');
    await pressButton('Preview 3 deposits');
    await pressButton('Save 3 deposits');

    expect(await readDeposits()).toEqual([]);
  });

  it('asks before closing the preview', async () => {
    await openScreen('copy', {}, TODAY);
    await pressButton(/Repeat a deposit/);
    await enterText(REPEAT_AMOUNT_LABEL, '5000');
    await pressPreview(3);
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('explains an amount that is off the step, instead of previewing it', async () => {
    await openPreview({}, '275');

    expect(screen.getByText('Use a multiple of ₹50, such as ₹300.')).toBeOnTheScreen();
  });

  it('explains a To date before the From date', async () => {
    await openScreen('copy-repeat', {}, TODAY);
    await chooseDate('From', '2018-10-01');
    await chooseDate('To', '2018-09-01');

    expect(screen.getByText('Choose a To date on or after the From date.')).toBeOnTheScreen();
  });
});
