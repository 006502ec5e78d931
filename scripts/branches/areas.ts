import { toTitleCase } from './titleCase';
import type { Area } from './types';

/** Districts that the directory misspells or abbreviates. */
const DISTRICT_CORRECTIONS: Record<string, string> = {
  '24 PARAGANAS NORTH': 'North 24 Parganas',
  '24 PARAGANAS SOUTH': 'South 24 Parganas',
  'CHARKI DADRI': 'Charkhi Dadri',
  'DINAJPUR DAKSHIN': 'Dakshin Dinajpur',
  'DINAJPUR UTTAR': 'Uttar Dinajpur',
  'EAST SINGHBUM': 'East Singhbhum',
  'LAKSHADWEEP DISTRICT': 'Lakshadweep',
  'LEH LADAKH': 'Leh',
  'MEDINIPUR EAST': 'Purba Medinipur',
  'MEDINIPUR WEST': 'Paschim Medinipur',
  'S.A.S Nagar': 'S.A.S. Nagar',
  'UDAM SINGH NAGAR': 'Udham Singh Nagar',
  'Y.S.R.': 'YSR Kadapa',
};

/** Delhi's and Sikkim's districts are listed by direction alone. */
const DIRECTION_PATTERN = /^((?:North|South|East|West|Central)(?: East| West)?)(?: District)?$/;

/** State names that the 2017 bank lists use for each state of the postal directory. */
const BANK_STATE_ALIASES: Record<string, string[]> = {
  'Andaman and Nicobar Islands': ['ANDAMAN AND NICOBAR ISLAND'],
  'Andhra Pradesh': ['TELANGANA'],
  Chhattisgarh: ['CHANDIGARH'],
  'Dadra and Nagar Haveli and Daman and Diu': ['DADRA AND NAGAR HAVELI', 'DAMAN AND DIU'],
  Ladakh: ['JAMMU AND KASHMIR'],
  Telangana: ['ANDHRA PRADESH'],
};

export function getAreaKey({ district, state }: Area): string {
  return `${district}|${state}`;
}

/** Formats the postal directory's district and state for display. */
export function formatArea(sourceArea: Area): Area {
  const state = toTitleCase(sourceArea.state.replace(/^THE /, ''));
  const district =
    DISTRICT_CORRECTIONS[sourceArea.district] ??
    toTitleCase(sourceArea.district).replace(DIRECTION_PATTERN, `$1 ${state}`);
  return { district, state };
}

/** Whether `bankState`, from a bank row, can denote the formatted `postalState`. */
export function isSameState(bankState: string, postalState: string): boolean {
  const acceptedNames = [postalState.toUpperCase(), ...(BANK_STATE_ALIASES[postalState] ?? [])];
  return acceptedNames.includes(bankState.toUpperCase());
}
