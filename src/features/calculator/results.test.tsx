import {
  enterText,
  fireEvent,
  pressButton,
  pressControl,
  renderApp,
  screen,
  within,
} from '../../../tests/support';

const getResultCard = () => within(screen.getByTestId('result-card'));

describe('result', () => {
  it('opens on the yearly maximum', async () => {
    await renderApp();

    expect(getResultCard().getByText('₹71,82,127')).toBeOnTheScreen();
    expect(getResultCard().getByText('₹49,32,127')).toBeOnTheScreen();
  });

  it.each(['12500', 'Rs. 12,500/-', '१२५००'])('follows the monthly amount "%s"', async (text) => {
    await renderApp();
    await pressControl('radio', 'Monthly');
    await enterText('Deposit amount', text);

    expect(getResultCard().getByText('₹69,32,655')).toBeOnTheScreen();
  });

  it('is repeated above the keyboard while a field has the focus', async () => {
    await renderApp();
    fireEvent(screen.getByLabelText('Interest rate'), 'focus');

    expect(within(screen.getByTestId('result-bar')).getByText('₹71,82,127')).toBeOnTheScreen();
  });

  it('is no longer repeated when the field loses the focus', async () => {
    await renderApp();
    fireEvent(screen.getByLabelText('Deposit amount'), 'focus');
    fireEvent(screen.getByLabelText('Deposit amount'), 'blur');

    expect(screen.queryByTestId('result-bar')).toBeNull();
  });

  it("states the mode's assumptions", async () => {
    await renderApp();
    await pressControl('radio', 'Monthly');

    expect(screen.getByText(/opened on 1 April, with a deposit by the 5th/)).toBeOnTheScreen();
  });
});

describe('chart', () => {
  const getChart = () => screen.getByRole('adjustable', { name: /^Chart of/ });

  function selectPreviousYear() {
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  }

  it('describes the selected year to a screen reader', async () => {
    await renderApp();
    selectPreviousYear();

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Year 20: balance ₹66,37,825, invested ₹22,50,000, interest ₹43,87,825',
    });
  });

  it("shows the selected year's totals", async () => {
    await renderApp();
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 318 } } });
    selectPreviousYear();

    expect(screen.getByTestId('result-card')).toHaveTextContent(
      /^Year 20 balance · April\s2046₹66,37,825Invested by then₹22,50,000Interest by then₹43,87,825/,
    );
  });

  it('returns to maturity on request', async () => {
    await renderApp();
    selectPreviousYear();
    await pressButton('Show maturity');

    expect(getResultCard().getByText('₹71,82,127')).toBeOnTheScreen();
  });

  it('returns to maturity when the plan changes', async () => {
    await renderApp();
    selectPreviousYear();
    await enterText('Deposit amount', '1000');

    expect(screen.getByText('Maturity amount · April 2047')).toBeOnTheScreen();
  });
});

describe('goal', () => {
  async function enterGoal(text: string) {
    await renderApp();
    await pressButton('Set a goal');
    await enterText('Amount you want at maturity', text);
  }

  it('offers the smallest deposit in each mode', async () => {
    await enterGoal('5000000');

    expect(screen.getByText('₹1,04,450 a year')).toBeOnTheScreen();
    expect(screen.getByText('₹9,050 a month')).toBeOnTheScreen();
  });

  it('puts the chosen deposit in the Calculator', async () => {
    await enterGoal('5000000');
    await pressButton(/₹9,050 a month/);

    expect(screen.getByRole('radio', { name: 'Monthly' })).toBeChecked();
    expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('₹9,050');
  });

  it('shows the most that the scheme can give for an unreachable target', async () => {
    await enterGoal('10000000');

    expect(screen.getByText('The most the scheme can give is ₹71,82,127.')).toBeOnTheScreen();
  });

  it('marks the one mode that falls short', async () => {
    await enterGoal('7000000');

    expect(screen.getByText(/Reaches only/)).toHaveTextContent(/₹69,32,655/);
  });

  it('shows no error for an empty target', async () => {
    await enterGoal('');

    expect(screen.queryByText('Enter an amount in whole rupees.')).toBeNull();
  });

  it('refuses a target with paise', async () => {
    await enterGoal('500000.50');

    expect(screen.getByText('Enter an amount in whole rupees.')).toBeOnTheScreen();
  });

  it('offers nothing without a target', async () => {
    await enterGoal('');

    expect(screen.queryByText('Use')).toBeNull();
  });
});

describe("today's rupees", () => {
  it('discounts the maturity amount from its date to today', async () => {
    await renderApp({ today: '2026-04-01' });
    await enterText('Inflation', '5');

    // 71,82,127 ÷ 1.05²¹
    expect(screen.getByText('₹25,77,970')).toBeOnTheScreen();
  });

  it('refuses an inflation rate out of range and keeps the maturity amount', async () => {
    await renderApp();
    await enterText('Inflation', '50');

    expect(screen.getByText('Enter inflation from 0 to 20.')).toBeOnTheScreen();
    expect(getResultCard().getByText('₹71,82,127')).toBeOnTheScreen();
  });
});
