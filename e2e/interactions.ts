import type { Locator, Page } from '@playwright/test';

import type { UserActions } from './support/userActions';

/** One input that `npm run bench:screens` times. */
export interface Interaction {
  name: string;
  url: string;
  prepare?: (actions: UserActions, sampleIndex: number) => Promise<unknown>;
  findTarget: (page: Page) => Locator;
  /** Typed into the target. Without it, the target is tapped. */
  key?: string;
  /** Returns to the state before `prepare`. */
  reset?: (actions: UserActions) => Promise<unknown>;
}

function findControl(role, name: string | RegExp) {
  return (page: Page) => page.getByRole(role, { name });
}

/** Types the last character of `text` into the field named `label`. */
function describeKeystroke(label: string, text: string) {
  return {
    prepare: ({ enterText }: UserActions) => enterText(label, text.slice(0, -1)),
    findTarget: findControl('textbox', label),
    key: text.slice(-1),
  };
}

function describeTabSwitch(name: string): Interaction {
  return {
    name: `switch to ${name}`,
    url: '/',
    findTarget: findControl('tab', name),
    reset: ({ pressControl }) => pressControl('tab', 'Calculator'),
  };
}

const pressBack: Interaction['reset'] = ({ pressButton }) => pressButton(/^Back$/);

export const INTERACTIONS: Interaction[] = [
  ...['Passbook', 'Planner', 'More'].map(describeTabSwitch),
  { name: 'calculator amount key', url: '/', ...describeKeystroke('Deposit amount', '50000') },
  { name: 'calculator rate key', url: '/', ...describeKeystroke('Interest rate', '7.6') },
  {
    name: 'open ledger',
    url: '/',
    findTarget: findControl('button', 'View Ledger'),
    reset: pressBack,
  },
  {
    name: 'open profile',
    url: '/passbook',
    findTarget: findControl('button', 'Asha'),
    reset: pressBack,
  },
  {
    name: 'year by year',
    url: '/profile/asha',
    findTarget: findControl('radio', 'Year by year'),
    reset: ({ pressControl }) => pressControl('radio', 'Entries'),
  },
  { name: 'deposit key', url: '/profile/asha/deposit', ...describeKeystroke('Amount', '5000') },
  {
    name: 'deposit save',
    url: '/profile/asha',
    prepare: async ({ pressButton, enterText }) => {
      await pressButton('Add deposit');
      await enterText('Amount', '500');
    },
    findTarget: findControl('button', /^Save$/),
  },
  {
    name: 'planner daughter switch',
    url: '/planner',
    findTarget: findControl('radio', 'Meera'),
    reset: ({ pressControl }) => pressControl('radio', 'Asha'),
  },
  {
    name: 'repeat amount key',
    url: '/profile/asha/copy-repeat',
    ...describeKeystroke('Amount of each deposit', '500'),
  },
  {
    name: 'open repeat preview',
    url: '/profile/asha/copy-repeat',
    prepare: ({ enterText }) => enterText('Amount of each deposit', '500'),
    findTarget: findControl('button', /^Preview/),
    reset: ({ pressButton }) => pressButton('a month'),
  },
  {
    name: 'type the lines key',
    url: '/profile/asha/copy-lines',
    ...describeKeystroke('Date', '0304'),
  },
  {
    name: 'match check',
    url: '/profile/asha/match',
    prepare: ({ enterText }, index) => enterText('Printed balance', String(700_001 + index)),
    findTarget: findControl('button', 'Check balance'),
  },
  {
    name: 'branch search',
    url: '/branches',
    prepare: ({ enterText }, index) => enterText('PIN code', index % 2 ? '400001' : '110999'),
    findTarget: findControl('button', /^Search$/),
  },
  { name: 'guide search key', url: '/guide', ...describeKeystroke('Search the rules', 'tax') },
];
