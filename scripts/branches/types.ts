import type { OfficeKind } from '@/features/branches/types';

export interface Point {
  lat: number;
  lng: number;
}

export interface Area {
  district: string;
  state: string;
}

export interface PostOffice extends Area {
  name: string;
  pin: string;
  officeKind: OfficeKind;
  point?: Point;
}

export interface BankBranch extends Area {
  name: string;
  pin: string;
  bankName: string;
}

/** Row counts by description, for the generator's report. */
export type Counts = Record<string, number>;
