import { version } from '../../../package.json';
import { renderApp, screen } from '../../../tests/support';

it.each([
  ['the version', `Version ${version}`],
  ['the non-affiliation notice', /not linked to any government body or bank/],
  ['the postal credit', /Department of Posts.*Government Open Data License/],
  ['the bank credit', /Reserve Bank of India/],
])('About shows %s', async (_, text) => {
  await renderApp({ url: '/about' });

  expect(screen.getByText(text)).toBeOnTheScreen();
});
