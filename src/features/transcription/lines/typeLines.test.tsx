import {
  ASHA,
  buildAppData,
  enterText,
  failWrite,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../../tests/support';

async function openScreen(collections = {}) {
  const data = buildAppData({ profiles: [ASHA], ...collections });
  const app = await renderApp({ url: '/profile/asha/copy-lines', data });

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

describe('type the lines', () => {
  it('saves the line that is still being typed', async () => {
    const { readDeposits } = await openScreen();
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
    const { readDeposits } = await openScreen();
    await typeLine('03042019', '500');
    await pressButton('Next');
    await pressButton('Save');

    expect(await readDeposits()).toEqual([['2019-04-03', 500]]);
  });

  it('gives every deposit the chosen payment method', async () => {
    const { readStoredData } = await openScreen();
    await enterText('Date', '3/4/2019 500\n4/5/2019 500');
    await pressControl('radio', 'Cheque');
    await pressButton('Save');

    expect((await readStoredData()).deposits).toMatchObject([
      { method: 'cheque' },
      { method: 'cheque' },
    ]);
  });

  it('names an impossible date', async () => {
    await openScreen();
    await enterText('Date', '31022019');

    expect(screen.getByText(/no such date as 31\/02\/2019/)).toBeOnTheScreen();
  });

  it('does not accept a line whose amount is off the step', async () => {
    await openScreen();
    await typeLine('03042019', '275');

    expect(screen.getByText('Use a multiple of ₹50, such as ₹300.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Date')).toHaveDisplayValue('03/04/2019');
  });

  it("clears the line's error on the next keystroke", async () => {
    await openScreen();
    await typeLine('03042019', '275');
    await enterText('Amount', '27');

    expect(screen.queryByText(/^Use a multiple/)).toBeNull();
  });

  it('splits one pasted line into the date and the amount', async () => {
    await openScreen();
    await enterText('Date', '3/4/2019 1500');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹1,500');
  });

  it('changes a line in place', async () => {
    const { readDeposits } = await openScreen();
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
    await openScreen();
    await typeLine('03042019', '500');
    await enterText('Date', '04052019');
    await pressButton('3 Apr 2019, ₹500');

    expect(screen.getByText('4 May 2019')).toBeOnTheScreen();
  });

  it('removes a line', async () => {
    const { readDeposits } = await openScreen();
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
    const { readDeposits } = await openScreen();
    await enterText('Date', '3/4/2019 500\n3/4/2019 500');
    await pressButton('Save');
    await pressButton(buttonName);

    expect(await readDeposits()).toHaveLength(expectedCount);
  });

  it('says that a confirmed balance overrides an earlier line', async () => {
    const balance = { id: 'balance', profileId: ASHA.id, fy: '2025-26', amount: 600_000 };
    await openScreen({ confirmedBalances: [balance] });
    await typeLine('31032026', '500');

    expect(screen.getByText('Her balance will not change')).toBeOnTheScreen();
  });

  it('keeps the lines after a failed write', async () => {
    const { device } = await openScreen();
    await typeLine('03042019', '500');
    device.storage.beforeWrite = failWrite;
    await pressButton('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '3 Apr 2019, ₹500' })).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved lines', async () => {
    await renderApp({ url: '/profile/asha/copy', data: buildAppData({ profiles: [ASHA] }) });
    await pressButton(/Type the lines/);
    await typeLine('03042019', '500');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
