import { Platform } from 'react-native';

import {
  act,
  enterText,
  fireEvent,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../tests/support';

const OFFLINE_NOTE = 'Map unavailable offline';
const HEAD_OFFICE = /^Mumbai G\.P\.O\./;

async function searchPin(pin, serviceOverrides = {}) {
  const app = await renderApp({ url: '/branches', serviceOverrides });
  await enterText('PIN code', pin);
  await pressButton('Search');
  return app;
}

async function openBranch(pin, name, serviceOverrides = {}) {
  const app = await searchPin(pin, serviceOverrides);
  await pressButton(name);
  return app;
}

describe('search', () => {
  it('explains itself before the first search', async () => {
    await renderApp({ url: '/branches' });

    expect(screen.getByText('Find a post office or bank')).toBeOnTheScreen();
  });

  it.each(['400001', '400 001', '४००००१'])(
    'lists name, type, PIN and region for %s',
    async (pin) => {
      await searchPin(pin);

      expect(screen.getByRole('button', { name: HEAD_OFFICE })).toHaveTextContent(
        /Post Office · 400001Mumbai, Maharashtra/,
      );
    },
  );

  it("runs from the keyboard's action key", async () => {
    await renderApp({ url: '/branches' });
    await enterText('PIN code', '400001');
    fireEvent(screen.getByLabelText('PIN code'), 'submitEditing');
    await flushUpdates();

    expect(screen.getByText(HEAD_OFFICE)).toBeOnTheScreen();
  });

  it('removes earlier results when a PIN is invalid', async () => {
    await searchPin('400001');
    await enterText('PIN code', '4000');
    await pressButton('Search');

    expect(screen.queryByText(HEAD_OFFICE)).toBeNull();
  });

  it('clears the error on the next edit', async () => {
    await searchPin('4000');
    await enterText('PIN code', '40000');

    expect(screen.queryByText('Enter a valid 6-digit PIN')).toBeNull();
  });

  it('says that the bank list is partial', async () => {
    await searchPin('400001');

    expect(screen.getByText(/^The bank list is partial\. Before you visit/)).toBeOnTheScreen();
  });

  it('falls back to the same prefix with a note', async () => {
    await searchPin('560999');

    expect(screen.getByText('No branch at this PIN; showing nearby district')).toBeOnTheScreen();
    expect(screen.getByText('Post Office · 560300')).toBeOnTheScreen();
  });

  it('renders only the visible part of a long fallback', async () => {
    await searchPin('560999');

    expect(screen.getAllByText(/ · 560\d{3}$/).length).toBeLessThan(50);
  });

  it('has a state for a PIN without a prefix match', async () => {
    await searchPin('999999');

    expect(screen.getByText('Nothing found near 999999')).toBeOnTheScreen();
  });
});

describe('filter', () => {
  it("keeps only banks, each under its bank's name", async () => {
    await searchPin('175140');
    await pressControl('radio', 'Bank');

    expect(screen.getByText('State Bank of India, Gondhla')).toBeOnTheScreen();
    expect(screen.queryByText(/^Post Office · /)).toBeNull();
  });

  it('offers all results when it leaves nothing', async () => {
    await searchPin('175133');
    await pressControl('radio', 'Bank');
    await pressButton('Show all');

    expect(screen.getAllByText('Post Office · 175133')).not.toHaveLength(0);
  });
});

describe('map', () => {
  it("shows the branch's point", async () => {
    await openBranch('400001', HEAD_OFFICE);

    expect(screen.getByTestId('map')).toHaveTextContent(/18\.9392, 72\.8376/);
  });

  it('stays after the load timeout once loaded', async () => {
    await openBranch('400001', HEAD_OFFICE);
    await flushUpdates(8_000);

    expect(screen.queryByText(OFFLINE_NOTE)).toBeNull();
  });

  it('is replaced by the offline note when the connection drops', async () => {
    const { device } = await openBranch('400001', HEAD_OFFICE);
    act(() => device.setOnline(false));

    expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();
  });

  it('returns with the connection', async () => {
    const { device } = await openBranch('400001', HEAD_OFFICE);
    act(() => device.setOnline(false));
    act(() => device.setOnline(true));

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('shows a spinner while loading', async () => {
    await openBranch('400001', HEAD_OFFICE, { MapView: () => null });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the offline note when loading times out', async () => {
    await openBranch('400001', HEAD_OFFICE, { MapView: () => null });
    await flushUpdates(8_000);

    expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();
  });

  it('leaves Directions in a build without a map', async () => {
    await openBranch('400001', HEAD_OFFICE, { MapView: null });

    expect(screen.getByText('This version has no map')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  it("labels a PIN's median point as approximate", async () => {
    await openBranch('400001', /^Axis Bank, Mumbai/);

    expect(screen.getByText('Approximate area')).toBeOnTheScreen();
  });

  it('says when a branch has no point', async () => {
    await openBranch('682555', /^Kavaratti H\.O\./);

    expect(screen.getByText('No map location for this branch')).toBeOnTheScreen();
  });
});

describe('Directions', () => {
  it("opens the platform's maps app at the coordinates", async () => {
    const { device } = await openBranch('400001', HEAD_OFFICE);
    await pressButton('Directions');

    const expected = Platform.select({ android: 'geo:', ios: 'https://maps.apple.com/?daddr=' });
    expect(device.openedUrls).toEqual([expect.stringContaining(`${expected}18.9392,72.8376`)]);
  });

  it('shows a toast when no maps app opens', async () => {
    const links = { openUrl: () => Promise.reject(new Error('No handler.')) };
    await openBranch('400001', HEAD_OFFICE, { links });
    await pressButton('Directions');

    expect(screen.getByText(/^Could not open a maps app/)).toBeOnTheScreen();
  });
});
