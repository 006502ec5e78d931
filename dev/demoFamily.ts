import {
  addMonths,
  getFyOfDate,
  type AppData,
  type Deposit,
  type IsoDate,
  type PaymentMethod,
  type Profile,
  type Rupees,
} from '@/domain';
import { createEmptyData } from '@/stores/emptyData';

export const DEMO_TODAY: IsoDate = '2027-01-10';

const CREATED_AT = '2027-01-10T04:30:00.000Z';
const METHOD_CYCLE: PaymentMethod[] = ['cheque', 'cash', 'online'];
const NOTES_BY_DATE: Record<IsoDate, string> = {
  '2026-12-03': 'From Nani',
  '2027-01-03': 'New year deposit',
};

export function buildProfile(
  fields: Pick<Profile, 'id' | 'name' | 'dob' | 'accountOpenDate'> & Partial<Profile>,
): Profile {
  return { tenthPassed: false, createdAt: CREATED_AT, updatedAt: CREATED_AT, ...fields };
}

export function buildDeposit(
  profileId: string,
  date: IsoDate,
  amount: Rupees,
  fields: Partial<Deposit> = {},
): Deposit {
  const id = `${profileId}-${date}-${amount}`;
  const fy = getFyOfDate(date);
  return { id, profileId, amount, date, method: 'cash', fy, createdAt: CREATED_AT, ...fields };
}

/** Returns the data of an install whose disclaimer is accepted, with `collections` in it. */
export function buildAppData(collections: Partial<AppData> = {}): AppData {
  const emptyData = createEmptyData();
  const settings = { ...emptyData.settings, disclaimerAccepted: true };
  return { ...emptyData, settings, ...collections };
}

export const ASHA = buildProfile({
  id: 'asha',
  name: 'Asha',
  dob: '2018-05-01',
  accountOpenDate: '2018-08-03',
  accountSuffix: '4821',
});

export const MEERA = buildProfile({
  id: 'meera',
  name: 'Meera',
  dob: '2008-09-14',
  accountOpenDate: '2015-03-04',
});

export const ASHA_DEPOSITS = Array.from({ length: 102 }, (_, index) => {
  const date = addMonths(ASHA.accountOpenDate, index);
  const method = METHOD_CYCLE[index % METHOD_CYCLE.length] ?? 'cash';
  const note = NOTES_BY_DATE[date];
  return buildDeposit(ASHA.id, date, 5_000, note ? { method, note } : { method });
});

export const MEERA_DEPOSITS = [
  buildDeposit(MEERA.id, MEERA.accountOpenDate, 10_000),
  ...[2015, 2016, 2017, 2018, 2019, 2022, 2023, 2024, 2025].map((year) =>
    buildDeposit(MEERA.id, `${year}-04-04`, 60_000, { method: 'cheque' }),
  ),
];

export const DEMO_FAMILY = buildAppData({
  profiles: [ASHA, MEERA],
  deposits: [...ASHA_DEPOSITS, ...MEERA_DEPOSITS],
});
