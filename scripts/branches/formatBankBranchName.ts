import { normalizePunctuation, removeNoise } from './punctuation';
import type { BankRow } from './readSources';
import { toTitleCase } from './titleCase';

// Delhi, Chandigarh and Puducherry are absent because they also name the city.
const STATE_NAME_SOURCE = [
  '(ANDHRA|ARUNACHAL|HIMACHAL|MADHYA|UTTAR) ?PRADESH',
  'ASSAM|BIHAR|CH+AT+ISH?GARH|GOA|GUJA?RAT|HARYANA|JHARKHAND|KARNATAKA|KERALA|MAHARASH?TRA',
  'MANIPUR|MEGHALAYA|MIZORAM|NAGALAND|ODISHA|ORISSA|PUNJAB|RAJASTHAN|SIKKIM|TAMIL ?NADU',
  'TELANGANA|TRIPURA|UTTA?RA?KHAND|UTTARANCHAL|WEST BENGAL|JAMMU (AND|&) KASHMIR|J ?& ?K',
  '[AHMU]\\.? ?P|W\\.? ?B|T\\.?N|C\\.?G|MH|PB|GUJ|RAJ|MAH',
].join('|');

/** Text that the result row shows elsewhere, or that names no place. */
const REDUNDANT_PATTERNS = [
  new RegExp(`\\(\\s*(${STATE_NAME_SOURCE})\\.?\\s*(\\)|$)`, 'g'),
  /\b(PIN ?(CODE)?[ -]*)?[1-9]\d{2} ?\d{3}\b/g,
  /(?<=\w.*)\b(DISTT?|DT)\b(?![. ]*(COURT|COLLECT|HOSP|BOARD|CENT|PANCH)).*$/,
  /(?<=\w.*)[,(-] *DISTRICT\b(?! (COURT|COLLECT|HOSP|BOARD|CENT|PANCH)).*$/,
  new RegExp(`(?<!\\b(OF|OLD|NORTH|SOUTH))[ ,.-]+(${STATE_NAME_SOURCE})( STATE)?[ ,.]*$`),
  /(?<!MAIN )\b(BRANCH|BR)\b\.?/g,
  /^(VILL(AGE)?|VPO|B\.?O|AT)\b[ .-]+/,
];

const EXPANSIONS: readonly [RegExp, string][] = [
  [/\bMAIN BR\b\.?/g, 'MAIN BRANCH'],
  [/(?<=[A-Z.] )RD\b\.?/g, 'ROAD'],
  [/\bSEC\b[ .-]*(?=\d)/g, 'SECTOR '],
  [/\bEXTN\b\.?/g, 'EXTENSION'],
  [/\bSBIINTOUCH\b/g, 'SBI INTOUCH'],
];

/** A comma, or a hyphen that is not part of a number such as "17-C" or "PHASE-II". */
const SEGMENT_SEPARATOR_PATTERN =
  /\s*,\s*|(?<=[A-Z.)]{3})\s*-+\s*(?=[A-Z.]{4})|\s+-\s+(?=[A-Z.]{4})/;

/** "BANGALORE-AKSHAY NAGAR" becomes "AKSHAY NAGAR, BANGALORE". */
function moveCityToEnd(name: string, city: string): string {
  const [, firstSegment, remainder] = /^([A-Z ]+?) *- *([A-Z][A-Z. ]{3}.*)$/.exec(name) ?? [];
  return firstSegment === city ? `${remainder}, ${city}` : name;
}

/** Formats a branch name from the bank lists; the city stands in when nothing else remains. */
export function formatBankBranchName(row: Pick<BankRow, 'name' | 'city'>): string {
  const city = removeNoise(row.city).toUpperCase();
  let name = removeNoise(row.name).toUpperCase();
  for (const pattern of REDUNDANT_PATTERNS) name = name.replace(pattern, ' ').trim();
  for (const [pattern, expansion] of EXPANSIONS) name = name.replace(pattern, expansion);

  const segments = moveCityToEnd(normalizePunctuation(name), city).split(SEGMENT_SEPARATOR_PATTERN);
  return toTitleCase(normalizePunctuation([...new Set(segments)].join(', ')) || city);
}
