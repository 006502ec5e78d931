import { ASHA, buildAppData, pressButton, pressControl, renderApp, screen } from '../support';

const ANNUAL_SWITCH = /^Before 31 March/;

async function enableAnnualReminder(notificationState) {
  const app = await renderApp({
    url: '/reminders',
    data: buildAppData({ profiles: [ASHA] }),
    prepareDevice: (device) => Object.assign(device.notifications, notificationState),
  });
  await pressControl('switch', ANNUAL_SWITCH);
  return app;
}

function expectSwitchOffWithToast() {
  expect(screen.getByRole('switch', { name: ANNUAL_SWITCH })).not.toBeChecked();
  expect(screen.getByText(/^Allow notifications in your phone’s settings/)).toBeOnTheScreen();
}

it('leaves the toggle off with a toast when permission is already denied', async () => {
  await enableAnnualReminder({ permission: 'denied' });

  expectSwitchOffWithToast();
});

it('leaves the toggle off with a toast when the prompt is refused', async () => {
  await enableAnnualReminder({ promptAnswer: 'denied' });
  await pressButton('Continue');

  expectSwitchOffWithToast();
});

it('links the toast to system settings', async () => {
  const { device } = await enableAnnualReminder({ permission: 'denied' });
  await pressButton('Open settings');

  expect(device.systemSettingsOpenCount).toBe(1);
});
