import {
  chooseDate,
  DEMO_FAMILY,
  enterText,
  failWrite,
  MEERA,
  pressButton,
  renderApp,
  screen,
} from '../../../tests/support';
import { buildWithdrawal } from '../../../tests/support/plannerAccounts';

const SAVED_WITHDRAWAL = buildWithdrawal('2026-10-12', 120_000, { note: 'College fees' });

async function openNewForm({ profileId = MEERA.id, ...collections } = {}) {
  const data = { ...DEMO_FAMILY, ...collections };
  const app = await renderApp({ url: `/planner?profileId=${profileId}`, data });
  await pressButton(/Record a withdrawal/);
  return app;
}

async function openSavedWithdrawal() {
  const data = { ...DEMO_FAMILY, withdrawals: [SAVED_WITHDRAWAL] };
  const app = await renderApp({ url: `/planner?profileId=${MEERA.id}`, data });
  await pressButton(/College fees/);
  return app;
}

async function saveAmount(text) {
  await enterText('Amount', text);
  await pressButton('Save');
}

describe('recording a withdrawal', () => {
  it('stores its amount, date and note', async () => {
    const { readStoredData } = await openNewForm();
    await chooseDate('Date withdrawn', '2026-12-01');
    await enterText('Note (optional)', ' Hostel ');
    await saveAmount('Rs. 45,001/-');

    expect((await readStoredData()).withdrawals).toMatchObject([
      { profileId: MEERA.id, amount: 45_001, date: '2026-12-01', note: 'Hostel' },
    ]);
  });

  it("uses up the year's instalment in the Planner", async () => {
    await openNewForm();
    await saveAmount('50000');

    expect(screen.getByText(/She has taken this year's instalment/)).toBeOnTheScreen();
  });

  it('offers the limit as the amount', async () => {
    await openNewForm();
    await pressButton('Use the full limit');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹4,61,702');
  });

  it('offers no limit before another withdrawal of the same FY', async () => {
    await openNewForm({ withdrawals: [SAVED_WITHDRAWAL] });
    await chooseDate('Date withdrawn', '2026-10-01');

    expect(screen.queryByText('Use the full limit')).toBeNull();
  });

  it('keeps the amount when the write fails', async () => {
    const { device } = await openNewForm();
    device.storage.beforeWrite = failWrite;
    await saveAmount('50000');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹50,000');
  });

  it('asks before discarding an amount', async () => {
    await openNewForm();
    await enterText('Amount', '50000');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('says when a confirmed balance absorbs it', async () => {
    const confirmedBalances = [
      { id: 'match', profileId: MEERA.id, fy: '2025-26', amount: 900_000 },
    ];
    await openNewForm({ confirmedBalances });
    await chooseDate('Date withdrawn', '2025-12-01');

    expect(screen.getByText('Her balance will not change')).toBeOnTheScreen();
  });
});

describe('a withdrawal outside the rules', () => {
  it.each([
    ['eligibility', { profileId: 'asha' }, '1000', /She is under 18 on this date/],
    ['the limit', {}, '461703', 'This is over the 2026-27 limit of ₹4,61,702.'],
    ['instalments', { withdrawals: [SAVED_WITHDRAWAL] }, '1000', /Another withdrawal is recorded/],
  ])('gets a warning about %s', async (_, options, amountText, expectedMessage) => {
    await openNewForm(options);
    await enterText('Amount', amountText);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is stored', async () => {
    const { readStoredData } = await openNewForm();
    await saveAmount('600000');

    expect((await readStoredData()).withdrawals).toHaveLength(1);
  });
});

describe('an impossible withdrawal', () => {
  it.each([
    ['', 'Enter an amount in whole rupees.'],
    ['100.50', 'Enter an amount in whole rupees.'],
    ['923405', 'Enter at most ₹9,23,404, her balance on that date.'],
  ])('is refused for the amount %j', async (amountText, expectedMessage) => {
    await openNewForm();
    await saveAmount(amountText);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is refused when its date is in the future', async () => {
    const data = { ...DEMO_FAMILY, withdrawals: [SAVED_WITHDRAWAL] };
    const url = `/profile/meera/withdrawal?withdrawalId=${SAVED_WITHDRAWAL.id}`;
    await renderApp({ url, data, today: '2026-10-11' });
    await pressButton('Save');

    expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });
});

describe('a saved withdrawal', () => {
  it('is replaced by its edit', async () => {
    const { readStoredData } = await openSavedWithdrawal();
    await saveAmount('90000');

    expect((await readStoredData()).withdrawals).toEqual([{ ...SAVED_WITHDRAWAL, amount: 90_000 }]);
  });

  it('can be deleted', async () => {
    const { readStoredData } = await openSavedWithdrawal();
    await pressButton('Delete withdrawal');

    expect((await readStoredData()).withdrawals).toEqual([]);
  });

  it('is restored by Undo', async () => {
    const { readStoredData } = await openSavedWithdrawal();
    await pressButton('Delete withdrawal');
    await pressButton('Undo');

    expect((await readStoredData()).withdrawals).toEqual([SAVED_WITHDRAWAL]);
  });

  it('is reported missing for an unknown withdrawalId', async () => {
    await renderApp({ url: '/profile/meera/withdrawal?withdrawalId=unknown', data: DEMO_FAMILY });

    expect(screen.getByText('This withdrawal is no longer here')).toBeOnTheScreen();
  });
});
