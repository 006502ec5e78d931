import {
  ASHA,
  buildAppData,
  chooseDate,
  DEMO_FAMILY,
  enterText,
  failWrite,
  fireEvent,
  flushUpdates,
  MEERA,
  MEERA_DEPOSITS,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../tests/support';

const SUFFIX_LABEL = 'Last 4 digits (optional)';

async function fillNewProfile({ name = 'Asha', dob = '2018-05-01' } = {}) {
  const app = await renderApp({ url: '/passbook' });
  await pressButton('Add daughter');
  await enterText('Name', name);
  await chooseDate('Date of birth', dob);
  return app;
}

async function openEditForm(data = DEMO_FAMILY) {
  const app = await renderApp({ url: '/passbook', data });
  await pressButton('Asha');
  await pressButton('Edit profile');
  return app;
}

describe('new profile', () => {
  it('stores the opening date as today and leaves out the empty optional fields', async () => {
    const { device, readStoredData } = await fillNewProfile({ name: '  Asha   Rao ' });
    await pressButton('Save');

    expect((await readStoredData()).profiles).toStrictEqual([
      {
        id: expect.any(String),
        name: 'Asha Rao',
        dob: '2018-05-01',
        accountOpenDate: '2027-01-10',
        tenthPassed: false,
        createdAt: device.now.toISOString(),
        updatedAt: device.now.toISOString(),
      },
    ]);
  });

  it('asks for the name and the date of birth', async () => {
    await renderApp({ url: '/profile/new' });
    await enterText('Name', '   ');
    await pressButton('Save');

    expect(screen.getByText('Enter her name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose her date of birth.')).toBeOnTheScreen();
  });

  it('refuses a name of 41 characters', async () => {
    await fillNewProfile({ name: 'a'.repeat(41) });
    await pressButton('Save');

    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
  });

  it('stores an account suffix typed in Devanagari digits as ASCII digits', async () => {
    const { readStoredData } = await fillNewProfile();
    await enterText(SUFFIX_LABEL, '४८२१');
    await pressButton('Save');

    expect((await readStoredData()).profiles[0].accountSuffix).toBe('4821');
  });

  it('refuses a whole account number', async () => {
    await fillNewProfile();
    await enterText(SUFFIX_LABEL, '3001234821');
    await pressButton('Save');

    expect(screen.getByText(/^Enter just the last 4 digits/)).toBeOnTheScreen();
  });

  it('warns, and still saves, when she was 10 at opening', async () => {
    const { readStoredData } = await fillNewProfile({ dob: '2017-01-10' });
    expect(screen.getByText(/^She must be under 10/)).toBeOnTheScreen();
    await pressButton('Save');

    expect((await readStoredData()).profiles).toHaveLength(1);
  });

  it('warns when the opening date precedes her birth', async () => {
    await fillNewProfile();
    await chooseDate('Account opening date', '2018-04-01');

    expect(screen.getByText(/^The opening date should be after/)).toBeOnTheScreen();
  });

  it.each(['2014-12-02', '2027-01-11'])('does not offer %s as the opening date', async (date) => {
    await renderApp({ url: '/profile/new' });
    await pressButton(/^Account opening date, /);
    await enterText('YYYY-MM-DD', date);

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('opens the copy screen above her profile when the account was opened earlier', async () => {
    const { readStoredData } = await fillNewProfile();
    await chooseDate('Account opening date', '2018-08-03');
    await pressButton('Save');
    const [{ id }] = (await readStoredData()).profiles;

    expect(screen).toHavePathname(`/profile/${id}/copy`);
    await pressButton('Back');
    expect(screen).toHavePathname(`/profile/${id}`);
    await pressButton('Back');
    expect(screen).toHavePathname('/passbook');
  });

  it('saves once on a double tap', async () => {
    const { readStoredData } = await fillNewProfile();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect((await readStoredData()).profiles).toHaveLength(1);
  });

  it('keeps what was typed when the write fails', async () => {
    const { device } = await fillNewProfile();
    device.storage.beforeWrite = failWrite;
    await pressButton('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
  });

  it('asks before it discards what was typed', async () => {
    await fillNewProfile();
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('edit profile', () => {
  it('keeps the fields that the form does not show', async () => {
    const profile = { ...ASHA, missedFys: ['2020-21'] };
    const { readStoredData } = await openEditForm(buildAppData({ profiles: [profile] }));
    await pressControl('switch', '10th standard completed');
    await pressButton('Save');

    expect((await readStoredData()).profiles).toEqual([
      { ...profile, tenthPassed: true, updatedAt: expect.any(String) },
    ]);
  });

  it('names the entry that a later opening date would leave outside', async () => {
    const { readStoredData } = await openEditForm();
    await chooseDate('Account opening date', '2018-08-04');
    await pressButton('Save');

    expect(screen.getByText(/^Her entry of 3 Aug 2018 is before this date/)).toBeOnTheScreen();
    expect((await readStoredData()).profiles[0]).toEqual(ASHA);
  });

  it('names the entry that a closing date would leave outside', async () => {
    await openEditForm();
    await pressControl('switch', 'Account closed early');
    await chooseDate('Closing date', '2026-12-20');

    expect(screen.getByText(/^Her entry of 3 Jan 2027 must come before/)).toBeOnTheScreen();
  });

  it('asks for the date of an early closure', async () => {
    await openEditForm();
    await pressControl('switch', 'Account closed early');
    await pressButton('Save');

    expect(screen.getByText('Choose the day the account was closed.')).toBeOnTheScreen();
  });

  it('shows the account as closed after saving a closing date', async () => {
    await openEditForm();
    await pressControl('switch', 'Account closed early');
    await chooseDate('Closing date', '2027-01-08');
    await pressButton('Save');

    expect(screen.getByText('Closed on 8 Jan 2027')).toBeOnTheScreen();
  });

  it('removes the closing date when the switch is turned off', async () => {
    const profiles = [{ ...ASHA, accountCloseDate: '2027-01-08' }];
    const { readStoredData } = await openEditForm(buildAppData({ profiles }));
    await pressControl('switch', 'Account closed early');
    await pressButton('Save');

    expect((await readStoredData()).profiles[0]).not.toHaveProperty('accountCloseDate');
  });
});

describe('delete profile', () => {
  it('removes her profile and deposits, and no others', async () => {
    const { readStoredData } = await openEditForm();
    await pressButton('Delete profile');
    await pressButton('Delete');

    expect(await readStoredData()).toMatchObject({ profiles: [MEERA], deposits: MEERA_DEPOSITS });
  });

  it('returns to the list, also from an edited form', async () => {
    await openEditForm();
    await enterText('Name', 'Ash');
    await pressButton('Delete profile');
    await pressButton('Delete');

    expect(screen).toHavePathname('/passbook');
  });

  it('keeps everything when cancelled', async () => {
    const { readStoredData } = await openEditForm();
    await pressButton('Delete profile');
    await pressButton('Cancel');

    expect(await readStoredData()).toEqual(DEMO_FAMILY);
  });
});
