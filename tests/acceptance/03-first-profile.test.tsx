import { chooseDate, enterText, pressButton, renderApp, screen, within } from '../support';

it('shows a card with a balance of ₹0 for the first profile', async () => {
  await renderApp({ url: '/passbook' });
  expect(screen.getByText("Add your first daughter's profile")).toBeOnTheScreen();

  await pressButton('Add daughter');
  await enterText('Name', 'Asha');
  await chooseDate('Date of birth', '2018-05-01');
  await pressButton('Save');

  expect(within(screen.getByRole('button', { name: 'Asha' })).getByText('₹0')).toBeOnTheScreen();
});
