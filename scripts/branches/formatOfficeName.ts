import type { OfficeKind } from '@/features/branches/types';

import { normalizePunctuation, sanitizeText } from './punctuation';
import { toTitleCase } from './titleCase';

const GENERAL_OFFICE_PATTERN = /\s*\bG\.? ?P\.? ?O\b\.?/i;

/**
 * Office grades (branch, sub, head, non-delivery, town sub, ...) and internal codes. Text after a
 * grade names the district or parent office, and is removed with it.
 */
const SUFFIX_PATTERNS = [
  /[\s.)(-]\b[BSH](\.\s?)?O\b.*$/i,
  /\s[BSH] O\.?$/i,
  /(?<=[a-z]{2})[BS]\.?O\.?$/,
  /[\s)](ND ?)?([TD]SO|Sub Post Office)\b.*$/i,
  /[\s)](NDSO|NDT?|P\.?O|HPO|MD[GO]|(Head )?Post Office)\.?$/i,
  /\s(E\.?D?|N?D)\.?[BS]\.? ?O\.?$/,
  /\sEUP ?\d+$/i,
];

function removeSuffix(name: string): string {
  return SUFFIX_PATTERNS.reduce((text, pattern) => text.replace(pattern, ''), name);
}

/**
 * Formats a name from the postal directory. A head office ends in "H.O." or "G.P.O.", as it is
 * known locally; other offices have no suffix.
 */
export function formatOfficeName(sourceName: string, officeKind: OfficeKind): string {
  const name = sanitizeText(sourceName);
  const baseName = removeSuffix(name.replace(GENERAL_OFFICE_PATTERN, ''));
  const displayName = toTitleCase(normalizePunctuation(baseName));
  if (GENERAL_OFFICE_PATTERN.test(name)) return `${displayName} G.P.O.`;
  return officeKind === 'head' ? `${displayName} H.O.` : displayName;
}
