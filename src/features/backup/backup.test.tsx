import { router } from 'expo-router';

import { HREFS } from '@/features/navigation/hrefs';
import { parseBackup } from '@/stores/backup';

import BACKUP_V1 from '../../../tests/fixtures/backup-v1.json';
import {
  act,
  buildAppData,
  buildPickedFile,
  buildStorageItems,
  DEMO_FAMILY,
  failWrite,
  flushUpdates,
  getTab,
  pressButton,
  renderApp,
  screen,
} from '../../../tests/support';

const BACKUP_TEXT = JSON.stringify(BACKUP_V1);

function openBackupScreen(data = DEMO_FAMILY) {
  return renderApp({ url: HREFS.backup, data });
}

async function navigateTo(href) {
  act(() => router.navigate(href));
  await flushUpdates();
}

describe('More', () => {
  it.each([
    ['Reminders', HREFS.reminders],
    ['Branch Finder', HREFS.branches],
    ['Rules & Forms', HREFS.guide],
    ['Tax statement', HREFS.taxStatement],
    ['Settings', HREFS.settings],
    ['About', HREFS.about],
    ['Back up', HREFS.backup],
  ])('opens %s', async (label, href) => {
    await renderApp({ url: HREFS.more, data: DEMO_FAMILY });
    await pressButton(new RegExp(`^${label}`));

    expect(screen).toHavePathname(href);
  });

  it('does not prompt without records', async () => {
    await renderApp({ url: HREFS.more });

    expect(screen.queryByText('No backup yet')).toBeNull();
  });

  async function saveBackup() {
    await openBackupScreen();
    await pressButton('Export backup');
    await pressButton('Yes, I saved it');
  }

  it('shows the date of a backup in place of the prompt', async () => {
    await saveBackup();
    await navigateTo(HREFS.more);

    expect(screen.getByText('Last backup: 10 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
  });

  it('prompts again after a record changes', async () => {
    await saveBackup();
    await navigateTo(HREFS.rates);
    await pressButton('Confirm');
    await navigateTo(HREFS.more);

    expect(screen.getByRole('button', { name: 'Back up' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares a dated file that holds all the data', async () => {
    const { device } = await openBackupScreen();
    await pressButton('Export backup');

    const [{ fileName, content }] = device.files.shared;
    expect(fileName).toBe('tanaya-backup-2027-01-10.json');
    expect(parseBackup(content).backup.data).toEqual(DEMO_FAMILY);
  });

  it('is not recorded unless the user saved the file', async () => {
    const { readStoredData } = await openBackupScreen();
    await pressButton('Export backup');
    await pressButton('Not yet');

    expect((await readStoredData()).settings.lastBackup).toBeUndefined();
  });

  it('shares nothing when the file cannot be written', async () => {
    const { device } = await openBackupScreen();
    device.files.areWritesFailing = true;
    await pressButton('Export backup');

    expect(screen.getByText(/^Could not create or share the file/)).toBeOnTheScreen();
    expect(device.files.shared).toEqual([]);
  });
});

describe('import', () => {
  async function pickFile(file = buildPickedFile(BACKUP_TEXT), data = DEMO_FAMILY) {
    const app = await openBackupScreen(data);
    app.device.files.pickedFile = file;
    await pressButton(/^Import a backup/);
    return app;
  }

  it('says what the file holds and what it replaces, before any write', async () => {
    const { readStoredData } = await pickFile();

    expect(screen.getByText(/^2 profiles · 3 deposits · 1 withdrawal/)).toBeOnTheScreen();
    expect(screen.getByText('2 profiles · 112 deposits')).toBeOnTheScreen();
    expect(await readStoredData()).toEqual(DEMO_FAMILY);
  });

  it('does nothing when the picker is cancelled', async () => {
    await pickFile(null);

    expect(screen.queryByText(/^Restore this backup|cannot be restored$/)).toBeNull();
  });

  it('restores onto a phone without records', async () => {
    const { readStoredData } = await pickFile(undefined, buildAppData());
    await pressButton('Restore records');

    expect((await readStoredData()).deposits).toEqual(BACKUP_V1.data.deposits);
  });

  it('is undone from its toast', async () => {
    const { readStoredData } = await pickFile();
    await pressButton('Replace records');
    await pressButton('Undo');

    expect(await readStoredData()).toEqual(DEMO_FAMILY);
  });

  it('is undone later from the screen', async () => {
    const { readStoredData } = await pickFile();
    await pressButton('Replace records');
    await pressButton(/^Bring back replaced records/);
    await pressButton('Replace records');

    expect(await readStoredData()).toEqual(DEMO_FAMILY);
  });

  it('warns that a second import discards the records that the first replaced', async () => {
    await pickFile();
    expect(screen.queryByText(/gone for good/)).toBeNull();
    await pressButton('Replace records');
    await pressButton(/^Import a backup/);

    expect(screen.getByText(/gone for good/)).toBeOnTheScreen();
  });

  it("schedules the file's reminders on this phone", async () => {
    const { device } = await pickFile();
    device.notifications.permission = 'granted';
    await pressButton('Replace records');

    expect([...device.notifications.scheduled.values()]).toContainEqual(
      expect.objectContaining({ profileId: 'profile-1' }),
    );
  });

  it('changes nothing, and says so, when a write fails midway', async () => {
    const { device, readStoredData } = await pickFile();
    device.storage.beforeWrite = (key) => key.endsWith('/plans') && failWrite(key);
    await pressButton('Replace records');

    expect(screen.getByText(/^Could not save, so nothing was changed/)).toBeOnTheScreen();
    expect(await readStoredData()).toEqual(DEMO_FAMILY);
  });

  it.each([
    [/may belong to another app/, '{"budget":[]}'],
    [/cut short or damaged/, BACKUP_TEXT.slice(0, 500)],
    [/newer version of Tanaya/, BACKUP_TEXT.replace('"schemaVersion":1', '"schemaVersion":2')],
    [/over 5 MB/, BACKUP_TEXT.padEnd(5_000_001)],
    [/^Withdrawal no. 1 \(20 Jun 2026\): “amount” is missing/, BACKUP_TEXT.replace('120000', '-1')],
    [/^Deposit no. 2 \(2 Apr 2026\) repeats/, BACKUP_TEXT.replace('deposit-2', 'deposit-1')],
    [/^Meera's withdrawals in 2026-27/, BACKUP_TEXT.replace('120000', '990000')],
  ])('refuses a bad file with the message %s', async (message, text) => {
    await pickFile(buildPickedFile(text));

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  const DEPOSITS_KEY = 'tanaya/1/deposits';

  async function launchCorruptApp() {
    const intactItems = await buildStorageItems(DEMO_FAMILY);
    const storageItems = { ...intactItems, [DEPOSITS_KEY]: intactItems[DEPOSITS_KEY].slice(0, 99) };
    const app = await renderApp({ storageItems });
    app.device.files.pickedFile = buildPickedFile(BACKUP_TEXT);
    return { ...app, intactItems, storageItems };
  }

  it('writes nothing until the user confirms', async () => {
    const { device, storageItems } = await launchCorruptApp();
    await pressButton('Try again');
    await pressButton(/^Start afresh/);
    await pressButton('Cancel');
    await pressButton(/^Restore a backup/);

    expect(Object.fromEntries(device.storage.items)).toEqual(storageItems);
  });

  it('says when a retry fails', async () => {
    await launchCorruptApp();
    await pressButton('Try again');

    expect(screen.getByText('Your records still could not be opened.')).toBeOnTheScreen();
  });

  it('opens the app when a retry succeeds', async () => {
    const { device, intactItems } = await launchCorruptApp();
    device.storage.items.set(DEPOSITS_KEY, intactItems[DEPOSITS_KEY]);
    await pressButton('Try again');

    expect(getTab('Calculator')).toBeSelected();
  });

  it('shares every stored value as it is', async () => {
    const { device, storageItems } = await launchCorruptApp();
    await pressButton(/^Share the raw data/);

    expect(JSON.parse(device.files.shared[0].content)).toEqual(storageItems);
  });

  it('offers the raw data before a fresh start', async () => {
    const { device } = await launchCorruptApp();
    await pressButton(/^Start afresh/);
    await pressButton('Share the raw data');

    expect(device.files.shared).toHaveLength(1);
  });

  it('opens the app on a restored backup', async () => {
    const { readStoredData } = await launchCorruptApp();
    await pressButton(/^Restore a backup/);
    await pressButton('Replace records');

    expect(getTab('Calculator')).toBeSelected();
    expect((await readStoredData()).profiles).toEqual(BACKUP_V1.data.profiles);
  });

  it('starts afresh at the disclaimer', async () => {
    await launchCorruptApp();
    await pressButton(/^Start afresh/);
    await pressButton('Erase everything');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });
});
