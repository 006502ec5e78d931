import { router } from 'expo-router';

import {
  act,
  ASHA,
  buildAppData,
  flushUpdates,
  MEERA,
  renderApp,
  screen,
} from '../../../tests/support';

const data = buildAppData({ profiles: [ASHA, MEERA] });

async function tapNotification(profileId, options = {}) {
  const { device } = await renderApp({ url: '/reminders', data, ...options });
  act(() => device.notifications.tapNotification(profileId));
  await flushUpdates();
}

function launchFromNotification(profileId) {
  return renderApp({
    url: '/',
    data,
    prepareDevice: (device) => device.notifications.tapNotification(profileId),
  });
}

describe('notification tap', () => {
  it('opens Add Deposit for that daughter', async () => {
    await tapNotification(MEERA.id);

    expect(screen).toHavePathname('/profile/meera/deposit');
  });

  it('opens Add Deposit from a cold start', async () => {
    await launchFromNotification(ASHA.id);

    expect(screen).toHavePathname('/profile/asha/deposit');
  });

  it('leaves the tabs under Add Deposit after a cold start', async () => {
    await launchFromNotification(ASHA.id);
    act(() => router.back());
    await flushUpdates();

    expect(screen).toHavePathname('/');
  });

  it('opens the profile once its deposit period has ended', async () => {
    await tapNotification(ASHA.id, { today: '2034-03-01' });

    expect(screen).toHavePathname('/profile/asha');
  });

  it('is ignored for a deleted profile', async () => {
    await tapNotification('deleted-id');

    expect(screen).toHavePathname('/reminders');
  });
});
