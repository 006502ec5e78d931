import {
  act,
  ASHA,
  buildAppData,
  failWrite,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../tests/support';

const ANNUAL = {
  id: 'annual',
  profileId: ASHA.id,
  kind: 'annual',
  leadDays: 30,
  enabled: true,
  scheduledIds: [],
};
const ANNUAL_SWITCH = /^Before 31 March/;

function renderReminders({
  url = '/reminders',
  profiles = [ASHA],
  reminders = [],
  permission = 'granted',
  ...options
} = {}) {
  return renderApp({
    ...options,
    url,
    data: buildAppData({ profiles, reminders }),
    prepareDevice(device) {
      device.notifications.permission = permission;
      options.prepareDevice?.(device);
    },
  });
}

async function returnToForeground(device) {
  act(() => device.setForeground(false));
  act(() => device.setForeground(true));
  await flushUpdates();
}

const getAnnualSwitch = () => screen.getByRole('switch', { name: ANNUAL_SWITCH });
const listTriggers = (device) =>
  [...device.notifications.scheduled.values()].map(({ trigger }) => trigger);

describe('Reminders screen', () => {
  it('leads to adding a profile when there is none', async () => {
    await renderReminders({ profiles: [] });
    await pressButton('Add daughter');

    expect(screen).toHavePathname('/profile/new');
  });

  it.each([
    [ANNUAL_SWITCH, 'Next: 1 Mar 2027'],
    [/^Every month/, 'Next: 1 Feb 2027'],
    [/^On 1 April/, 'Next: 1 Apr 2027'],
  ])('shows the next date once %s is on', async (name, expected) => {
    await renderReminders();
    await pressControl('switch', name);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['2027-03-10', 'Next: 16 Mar 2027'],
    ['2027-03-20', 'Next: 24 Mar 2027'],
    ['2027-03-28', 'Next: 1 Mar 2028'],
  ])('starts the annual reminder at the soonest lead time on %s', async (today, expected) => {
    await renderReminders({ today });
    await pressControl('switch', ANNUAL_SWITCH);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-10', '31 Mar 2027'],
    ['2033-05-10', '2 Aug 2033'],
  ])('leads with the last day to pay on %s', async (today, expectedDate) => {
    await renderReminders({ today });

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  it('reschedules when the lead time changes', async () => {
    const { device } = await renderReminders({ reminders: [ANNUAL] });
    await pressControl('radio', '7 days');

    expect(listTriggers(device)).toEqual([{ repeats: 'yearly', month: 3, day: 24, hour: 10 }]);
  });

  it('reschedules when the day of the month changes', async () => {
    const { device } = await renderReminders();
    await pressControl('switch', /^Every month/);
    await pressControl('radio', '4th');

    expect(listTriggers(device)).toEqual([{ repeats: 'monthly', day: 4, hour: 10 }]);
  });

  it('cancels a reminder that is turned off', async () => {
    const { device } = await renderReminders({ reminders: [ANNUAL] });
    await pressControl('switch', ANNUAL_SWITCH);

    expect(listTriggers(device)).toEqual([]);
  });

  it('moves the next date on when the firing hour passes', async () => {
    const { device } = await renderReminders({
      reminders: [ANNUAL],
      prepareDevice: (device) => (device.now = new Date('2027-03-01T09:59')),
    });
    expect(screen.getByText('Next: 1 Mar 2027')).toBeOnTheScreen();
    device.now = new Date('2027-03-01T10:00');
    await flushUpdates(60_000);

    expect(screen.getByText('Next: 1 Mar 2028')).toBeOnTheScreen();
  });

  it('says when no occurrence is left in the deposit period', async () => {
    await renderReminders({ reminders: [ANNUAL], today: '2033-05-10' });

    expect(screen.getByText(/^None left.*2 Aug 2033/)).toBeOnTheScreen();
  });

  it('offers no reminder for a closed account', async () => {
    await renderReminders({ profiles: [{ ...ASHA, accountCloseDate: '2026-12-01' }] });

    expect(screen.getByText('This account is closed')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('turns the switch off with a toast when scheduling fails', async () => {
    const { device } = await renderReminders();
    device.notifications.isSchedulingFailing = true;
    await pressControl('switch', ANNUAL_SWITCH);

    expect(getAnnualSwitch()).not.toBeChecked();
    expect(screen.getByText(/could not set a reminder/)).toBeOnTheScreen();
  });

  it('schedules nothing when the write fails', async () => {
    const { device } = await renderReminders();
    device.storage.beforeWrite = failWrite;
    await pressControl('switch', ANNUAL_SWITCH);

    expect(getAnnualSwitch()).not.toBeChecked();
    expect(listTriggers(device)).toEqual([]);
  });
});

describe('permission', () => {
  it('is not requested at launch', async () => {
    const { device } = await renderReminders({ permission: 'undetermined', reminders: [ANNUAL] });

    expect(device.notifications.permission).toBe('undetermined');
  });

  it('is requested on first enable', async () => {
    const { device } = await renderReminders({ permission: 'undetermined' });
    await pressControl('switch', ANNUAL_SWITCH);
    await pressButton('Continue');

    expect(listTriggers(device)).toHaveLength(1);
    expect(screen.getByText('Next: 1 Mar 2027')).toBeOnTheScreen();
  });

  it('stays unrequested after Not now', async () => {
    const { device } = await renderReminders({ permission: 'undetermined' });
    await pressControl('switch', ANNUAL_SWITCH);
    await pressButton('Not now');

    expect(device.notifications.permission).toBe('undetermined');
    expect(getAnnualSwitch()).not.toBeChecked();
  });

  it('is reported when revoked later', async () => {
    const { device } = await renderReminders({ reminders: [ANNUAL] });
    device.notifications.permission = 'denied';
    await returnToForeground(device);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it("can be granted for a backup's reminders on a new phone", async () => {
    const { device } = await renderReminders({ permission: 'undetermined', reminders: [ANNUAL] });
    await pressButton('Allow');
    await returnToForeground(device);

    expect(listTriggers(device)).toHaveLength(1);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('schedule', () => {
  it('is emptied when all data is erased', async () => {
    const { device } = await renderReminders({ url: '/settings', reminders: [ANNUAL] });
    expect(listTriggers(device)).toHaveLength(1);
    await pressButton(/^Erase all data/);
    await pressButton('Erase everything');

    expect(listTriggers(device)).toEqual([]);
  });

  it('follows a change of language', async () => {
    const { device } = await renderReminders({ url: '/settings', reminders: [ANNUAL] });
    await pressControl('radio', 'हिन्दी');

    expect(device.notifications.scheduled.get(ANNUAL.id).title).toContain('31 मार्च');
  });

  it('drops a reminder whose deposit period ended in the background', async () => {
    const { device } = await renderReminders({ reminders: [ANNUAL] });
    device.now = new Date('2033-08-03T12:00');
    await returnToForeground(device);

    expect(listTriggers(device)).toEqual([]);
  });
});

describe('summary on the More screen', () => {
  it.each([
    ['no reminder', {}, 'Never miss the 31 March deadline'],
    ['the next reminder', { reminders: [ANNUAL] }, 'Next: 1 March, for Asha'],
    [
      'a denied permission',
      { reminders: [ANNUAL], permission: 'denied' },
      'Paused: notifications are off',
    ],
  ])('describes %s', async (_, options, expected) => {
    await renderReminders({ url: '/more', ...options });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
