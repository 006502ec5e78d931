import { router } from 'expo-router';

import {
  act,
  failWrite,
  flushUpdates,
  pressButton,
  pressControl,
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

    expect(screen.getByRole('tab', { name: 'Calculator' })).toBeSelected();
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
    await pressControl('tab', 'Passbook');

    expect(screen).toHavePathname('/passbook');
  });

  it('leads home from an unknown link', async () => {
    await renderApp({ url: '/no-such-page' });
    await pressButton('Go to Home');

    expect(screen).toHavePathname('/');
  });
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
