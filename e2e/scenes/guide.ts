import type { Scene } from '../support/scene';

export const GUIDE_SCENES: Scene[] = [
  { name: 'guide-list', url: '/guide' },
  {
    name: 'guide-search',
    url: '/guide',
    prepare: ({ t, enterText }) => enterText(t('guide.search'), '250'),
  },
  {
    name: 'guide-forms',
    url: '/guide',
    prepare: ({ t, enterText }) => enterText(t('guide.search'), 'SB-'),
  },
  {
    name: 'guide-no-results',
    url: '/guide',
    prepare: ({ t, enterText }) => enterText(t('guide.search'), 'zebra'),
  },
  { name: 'guide-opening', url: '/guide/opening' },
  { name: 'guide-tax', url: '/guide/tax' },
  { name: 'guide-revival', url: '/guide/revival' },
  { name: 'guide-gazette', url: '/guide/gazette' },
  { name: 'guide-rate-history', url: '/guide/rateHistory' },
  { name: 'guide-calculation', url: '/guide/calculation' },
  {
    name: 'guide-offline',
    url: '/guide/withdrawal',
    isOffline: true,
    prepare: ({ t, pressControl }) => pressControl('link', t('guide.forms.withdrawal.title')),
  },
  { name: 'about', url: '/about' },
];
