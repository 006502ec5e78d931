import { enterText, pressButton, pressControl, renderApp, screen, within } from '../support';

async function enterYearlyMaximum() {
  await renderApp({ storageItems: {} });
  await pressButton('I understand');
  await pressControl('radio', 'Yearly');
  await enterText('Deposit amount', '');
  await enterText('Deposit amount', '150000');
  await enterText('Interest rate', '8.2');
}

describe('plan maturity', () => {
  it('shows ₹22,50,000 invested, maturing at ₹71,82,127', async () => {
    await enterYearlyMaximum();

    expect(screen.getByTestId('result-card')).toHaveTextContent(
      /₹71,82,127Total invested₹22,50,000/,
    );
  });

  it('has a ledger of 21 rows', async () => {
    await enterYearlyMaximum();
    await pressButton('View Ledger');

    expect(screen.getAllByTestId(/^ledger-row-/)).toHaveLength(21);
  });

  it('deposits 0 in rows 16 to 21 only', async () => {
    await enterYearlyMaximum();
    await pressButton('View Ledger');
    const yearsWithoutDeposit = Array.from({ length: 21 }, (_, index) => index + 1).filter(
      (year) => within(screen.getByTestId(`ledger-row-${year}`)).queryByText('1,50,000') === null,
    );

    expect(yearsWithoutDeposit).toEqual([16, 17, 18, 19, 20, 21]);
    for (const year of yearsWithoutDeposit) {
      expect(within(screen.getByTestId(`ledger-row-${year}`)).getByText('0')).toBeOnTheScreen();
    }
  });
});
