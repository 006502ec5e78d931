import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import {
  act,
  ASHA,
  buildAppData,
  DEMO_FAMILY,
  enterText,
  flushUpdates,
  MEERA,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  screen,
} from '../../../tests/support';
import { buildWithdrawal } from '../../../tests/support/plannerAccounts';

function openPlanner({ profileId = ASHA.id, today = undefined, ...collections } = {}) {
  const data = { ...DEMO_FAMILY, ...collections };
  return renderApp({ url: `/planner?profileId=${profileId}`, data, today });
}

function expectMaturityAmount(amount) {
  expect(
    screen.getByRole('img', { name: new RegExp(`Projected: ${amount} on`) }),
  ).toBeOnTheScreen();
}

describe('choosing a daughter', () => {
  it('leads to adding one when there is none', async () => {
    await renderApp({ url: '/planner' });
    await pressButton('Add daughter');

    expect(screen).toHavePathname('/profile/new');
  });

  it('falls back to the first one for an unknown profileId', async () => {
    await openPlanner({ profileId: 'unknown' });

    expect(screen.getByRole('radio', { name: 'Asha' })).toBeChecked();
  });

  it('keeps the choice across tabs', async () => {
    await openPlanner();
    await pressControl('radio', 'Meera');
    await pressTab('More');
    await pressTab('Planner');

    expect(screen.getByRole('radio', { name: 'Meera' })).toBeChecked();
  });

  it('follows a repeated link after another choice', async () => {
    await openPlanner({ profileId: MEERA.id });
    await pressControl('radio', 'Asha');
    act(() => router.navigate('/planner?profileId=meera'));
    await flushUpdates();

    expect(screen.getByRole('radio', { name: 'Meera' })).toBeChecked();
  });
});

describe('the withdrawal card', () => {
  it.each([
    [ASHA.id, '₹3,14,349'],
    [MEERA.id, '₹4,61,702'],
  ])("shows 50% of %s's previous balance", async (profileId, expected) => {
    await openPlanner({ profileId });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('tells an eligible daughter that the fees cap the amount', async () => {
    await openPlanner({ profileId: MEERA.id });

    expect(screen.getByText(/She cannot take more than the fees/)).toBeOnTheScreen();
  });

  it('says when the previous year had no balance', async () => {
    await openPlanner({ deposits: [] });

    expect(screen.getByText('No balance in previous year')).toBeOnTheScreen();
  });

  it('counts a recorded withdrawal against the limit', async () => {
    const withdrawals = [buildWithdrawal('2026-10-01', 100_000)];
    await openPlanner({ profileId: MEERA.id, withdrawals, today: '2027-04-01' });

    expect(screen.getByText('₹3,61,702')).toBeOnTheScreen();
  });
});

describe('the projection', () => {
  it('continues the recorded deposits to maturity', async () => {
    await openPlanner();

    expectMaturityAmount('₹27,59,363');
  });

  it('shows the amount available at 18', async () => {
    await openPlanner();

    expect(screen.getByText('₹10,60,195')).toBeOnTheScreen();
  });

  it('starts from her saved plan', async () => {
    const { createdAt } = ASHA;
    const plan = { id: 'plan', profileId: ASHA.id, startFy: '2026-27', createdAt };
    await openPlanner({ plans: [{ ...plan, amount: 90_000, mode: 'yearly', rate: 7.5 }] });

    expect(screen.getByText('₹90,000 a year at 7.5%')).toBeOnTheScreen();
  });

  it('asks for an amount when nothing is recorded', async () => {
    await renderApp({ url: '/planner', data: buildAppData({ profiles: [ASHA] }) });
    await pressButton('Enter an amount');
    await enterText('Deposit each month', '1000');
    await pressButton('Apply');

    expect(screen.getByText('If you pay ₹1,000 a month')).toBeOnTheScreen();
  });

  it('masks her amounts while amounts are hidden', async () => {
    await openPlanner({ settings: { ...DEMO_FAMILY.settings, amountsHidden: true } });

    expect(screen.queryAllByText(/₹(?!1,50,000)\d/)).toEqual([]);
  });
});

describe('the scenario editor', () => {
  async function openEditor() {
    await openPlanner();
    await pressButton('Change the plan');
  }

  it('updates its result while typing', async () => {
    await openEditor();
    await enterText('Future rate', '7');

    expect(screen.getByText('₹24,26,827')).toBeOnTheScreen();
  });

  it('announces its result to a screen reader', async () => {
    await openEditor();
    await enterText('Future rate', '7');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'At maturity, ₹24,26,827',
    );
  });

  it('keeps the yearly total when the mode changes', async () => {
    await openEditor();
    await pressControl('radio', 'Yearly');

    expect(screen.getByLabelText('Deposit each year')).toHaveDisplayValue('₹60,000');
  });

  it.each([
    ['Deposit each month', '13000', 'Enter at most ₹12,500.'],
    ['Yearly increase', '60', 'Enter a whole number from 0 to 50.'],
    ['Future rate', '82', /Enter a rate above 0/],
  ])('refuses an invalid %s', async (label, text, expectedMessage) => {
    await openEditor();
    await enterText(label, text);
    await pressButton('Apply');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("keeps one daughter's change while another is viewed", async () => {
    await openEditor();
    await enterText('Future rate', '7');
    await pressButton('Apply');
    await pressControl('radio', 'Meera');
    await pressControl('radio', 'Asha');

    expectMaturityAmount('₹24,26,827');
  });

  it('returns to the starting scenario on reset', async () => {
    await openEditor();
    await enterText('Yearly increase', '10');
    await pressButton('Apply');
    await pressButton('Reset changes');

    expectMaturityAmount('₹27,59,363');
  });
});

describe('what if she withdraws', () => {
  async function openWhatIf() {
    const app = await openPlanner();
    await pressButton(/What if she withdraws/);
    return app;
  }

  it('shows the cost at maturity of a sum in a chosen year', async () => {
    await openWhatIf();
    await pressButton(/^Year, /);
    await pressControl('radio', '2039-40');
    await enterText('Total to take out', '120000');
    await pressButton('Apply');

    expect(screen.getByText('Costs ₹1,23,280 at maturity')).toBeOnTheScreen();
  });

  it('can be split into instalments', async () => {
    await openWhatIf();
    await pressButton(/^Instalments, /);
    await pressControl('radio', '3 yearly');
    await pressButton('Apply');

    expect(screen.getByText('₹10,60,195 in 3 yearly instalments from 2036-37')).toBeOnTheScreen();
  });

  it('refuses more than the limit', async () => {
    await openWhatIf();
    await enterText('Total to take out', '1060196');
    await pressButton('Apply');

    expect(screen.getByText("Enter at most ₹10,60,195, that year's limit.")).toBeOnTheScreen();
  });

  it('is lowered when smaller deposits lower the limit', async () => {
    await openWhatIf();
    await pressButton('Apply');
    await pressButton('Change the plan');
    await enterText('Deposit each month', '250');
    await pressButton('Apply');

    expect(screen.getByText('Lowered to the most that the rules allow')).toBeOnTheScreen();
  });

  it('records nothing', async () => {
    const { readStoredData } = await openWhatIf();
    await pressButton('Apply');

    expect((await readStoredData()).withdrawals).toEqual([]);
  });
});

describe('a finished account', () => {
  it('needs no more deposits after the deposit period', async () => {
    await openPlanner({ profileId: MEERA.id, today: '2030-03-04' });

    expect(screen.getByText('The deposit years are over')).toBeOnTheScreen();
  });

  it('shows its maturity date once matured', async () => {
    await openPlanner({ profileId: MEERA.id, today: '2036-03-04' });

    expect(screen.getByText('Matured on 4 Mar 2036')).toBeOnTheScreen();
  });

  it('shows its closing date once closed early', async () => {
    const profiles = [ASHA, { ...MEERA, accountCloseDate: '2026-12-15' }];
    await openPlanner({ profileId: MEERA.id, profiles });

    expect(screen.getByText('Closed on 15 Dec 2026')).toBeOnTheScreen();
  });
});
