import { enterText, pressControl, renderApp, screen, within } from '../support';

describe('monthly cap', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('radio', 'Monthly');
    await enterText('Deposit amount', '13000');
  });

  it('shows a validation error for ₹13,000', () => {
    expect(screen.getByText('Enter at most ₹12,500.')).toBeOnTheScreen();
  });

  it('shows no result', () => {
    expect(within(screen.getByTestId('result-card')).queryByText(/₹/)).toBeNull();
  });

  it('offers no ledger', () => {
    expect(screen.getByRole('button', { name: 'View Ledger' })).toBeDisabled();
  });
});
