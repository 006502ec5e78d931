import type { OfficeKind } from '@/features/branches/types';

import { normalizePunctuation, removeNoise } from './punctuation';
import { toTitleCase } from './titleCase';

const GENERAL_OFFICE_PATTERN = /\s*\bG\.? ?P\.? ?O\b\.?/i;

/** The office's suffix, and whatever follows it: a district or parent office that disambiguates. */
const SUFFIX_PATTERNS = [
  /[\s.)(-]\b[BSH](\.\s?)?O\b.*$/i,
  /\s[BSH] O\.?$/i,
  /(?<=[a-z]{2})[BS]\.?O\.?$/,
  /[\s)](ND ?)?([TD]?SO|NDT|P\.?O|HPO|MD[GO]|(Sub |Head )?Post Office)\.?$/i,
];

function removeSuffix(name: string): string {
  return SUFFIX_PATTERNS.reduce((text, pattern) => text.replace(pattern, ''), name);
}

/**
 * Formats a name from the postal directory. A head office ends in "H.O." or "G.P.O.", as it is
 * known locally; other offices have no suffix.
 */
export function formatOfficeName(sourceName: string, officeKind: OfficeKind): string {
  const name = removeNoise(sourceName);
  const baseName = removeSuffix(name.replace(GENERAL_OFFICE_PATTERN, ''));
  const displayName = toTitleCase(normalizePunctuation(baseName));
  if (GENERAL_OFFICE_PATTERN.test(name)) return `${displayName} G.P.O.`;
  return officeKind === 'head' ? `${displayName} H.O.` : displayName;
}
