import {
  ASHA,
  buildAppData,
  buildDeposit,
  chooseDate,
  enterText,
  failWrite,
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

async function typeLine(dateText: string, amountText: string) {
  await enterText('Date', dateText);
  await enterText('Amount', amountText);
  await pressButton('Next');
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

  it('asks for a missing balance', async () => {
    await openScreen('copy-balance');
    await pressButton('Save balance');

    expect(screen.getByText('Enter the balance in whole rupees.')).toBeOnTheScreen();
  });
});

describe('repeat a deposit', () => {
  const TODAY = '2018-10-20';

  async function openPreview(collections = {}) {
    const app = await openScreen('copy-repeat', collections, TODAY);
    await enterText(REPEAT_AMOUNT_LABEL, '5000');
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
    const { readDeposits } = await openPreview();
    await enterText(REPEAT_AMOUNT_LABEL, '60000');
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

  it('explains a To date before the From date', async () => {
    await openPreview();
    await chooseDate('From', '2018-10-01');
    await chooseDate('To', '2018-09-01');

    expect(screen.getByText('Choose a To date on or after the From date.')).toBeOnTheScreen();
  });
});

describe('type the lines', () => {
  it('saves the line that is still being typed', async () => {
    const { readDeposits } = await openScreen('copy-lines');
    await typeLine('03042019', '50');
    await enterText('Date', '४/५/१९');
    await enterText('Amount', '1500');
    await pressButton('Save');

    expect(await readDeposits()).toEqual([
      ['2019-04-03', 50],
      ['2019-05-04', 1_500],
    ]);
  });

  it('ignores a blank line', async () => {
    const { readDeposits } = await openScreen('copy-lines');
    await typeLine('03042019', '500');
    await pressButton('Next');
    await pressButton('Save');

    expect(await readDeposits()).toEqual([['2019-04-03', 500]]);
  });

  it('gives every deposit the chosen payment method', async () => {
    const { readStoredData } = await openScreen('copy-lines');
    await enterText('Date', '3/4/2019 500\n4/5/2019 500');
    await pressControl('radio', 'Cheque');
    await pressButton('Save');

    expect((await readStoredData()).deposits).toMatchObject([
      { method: 'cheque' },
      { method: 'cheque' },
    ]);
  });

  it('names an impossible date', async () => {
    await openScreen('copy-lines');
    await enterText('Date', '31022019');

    expect(screen.getByText(/no such date as 31\/02\/2019/)).toBeOnTheScreen();
  });

  it('does not accept a line whose amount is off the step', async () => {
    await openScreen('copy-lines');
    await typeLine('03042019', '275');

    expect(screen.getByText('Use a multiple of ₹50, such as ₹300.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Date')).toHaveDisplayValue('03/04/2019');
  });

  it('changes a line in place', async () => {
    const { readDeposits } = await openScreen('copy-lines');
    await enterText('Date', '3/4/2019 500\n4/5/2019 500');
    await pressButton('3 Apr 2019, ₹500');
    await enterText('Amount', '750');
    await pressButton('Done');
    await pressButton('Save');

    expect(await readDeposits()).toEqual([
      ['2019-04-03', 750],
      ['2019-05-04', 500],
    ]);
  });

  it('keeps a half-typed line when another line is opened', async () => {
    await openScreen('copy-lines');
    await typeLine('03042019', '500');
    await enterText('Date', '04052019');
    await pressButton('3 Apr 2019, ₹500');

    expect(screen.getByText('4 May 2019')).toBeOnTheScreen();
  });

  it('removes a line', async () => {
    const { readDeposits } = await openScreen('copy-lines');
    await enterText('Date', '3/4/2019 500\n4/5/2019 500');
    await pressButton('3 Apr 2019, ₹500');
    await pressButton('Remove');
    await pressButton('Save');

    expect(await readDeposits()).toEqual([['2019-05-04', 500]]);
  });

  it.each([
    ['Save without duplicates', 1],
    ['Save all', 2],
    ['Check the lines', 0],
  ])('for two equal lines, "%s" stores %i', async (buttonName, expectedCount) => {
    const { readDeposits } = await openScreen('copy-lines');
    await enterText('Date', '3/4/2019 500\n3/4/2019 500');
    await pressButton('Save');
    await pressButton(buttonName);

    expect(await readDeposits()).toHaveLength(expectedCount);
  });

  it('says that a confirmed balance overrides an earlier line', async () => {
    await openScreen('copy-lines', { confirmedBalances: [CONFIRMED_BALANCE] });
    await typeLine('31032026', '500');

    expect(screen.getByText('Her balance will not change')).toBeOnTheScreen();
  });

  it('keeps the lines after a failed write', async () => {
    const { device } = await openScreen('copy-lines');
    await typeLine('03042019', '500');
    device.storage.beforeWrite = failWrite;
    await pressButton('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '3 Apr 2019, ₹500' })).toBeOnTheScreen();
  });

  it("opens without the previous save's toast", async () => {
    await openScreen('copy-balance');
    await enterText(BALANCE_LABEL, '628699');
    await pressButton('Save balance');
    await pressButton(/Type the lines/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('asks before leaving with unsaved lines', async () => {
    await openScreen('copy');
    await pressButton(/Type the lines/);
    await typeLine('03042019', '500');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
