import { toTitleCase } from './titleCase';
import type { Area } from './types';

/** Districts that the directory misspells or abbreviates. */
const DISTRICT_CORRECTIONS: Record<string, string> = {
  '24 Paraganas North': 'North 24 Parganas',
  '24 Paraganas South': 'South 24 Parganas',
  Ahmadabad: 'Ahmedabad',
  Arvalli: 'Aravalli',
  'Charki Dadri': 'Charkhi Dadri',
  Coochbehar: 'Cooch Behar',
  'Dinajpur Dakshin': 'Dakshin Dinajpur',
  'Dinajpur Uttar': 'Uttar Dinajpur',
  Dohad: 'Dahod',
  'East Singhbum': 'East Singhbhum',
  Jangoan: 'Jangaon',
  'Kushi Nagar': 'Kushinagar',
  'Lakshadweep District': 'Lakshadweep',
  'Leh Ladakh': 'Leh',
  'Medinipur East': 'Purba Medinipur',
  'Medinipur West': 'Paschim Medinipur',
  'Rudra Prayag': 'Rudraprayag',
  'S.A.S Nagar': 'S.A.S. Nagar',
  'Udam Singh Nagar': 'Udham Singh Nagar',
  'Uttar Kashi': 'Uttarkashi',
  Vijaynagar: 'Vijayanagara',
  Visakhapatanam: 'Visakhapatnam',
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
  const name = toTitleCase(sourceArea.district);
  const district = DISTRICT_CORRECTIONS[name] ?? name.replace(DIRECTION_PATTERN, `$1 ${state}`);
  return { district, state };
}

/** Whether `bankState`, from a bank row, can denote the formatted `postalState`. */
export function isSameState(bankState: string, postalState: string): boolean {
  const acceptedNames = [postalState.toUpperCase(), ...(BANK_STATE_ALIASES[postalState] ?? [])];
  return acceptedNames.includes(bankState.toUpperCase());
}
