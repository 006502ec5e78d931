import type { Reminder } from '@/domain';

import { ASHA, buildAppData, DEMO_FAMILY, MEERA } from '../../dev/demoFamily';
import type { Scene } from '../support/scene';

const url = '/reminders';
const ENABLED = { enabled: true, scheduledIds: [] };
const reminders: Reminder[] = [
  { ...ENABLED, id: 'asha-annual', profileId: ASHA.id, kind: 'annual', leadDays: 15 },
  { ...ENABLED, id: 'asha-monthly', profileId: ASHA.id, kind: 'monthly', dayOfMonth: 3 },
  { ...ENABLED, id: 'asha-fy-start', profileId: ASHA.id, kind: 'fyStart' },
  { ...ENABLED, id: 'meera-annual', profileId: MEERA.id, kind: 'annual', leadDays: 30 },
];
const data = { ...DEMO_FAMILY, reminders };
const GRANTED = { url, isPermissionGranted: true };

const enableAnnualReminder: Scene['prepare'] = ({ t, pressControl }) =>
  pressControl('switch', t('reminders.annual.title'));

export const REMINDERS_SCENES: Scene[] = [
  { name: 'reminders-empty', url, data: buildAppData() },
  { name: 'reminders-first-use', url },
  { name: 'reminders-permission', url, prepare: enableAnnualReminder },
  { name: 'reminders-filled', ...GRANTED, data },
  {
    name: 'reminders-long-name',
    ...GRANTED,
    data: {
      ...data,
      profiles: [{ ...ASHA, name: 'Venkatalakshmi Annapoorneshwari Subbarao' }, MEERA],
    },
  },
  { name: 'reminders-denied', url, isPermissionDenied: true, prepare: enableAnnualReminder },
  { name: 'reminders-revoked', url, data, isPermissionDenied: true },
  { name: 'reminders-not-asked', url, data },
  {
    name: 'reminders-failed-scheduling',
    ...GRANTED,
    isSchedulingFailing: true,
    prepare: enableAnnualReminder,
  },
  {
    name: 'reminders-failed-write',
    ...GRANTED,
    areWritesFailing: true,
    prepare: enableAnnualReminder,
  },
  { name: 'reminders-last-year', ...GRANTED, data, today: '2033-05-10' },
  { name: 'reminders-last-deposit', url, today: '2033-05-10' },
  { name: 'reminders-matured', ...GRANTED, data, today: '2036-06-01' },
  { name: 'more-next-reminder', ...GRANTED, url: '/more', data },
];
