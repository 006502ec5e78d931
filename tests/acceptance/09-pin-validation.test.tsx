import { enterText, pressButton, renderApp, screen } from '../support';

it.each(['12345', '012345', '4000011', ''])('rejects the PIN "%s"', async (pin) => {
  await renderApp({ url: '/branches' });
  await enterText('PIN code', pin);
  await pressButton('Search');

  expect(screen.getByText('Enter a valid 6-digit PIN')).toBeOnTheScreen();
});
