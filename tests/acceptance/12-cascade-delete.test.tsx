import { ASHA, DEMO_FAMILY, MEERA, MEERA_DEPOSITS, pressButton, renderApp } from '../support';

const reminders = [ASHA, MEERA].map(({ id }) => ({
  id: `${id}-annual`,
  profileId: id,
  kind: 'annual',
  leadDays: 30,
  enabled: true,
  scheduledIds: [],
}));

function renderProfileForm() {
  return renderApp({
    url: `/profile/${ASHA.id}/edit`,
    data: { ...DEMO_FAMILY, reminders },
    prepareDevice: (device) => (device.notifications.permission = 'granted'),
  });
}

async function deleteProfile() {
  await pressButton('Delete profile');
  await pressButton('Delete');
}

it("removes the profile, her deposits and her reminder, and keeps her sister's", async () => {
  const { readStoredData } = await renderProfileForm();
  await deleteProfile();

  expect(await readStoredData()).toMatchObject({
    profiles: [MEERA],
    deposits: MEERA_DEPOSITS,
    reminders: [{ profileId: MEERA.id }],
  });
});

it("cancels her pending notification, and keeps her sister's", async () => {
  const { device } = await renderProfileForm();
  expect(await device.notifications.getScheduledIds()).toEqual(['asha-annual', 'meera-annual']);
  await deleteProfile();

  expect(await device.notifications.getScheduledIds()).toEqual(['meera-annual']);
});
