import { enterText, pressButton, renderApp, screen } from '../support';

beforeEach(async () => {
  await renderApp({ url: '/branches', prepareDevice: (device) => device.setOnline(false) });
  await enterText('PIN code', '400001');
  await pressButton('Search');
});

it('lists the branches of a bundled PIN offline', () => {
  expect(screen.getAllByText('Post Office · 400001')).toHaveLength(6);
});

it('shows the offline note in place of the map', async () => {
  await pressButton(/^Mumbai G\.P\.O\./);

  expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
});
