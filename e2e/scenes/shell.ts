import type { Scene } from '../support/scene';

export const SHELL_SCENES: Scene[] = [
  { name: 'shell-disclaimer', storageItems: {} },
  {
    name: 'shell-failed-write',
    storageItems: {},
    areWritesFailing: true,
    prepare: ({ t, pressButton }) => pressButton(t('shell.disclaimer.accept')),
  },
  { name: 'shell-not-found', url: '/no-such-page' },
];
