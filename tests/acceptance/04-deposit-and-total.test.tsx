import { ASHA, buildAppData, enterText, pressButton, renderApp, screen, within } from '../support';

it('shows a deposit of ₹5,000 dated today in the list and in the FY total', async () => {
  await renderApp({ url: '/profile/asha', data: buildAppData({ profiles: [ASHA] }) });

  await pressButton('Add deposit');
  await enterText('Amount', '5000');
  await pressButton('Save');

  const entry = screen.getByRole('button', { name: '10 Jan 2027' });
  expect(within(entry).getByText('₹5,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('₹5,000 of ₹1,50,000')).toBeOnTheScreen();
});
