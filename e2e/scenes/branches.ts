import type { Scene } from '../support/scene';

type Context = Parameters<NonNullable<Scene['prepare']>>[0];

const url = '/branches';

async function searchPin({ t, enterText, pressButton }: Context, pin: string) {
  await enterText(t('branches.pinLabel'), pin);
  await pressButton(t('branches.search'));
}

async function filterByBank(context: Context, pin: string) {
  await searchPin(context, pin);
  await context.pressControl('radio', context.t('branches.type.bank'));
}

async function openFirstResult(context: Context, pin: string) {
  await searchPin(context, pin);
  await context.pressButton(`· ${pin}`);
}

const openMumbaiGpo = (context: Context) => openFirstResult(context, '400001');

export const BRANCHES_SCENES: Scene[] = [
  { name: 'branches-first-use', url },
  { name: 'branches-invalid', url, prepare: (context) => searchPin(context, '12345') },
  { name: 'branches-results', url, prepare: (context) => searchPin(context, '400 001') },
  { name: 'branches-banks', url, prepare: (context) => filterByBank(context, '400001') },
  { name: 'branches-empty-filter', url, prepare: (context) => filterByBank(context, '175133') },
  { name: 'branches-nearby', url, prepare: (context) => searchPin(context, '560999') },
  { name: 'branches-no-match', url, prepare: (context) => searchPin(context, '999999') },
  { name: 'branches-map', url, prepare: openMumbaiGpo },
  { name: 'branches-map-offline', url, isOffline: true, prepare: openMumbaiGpo },
  { name: 'branches-map-loading', url, mapState: 'slow', prepare: openMumbaiGpo },
  { name: 'branches-map-missing', url, mapState: 'missing', prepare: openMumbaiGpo },
  {
    name: 'branches-map-approximate',
    url,
    prepare: async (context) => {
      await filterByBank(context, '400001');
      await context.pressButton('Bank of Baroda, Sir P.M. Road');
    },
  },
  { name: 'branches-map-no-point', url, prepare: (context) => openFirstResult(context, '682555') },
];
