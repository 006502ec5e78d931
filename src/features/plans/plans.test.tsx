import type { Plan } from '@/domain';

import {
  ASHA,
  buildAppData,
  enterText,
  failWrite,
  fireEvent,
  flushUpdates,
  getTab,
  MEERA,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  screen,
} from '../../../tests/support';

const ASHA_PLAN: Plan = {
  id: 'asha-plan',
  profileId: ASHA.id,
  amount: 5_000,
  mode: 'monthly',
  startFy: '2018-19',
  rate: 7.6,
  createdAt: '2018-08-03T04:30:00.000Z',
};
const FAMILY = buildAppData({ profiles: [ASHA, MEERA] });
const FAMILY_WITH_PLAN = { ...FAMILY, plans: [ASHA_PLAN] };

async function openPlanFromList() {
  await pressButton('Saved plans');
  await pressButton(/^₹5,000 a month/);
}

describe('saving', () => {
  it('stores the plan for the chosen profile', async () => {
    const { readStoredData } = await renderApp({ data: FAMILY });
    await enterText('Deposit amount', '60000');
    await pressButton('Save as plan');
    await pressControl('radio', 'Meera');
    await pressButton('Save');

    expect((await readStoredData()).plans).toMatchObject([
      { profileId: MEERA.id, amount: 60_000, mode: 'yearly', startFy: '2026-27', rate: 8.2 },
    ]);
  });

  it('stores no profile when none is chosen', async () => {
    const { readStoredData } = await renderApp({ data: FAMILY });
    await pressButton('Save as plan');
    await pressControl('radio', /^No profile/);
    await pressButton('Save');

    expect((await readStoredData()).plans.map((plan) => plan.profileId)).toEqual([undefined]);
  });

  it('shows what the plan grows to first', async () => {
    await renderApp();
    await pressButton('Save as plan');

    expect(screen.getByText('Grows to ₹71,82,127')).toBeOnTheScreen();
  });

  it('works before any profile exists', async () => {
    await renderApp();
    await pressButton('Save as plan');
    await pressButton('Save');
    await pressButton('Saved plans');

    expect(screen.getByText('Grows to ₹71,82,127')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { readStoredData } = await renderApp();
    await pressButton('Save as plan');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect((await readStoredData()).plans).toHaveLength(1);
  });

  it('keeps the sheet open with an error toast when the write fails', async () => {
    const { device } = await renderApp();
    device.storage.beforeWrite = failWrite;
    await pressButton('Save as plan');
    await pressButton('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('leads back to the Calculator when empty', async () => {
    await renderApp({ url: '/plans' });
    await pressButton('Go to Calculator');

    expect(screen).toHavePathname('/');
  });

  it('heads only the profiles that have plans', async () => {
    await renderApp({ url: '/plans', data: FAMILY_WITH_PLAN });

    expect(screen.getByRole('heading', { name: 'Asha' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Meera' })).toBeNull();
  });

  it('puts the newest plan first', async () => {
    const newerPlan = { ...ASHA_PLAN, id: 'newer', amount: 750, createdAt: '2020-01-01T00:00:00Z' };
    await renderApp({ url: '/plans', data: { ...FAMILY, plans: [newerPlan, ASHA_PLAN] } });

    expect(screen.getAllByText(/a month$/)[0]).toHaveTextContent('₹750 a month');
  });

  it('deletes a plan', async () => {
    const { readStoredData } = await renderApp({ url: '/plans', data: FAMILY_WITH_PLAN });
    await pressButton('Delete the plan of ₹5,000 a month');

    expect((await readStoredData()).plans).toEqual([]);
  });

  it('restores a deleted plan on Undo', async () => {
    const { readStoredData } = await renderApp({ url: '/plans', data: FAMILY_WITH_PLAN });
    await pressButton('Delete the plan of ₹5,000 a month');
    await pressButton('Undo');

    expect((await readStoredData()).plans).toEqual([ASHA_PLAN]);
  });
});

describe('reopening', () => {
  it('fills the Calculator, also with a past start year', async () => {
    await renderApp({ data: FAMILY_WITH_PLAN });
    await openPlanFromList();

    expect(screen.getByRole('radio', { name: 'Monthly' })).toBeChecked();
    expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('₹5,000');
    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('7.6%');
    expect(screen.getByRole('button', { name: 'Start year, 2018-19' })).toBeOnTheScreen();
  });

  it('loads the same plan twice in a row', async () => {
    await renderApp({ data: FAMILY_WITH_PLAN });
    await openPlanFromList();
    await enterText('Deposit amount', '1000');
    await openPlanFromList();

    expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('₹5,000');
  });

  it('keeps later edits across a change of tab', async () => {
    await renderApp({ data: FAMILY_WITH_PLAN });
    await openPlanFromList();
    await enterText('Deposit amount', '1000');
    await pressTab('More');
    await pressTab('Calculator');

    expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('₹1,000');
  });

  it('works from a list that a link opened', async () => {
    await renderApp({ url: '/plans', data: FAMILY_WITH_PLAN });
    await pressButton(/^₹5,000 a month/);

    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('7.6%');
  });

  it("works from her profile's screen", async () => {
    await renderApp({ url: '/passbook', data: FAMILY_WITH_PLAN });
    await pressButton(/Asha/);
    await pressControl('radio', 'Plans');
    await pressButton(/^₹5,000 a month/);

    expect(getTab('Calculator')).toBeSelected();
    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('7.6%');
  });

  it('ignores a link to an unknown plan', async () => {
    await renderApp({ url: '/?planId=missing', data: FAMILY_WITH_PLAN });

    expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('₹1,50,000');
  });
});
