import type { Scene } from '../support/scene';

export const SHELL_SCENES: Scene[] = [
  { name: 'shell-disclaimer', storageItems: {} },
  {
    name: 'shell-failed-write',
    storageItems: {},
    areWritesFailing: true,
    prepare: ({ t, pressButton }) => pressButton(t('shell.disclaimer.accept')),
  },
  {
    name: 'shell-crash',
    url: '/branches',
    mapState: 'crashing',
    async prepare({ page, t, enterText, pressButton }) {
      await enterText(t('branches.pinLabel'), '400001');
      await pressButton(t('branches.search'));
      await pressButton('· 400001');
      await page.getByText(t('shell.crash.title')).waitFor();
    },
  },
  {
    name: 'shell-date-picker',
    url: '/profile/asha/deposit',
    prepare: ({ pressButton }) => pressButton(/, 10 .* 2027/),
  },
  {
    name: 'shell-toast-above-floating-button',
    url: '/profile/meera/edit',
    async prepare({ page, t, pressButton }) {
      await pressButton(t('passbook.profileForm.delete.action'));
      await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
    },
  },
  { name: 'shell-not-found', url: '/no-such-page' },
];
