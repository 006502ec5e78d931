import {
  DEMO_FAMILY,
  enterText,
  failWrite,
  fireEvent,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
  within,
} from '../../../tests/support';

const RATE_LABEL = 'Interest rate a year';

describe('default rate', () => {
  async function submitDefaultRate(text) {
    const app = await renderApp({ url: '/settings' });
    await pressButton(/^Default rate/);
    await enterText(RATE_LABEL, text);
    await pressButton('Save');
    return (await app.readStoredData()).settings.defaultRate;
  }

  it.each(['7.65', ' 7,65 %', '७.६५'])('is stored from the text %j', async (text) => {
    expect(await submitDefaultRate(text)).toBe(7.65);
  });

  it.each(['', '0', '82', '8.125'])('is refused beside the field for %j', async (text) => {
    expect(await submitDefaultRate(text)).toBe(8.2);
    expect(screen.getByText(/^Enter a rate above 0/)).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it('stores the theme', async () => {
    const { readStoredData } = await renderApp({ url: '/settings' });
    await pressControl('radio', 'Dark');

    expect((await readStoredData()).settings.theme).toBe('dark');
  });

  it('keeps the theme and shows a toast when the write fails', async () => {
    const { device } = await renderApp({ url: '/settings' });
    device.storage.beforeWrite = failWrite;
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('radio', { name: 'Dark' })).not.toBeChecked();
    expect(screen.getByText(/^Could not save, so nothing was changed/)).toBeOnTheScreen();
  });

  it('changes the language at once', async () => {
    await renderApp({ url: '/settings' });
    await pressControl('radio', 'हिन्दी');

    expect(screen.getByRole('heading', { name: 'सेटिंग' })).toBeOnTheScreen();
  });

  it("returns to the phone's language", async () => {
    await renderApp({ url: '/settings' });
    await pressControl('radio', 'हिन्दी');
    fireEvent.press(within(screen.getByLabelText('भाषा')).getByRole('radio', { name: 'फ़ोन जैसी' }));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('rate history', () => {
  const ENTRY = { id: 'rate-1', effectiveFrom: '2027-01-01', ratePercent: 8.15 };

  async function openRates(rateEntries = []) {
    const app = await renderApp({ url: '/settings/rates', data: { ...DEMO_FAMILY, rateEntries } });
    return async () => (await app.readStoredData()).rateEntries;
  }

  async function chooseQuarter(label) {
    await pressButton(/^Quarter, /);
    await pressControl('radio', label);
  }

  it('lists the official rates with their periods', async () => {
    await openRates();

    expect(screen.getByText('Apr 2020 to Mar 2023')).toBeOnTheScreen();
    expect(screen.getByText('7.6%')).toBeOnTheScreen();
  });

  it("describes the chart's range, with the user's rates", async () => {
    await openRates([{ ...ENTRY, ratePercent: 7.25 }]);

    expect(screen.getByLabelText('Between 7.25% and 9.2% since 2014')).toBeOnTheScreen();
  });

  it("stores only this quarter's rate when one tap confirms it", async () => {
    const readEntries = await openRates();
    await pressButton('Confirm');

    expect(await readEntries()).toMatchObject([{ effectiveFrom: '2027-01-01', ratePercent: 8.2 }]);
  });

  it('extends the confirmed range after a confirmation', async () => {
    await openRates();
    expect(screen.getByText('Confirmed to 31 Dec 2026')).toBeOnTheScreen();
    await pressButton('Confirm');

    expect(screen.getByText('Confirmed to 31 Mar 2027')).toBeOnTheScreen();
  });

  it('adds a rate that names the official one it overrides', async () => {
    await openRates();
    await pressButton('Add rate');
    await chooseQuarter('Apr to Jun 2023');
    await enterText(RATE_LABEL, '7.9');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Apr to Jun 2023/ })).toHaveTextContent(
      /official 8%.*7\.9%/,
    );
  });

  it('refuses a second rate for a quarter', async () => {
    const readEntries = await openRates([ENTRY]);
    await pressButton('Add rate');
    await chooseQuarter('Jan to Mar 2027');
    await pressButton('Save');

    expect(screen.getByText(/^You already have a rate for this quarter/)).toBeOnTheScreen();
    expect(await readEntries()).toEqual([ENTRY]);
  });

  it.each([
    ['an addition', 'Add rate', 'Save'],
    ['an edit', /^Jan to Mar 2027/, 'Save'],
    ['a deletion', /^Jan to Mar 2027/, 'Delete'],
  ])('keeps the form and shows a toast when %s fails', async (_name, openLabel, submitLabel) => {
    const data = { ...DEMO_FAMILY, rateEntries: [ENTRY] };
    const { device } = await renderApp({ url: '/settings/rates', data });
    device.storage.beforeWrite = failWrite;
    await pressButton(openLabel);
    await enterText(RATE_LABEL, '8');
    await pressButton(submitLabel);

    expect(screen.getByText(/^Could not save, so nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByLabelText(RATE_LABEL)).toHaveDisplayValue('8');
  });

  it('undoes an edit', async () => {
    const readEntries = await openRates([ENTRY]);
    await pressButton(/^Jan to Mar 2027/);
    await enterText(RATE_LABEL, '8');
    await pressButton('Save');
    expect(await readEntries()).toEqual([{ ...ENTRY, ratePercent: 8 }]);
    await pressButton('Undo');

    expect(await readEntries()).toEqual([ENTRY]);
  });

  it('undoes a deletion', async () => {
    const readEntries = await openRates([ENTRY]);
    await pressButton(/^Jan to Mar 2027/);
    await pressButton('Delete');
    expect(await readEntries()).toEqual([]);
    await pressButton('Undo');

    expect(await readEntries()).toEqual([ENTRY]);
  });
});

describe('erase all data', () => {
  const REMINDER = {
    id: 'r1',
    profileId: 'asha',
    kind: 'fyStart',
    enabled: true,
    scheduledIds: [],
  };

  async function openEraseDialog() {
    const app = await renderApp({
      url: '/settings',
      data: { ...DEMO_FAMILY, reminders: [REMINDER] },
      prepareDevice(device) {
        device.notifications.permission = 'granted';
        device.files.cache.set('ledger.pdf', 'Asha');
      },
    });
    await pressButton(/^Erase all data/);
    return app;
  }

  it('keeps everything when cancelled', async () => {
    const { readStoredData } = await openEraseDialog();
    await pressButton('Cancel');

    expect((await readStoredData()).deposits).toEqual(DEMO_FAMILY.deposits);
  });

  it('offers a backup of records that have none', async () => {
    await openEraseDialog();
    await pressButton('Back up first');

    expect(screen).toHavePathname('/settings/backup');
  });

  it('leaves no key, file or notification', async () => {
    const { device } = await openEraseDialog();
    expect(device.notifications.scheduled.size).toBeGreaterThan(0);
    await pressButton('Erase everything');

    expect(device.storage.items.size).toBe(0);
    expect(device.files.cache.size).toBe(0);
    expect(device.notifications.scheduled.size).toBe(0);
  });

  it('returns to the disclaimer', async () => {
    await openEraseDialog();
    await pressButton('Erase everything');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('says that nothing changed when its first write fails', async () => {
    const { device, readStoredData } = await openEraseDialog();
    device.storage.beforeWrite = failWrite;
    await pressButton('Erase everything');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect((await readStoredData()).deposits).toEqual(DEMO_FAMILY.deposits);
  });

  it('says that the records are erased when a later deletion fails', async () => {
    const { device, readStoredData } = await openEraseDialog();
    device.storage.beforeWrite = (key) => key.endsWith('/deposits') && failWrite(key);
    await pressButton('Erase everything');

    expect(screen.getByText(/^Your records are erased, but/)).toBeOnTheScreen();
    expect((await readStoredData()).deposits).toEqual([]);
  });
});
