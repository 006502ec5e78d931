import { router } from 'expo-router';

import {
  act,
  buildAppData,
  enterText,
  fireEvent,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
  within,
} from '../../../tests/support';

const getResultCard = () => within(screen.getByTestId('result-card'));
const getChart = () => screen.getByRole('adjustable', { name: /^Chart of/ });

function moveSlider(value: number) {
  fireEvent(screen.getByLabelText('Adjust the deposit'), 'valueChange', value);
}

function selectPreviousYear() {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
}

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

  it('leaves the keyboard bar when the field loses the focus', async () => {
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

describe('invalid input', () => {
  it.each([
    ['Deposit amount', '', 'Enter an amount in whole rupees.'],
    ['Deposit amount', '500.50', 'Enter an amount in whole rupees.'],
    ['Deposit amount', '200', 'Enter at least ₹250.'],
    ['Deposit amount', '150050', 'Enter at most ₹1,50,000.'],
    ['Deposit amount', '1240', 'Use a multiple of ₹50, such as ₹1,250.'],
    ['Interest rate', '0', 'Enter a rate above 0 and up to 20.'],
    ['Interest rate', '20.01', 'Enter a rate above 0 and up to 20.'],
    ['Interest rate', '8.125', 'Use at most two decimals in the rate.'],
    ['Her age', '2.5', 'Enter her age in whole years, 0 to 30.'],
  ])('%s "%s" shows its cause and no result', async (label, text, message) => {
    await renderApp();
    await enterText(label, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getResultCard().queryByText(/₹/)).toBeNull();
  });

  it('cannot be saved', async () => {
    await renderApp();
    await enterText('Deposit amount', '10');

    expect(screen.getByRole('button', { name: 'Save as plan' })).toBeDisabled();
  });
});

describe('amount', () => {
  it('is kept for each mode, valid or not', async () => {
    await renderApp();
    await enterText('Deposit amount', '200000');
    await pressControl('radio', 'Monthly');
    await enterText('Deposit amount', '1000');
    await pressControl('radio', 'Yearly');

    expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('₹2,00,000');
  });

  it('follows the slider', async () => {
    await renderApp();
    moveSlider(60_000);

    expect(getResultCard().getByText('₹9,00,000')).toBeOnTheScreen();
  });

  it("is the scheme's minimum at the slider's start", async () => {
    await renderApp();
    moveSlider(0);

    expect(screen.getByLabelText('Deposit amount')).toHaveDisplayValue('₹250');
  });
});

describe('rate', () => {
  async function changeDefaultRate(text: string) {
    act(() => router.navigate('/settings'));
    await flushUpdates();
    await pressButton(/^Default rate/);
    await enterText('Interest rate a year', text);
    await pressButton('Save');
    await pressButton('Back');
  }

  it('starts at the default rate', async () => {
    const data = buildAppData();
    await renderApp({ data: { ...data, settings: { ...data.settings, defaultRate: 7.6 } } });

    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('7.6%');
  });

  it('follows a change of the default rate', async () => {
    await renderApp();
    fireEvent(screen.getByLabelText('Interest rate'), 'blur');
    await changeDefaultRate('7.5');

    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('7.5%');
  });

  it('stays as typed when the default rate changes', async () => {
    await renderApp();
    await enterText('Interest rate', '9');
    fireEvent(screen.getByLabelText('Interest rate'), 'blur');
    await changeDefaultRate('7.5');

    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('9%');
  });
});

describe('start year', () => {
  it.each([
    ['2027-03-31', '2026-27'],
    ['2027-04-01', '2027-28'],
  ])('on %s is %s', async (today, expectedFy) => {
    await renderApp({ today });

    expect(screen.getByRole('button', { name: `Start year, ${expectedFy}` })).toBeOnTheScreen();
  });

  it('moves the maturity date', async () => {
    await renderApp();
    await pressButton(/^Start year/);
    await pressControl('radio', '2014-15');

    expect(screen.getByText('Maturity amount · April 2035')).toBeOnTheScreen();
  });
});

describe('age', () => {
  it('gives her age at maturity', async () => {
    await renderApp();
    await enterText('Her age', '2');

    expect(screen.getByText(/April 2047, at\sabout\sage\s22$/)).toBeOnTheScreen();
  });

  it('warns at 10 and keeps the result', async () => {
    await renderApp();
    await enterText('Her age', '10');

    expect(screen.getByText('A new account must open before age 10.')).toBeOnTheScreen();
    expect(getResultCard().getByText('₹71,82,127')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  it('describes the selected year to a screen reader', async () => {
    await renderApp();
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 318 } } });
    selectPreviousYear();

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Year 20: balance ₹66,37,825, invested ₹22,50,000, interest ₹43,87,825',
    });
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
