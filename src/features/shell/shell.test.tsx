import { router } from 'expo-router';

import {
  act,
  failWrite,
  flushUpdates,
  getTab,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  screen,
} from '../../../tests/support';

describe('disclaimer', () => {
  it('opens on first launch', async () => {
    await renderApp({ storageItems: {} });

    expect(screen.getByText('Not linked to any government body or bank.')).toBeOnTheScreen();
  });

  it('leads to the Calculator once accepted', async () => {
    await renderApp({ storageItems: {} });
    await pressButton('I understand');

    expect(getTab('Calculator')).toBeSelected();
  });

  it('stores the acceptance', async () => {
    const { readStoredData } = await renderApp({ storageItems: {} });
    await pressButton('I understand');

    expect((await readStoredData()).settings.disclaimerAccepted).toBe(true);
  });

  it.each(['/passbook', '/more', '/no-such-page'])('precedes the deep link %s', async (url) => {
    await renderApp({ storageItems: {}, url });

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('ignores a link that arrives while it is open', async () => {
    await renderApp({ storageItems: {} });
    act(() => router.navigate('/passbook'));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('stays open with an error toast when the write fails', async () => {
    const { device } = await renderApp({ storageItems: {} });
    device.storage.beforeWrite = failWrite;
    await pressButton('I understand');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });
});

describe('language', () => {
  it('follows the first device language that the app has', async () => {
    await renderApp({
      storageItems: {},
      prepareDevice: (device) => (device.languageCodes = ['ta', 'hi', 'en']),
    });

    expect(screen.getByRole('button', { name: 'समझ लिया' })).toBeOnTheScreen();
  });

  it('changes at once when chosen on the disclaimer', async () => {
    await renderApp({ storageItems: {} });
    await pressControl('radio', 'हिन्दी');

    expect(screen.getByRole('button', { name: 'समझ लिया' })).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('switches tabs', async () => {
    await renderApp();
    await pressTab('Passbook');

    expect(screen).toHavePathname('/passbook');
  });

  it('leads home from an unknown link', async () => {
    await renderApp({ url: '/no-such-page' });
    await pressButton('Go to Home');

    expect(screen).toHavePathname('/');
  });
});

describe('sheets', () => {
  it('close on the back button', async () => {
    const { device } = await renderApp();
    await pressButton('Set a goal');
    act(() => device.pressBackButton());

    expect(screen.queryByRole('heading', { name: 'Set a goal' })).toBeNull();
  });

  it('close when a link opens another screen', async () => {
    await renderApp();
    await pressButton('Set a goal');
    act(() => router.navigate('/about'));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'About' })).toBeOnTheScreen();
  });
});

it('offers a retry when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function DatePicker() {
    throw new Error('Simulated render failure.');
  }
  await renderApp({ url: '/profile/new', serviceOverrides: { DatePicker } });
  await pressButton(/^Date of birth/);
  consoleError.mockRestore();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('privacy cover', () => {
  it('covers the app in the background', async () => {
    const { device } = await renderApp();
    act(() => device.setForeground(false));

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });

  it('lifts on return to the foreground', async () => {
    const { device } = await renderApp();
    act(() => device.setForeground(false));
    act(() => device.setForeground(true));

    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });
});
