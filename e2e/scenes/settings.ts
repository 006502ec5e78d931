import { DEMO_FAMILY } from '../../dev/demoFamily';
import type { Scene } from '../support/scene';

const USER_RATES_DATA = {
  ...DEMO_FAMILY,
  rateEntries: [
    { id: 'rate-1', effectiveFrom: '2027-01-01', ratePercent: 8.15 },
    { id: 'rate-2', effectiveFrom: '2023-04-01', ratePercent: 7.9 },
  ],
};

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings-main', url: '/settings' },
  {
    name: 'settings-failed-write',
    url: '/settings',
    areWritesFailing: true,
    prepare: ({ t, pressControl }) => pressControl('radio', t('settings.theme.dark')),
  },
  {
    name: 'settings-default-rate-invalid',
    url: '/settings',
    async prepare({ t, pressButton, enterText }) {
      await pressButton(t('settings.defaultRate.title'));
      await enterText(t('settings.rateLabel'), '82');
      await pressButton(t('common.save'));
    },
  },
  {
    name: 'settings-erase',
    url: '/settings',
    prepare: ({ t, pressButton }) => pressButton(t('settings.erase.title')),
  },
  { name: 'settings-rates-assumed', url: '/settings/rates' },
  {
    name: 'settings-rates-own',
    url: '/settings/rates',
    data: USER_RATES_DATA,
    today: '2027-10-10',
  },
  {
    name: 'settings-rates-confirmed',
    url: '/settings/rates',
    prepare: ({ t, pressButton }) => pressButton(t('settings.rates.assumed.confirm')),
  },
  {
    name: 'settings-rates-edit',
    url: '/settings/rates',
    data: USER_RATES_DATA,
    prepare: ({ pressButton }) => pressButton('7.9%'),
  },
  {
    name: 'settings-rates-duplicate',
    url: '/settings/rates',
    data: {
      ...DEMO_FAMILY,
      rateEntries: [
        ...USER_RATES_DATA.rateEntries,
        { id: 'rate-3', effectiveFrom: '2027-04-01', ratePercent: 8.1 },
      ],
    },
    async prepare({ t, pressButton }) {
      await pressButton(t('settings.rates.add'));
      await pressButton(t('common.save'));
    },
  },
  {
    name: 'settings-rates-quarters',
    url: '/settings/rates',
    async prepare({ t, pressButton }) {
      await pressButton(t('settings.rates.add'));
      await pressButton(`${t('settings.rates.form.quarter')}, `);
    },
  },
];
