import { normalizePunctuation, sanitizeText } from './punctuation';
import type { BankRow } from './readSources';
import { toTitleCase } from './titleCase';

// Delhi, Chandigarh and Puducherry are absent because they also name the city.
const STATE_NAME_SOURCE = [
  '(ANDHRA|ARUNACHAL|HIMACHAL|MADHYA|UTTAR) ?PRADESH',
  'ASSAM|BIHAR|CH+AT+ISH?GARH|GOA|GUJA?RAT|HARYANA|JHARKHAND|KARNATAKA|KERALA|MAHARASH?TRA',
  'MANIPUR|MEGHALAYA|MIZORAM|NAGALAND|ODISHA|ORISSA|PUNJAB|RAJASTHAN|SIKKIM|TAMIL ?NADU',
  'TELANGANA|TRIPURA|UTTA?RA?KHAND|UTTARANCHAL|WEST BENGAL|JAMMU (AND|&) KASHMIR|J ?& ?K',
  '[AHMU]\\.? ?P|W\\.? ?B|T\\.?N|C\\.?G|MH|PB|GJ|RJ|HR|TG|GUJ|RAJ|MAH',
].join('|');

/** Text that the result row shows elsewhere, or that names no place. */
const REDUNDANT_PATTERNS = [
  // A state in parentheses
  new RegExp(`\\(\\s*(${STATE_NAME_SOURCE})\\.?\\s*(\\)|$)`, 'g'),
  // A PIN
  /\b(PIN ?(CODE)?[ -]*)?[1-9]\d{2} ?\d{3}\b/g,
  // "DIST. BAREILLY" to the end, but not an institution such as "DISTRICT COURT"
  /(?<=\w.*)\b(DISTT?|DT)\b(?![. ]*(COURT|COLLECT|HOSP|BOARD|CENT|PANCH)).*$/,
  /(?<=\w.*)[,(-] *DISTRICT\b(?! (COURT|COLLECT|HOSP|BOARD|CENT|PANCH)).*$/,
  // A trailing state
  new RegExp(`(?<!\\b(OF|OLD|NORTH|SOUTH))[ ,.-]+(${STATE_NAME_SOURCE})( STATE)?[ ,.]*$`),
  // The word "BRANCH", except in "MAIN BRANCH"
  /(?<!MAIN )\b(BRANCH|BR)\b\.?/g,
  // Address prefixes, and the financial-inclusion marker "FI"
  /^(VILL(AGE)?|VPO|B\.?O|AT|FIC?)\b[ .-]+|[ -]+FIC?$/g,
  // The bank's own name
  /^(AXIS|CANARA|HDFC|ICICI|IDBI|UCO) BANK( LTD| LIMITED)?\b(?! (COLONY|LAYOUT))/,
];

const EXPANSIONS: readonly [RegExp, string][] = [
  [/\bMAIN BR\b\.?/g, 'MAIN BRANCH'],
  [/(?<=[A-Z.] )RD\b\.?/g, 'ROAD'],
  [/\bRLY\b\.?/g, 'RAILWAY '],
  [/\bSEC\b[ .-]*(?=\d)/g, 'SECTOR '],
  [/\b(EXTN?|EXTENSION)[ .]+(COUNTER|CTR)\b\.?|(?<=[ ,(-])EC\b/g, 'EXTENSION COUNTER'],
  [/\bEXTN\b\.?/g, 'EXTENSION '],
  [/\bS?PBB\b/g, 'PERSONAL BANKING'],
  [/\bN\.? ?DELHI\b/g, 'NEW DELHI'],
  [/\bSBIINTOUCH\b/g, 'SBI INTOUCH'],
  [/[ ,]*[,-] *(?=(EAST|WEST|NORTH|SOUTH)($|,))/g, ' '],
];

/** A comma, or a hyphen between words; not the hyphen in "17-C", "PHASE-II" or "HI-TECH". */
const SEGMENT_SEPARATOR_PATTERN = /, |(?:(?<=[A-Z.]{4}|\)) ?-+ ?| - )(?=[A-Z.]{4}|NEW )/;

type NameFields = Pick<BankRow, 'name' | 'city' | 'district'>;

/** Whether `name` puts its city first, as in "BANGALORE-AKSHAY NAGAR". */
function startsWithCity(name: string, { city, district }: NameFields): boolean {
  const [, firstSegment, separator] = /^(.+?) ?([,-])/.exec(name) ?? [];
  if (firstSegment === district || firstSegment === 'NEW DELHI') return true;
  // A village is its own `city` and precedes its district, so a comma after `city` is no evidence.
  return firstSegment === city && separator === '-';
}

/** Removes a segment that the first one contains, as in "NOIDA SECTOR 18, NOIDA". */
function removeRepeatedSegments(segments: readonly string[]): string[] {
  return segments.filter(
    (segment, index) => index === 0 || !` ${segments[0]} `.includes(` ${segment} `),
  );
}

/** Formats a branch name as "Locality, City"; the city alone is used when nothing else remains. */
export function formatBankBranchName(row: NameFields): string {
  let name = sanitizeText(row.name).toUpperCase();
  for (const pattern of REDUNDANT_PATTERNS) name = name.replace(pattern, ' ').trim();
  for (const [pattern, expansion] of EXPANSIONS) name = name.replace(pattern, expansion);
  name = normalizePunctuation(name) || sanitizeText(row.city);

  const segments = name.split(SEGMENT_SEPARATOR_PATTERN);
  const orderedSegments = startsWithCity(name, row)
    ? [...segments.slice(1), ...segments.slice(0, 1)]
    : segments;
  return toTitleCase(normalizePunctuation(removeRepeatedSegments(orderedSegments).join(', ')));
}
