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
  function moveSlider(value: number) {
    fireEvent(screen.getByLabelText('Adjust the deposit'), 'valueChange', value);
  }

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
