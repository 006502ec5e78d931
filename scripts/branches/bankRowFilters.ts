function toWordPattern(alternatives: readonly string[]): RegExp {
  return new RegExp(`\\b(${alternatives.join('|')})\\b`, 'i');
}

/** Co-operative and rural banks that use a sponsor bank's IFSC but are not listed as sublets. */
const OTHER_BANK_PATTERN = toWordPattern([
  'CO[ .-]*OP(ERATIVE)?\\b.*\\b(BANK|BK|LTD)',
  'SAHA?KARI.*\\b(BANK|BK)',
  '(SAH|URBAN|NAGA?RIK|MERCANTILE|GRAMEENA?|GRAMIN) (BANK|BK)',
  '(BANK|BK)\\.? (LTD|LIMITED|MARYADIT|NIYAMITH?A?)',
  'CGGB',
  'DCCB',
]);

/** Administrative, processing and loan-only units, which open no savings account. */
const BACK_OFFICE_PATTERN = toWordPattern([
  '(REGIONAL|ZONAL|CIRCLE|HEAD|CENTRAL|CORPORATE|ADMINISTRATIVE|ADMIN|BACK|BUSINESS) OFFICE',
  'RBO|ZO|LHO|ADMINISTRATION',
  'CLEARING|CURRENCY|CHEST|SERVICE (BRANCH|BR)|RTGS|NEFT|CTS',
  'PROCESSING|CELL|CPC|RCPC|RACPC|RAPC|SMECCC|CAC|ARCHIVAL',
  'ASSETS?|RECOVERY|LOANS?|INSPECTION|AUDIT',
]);

export function isOtherBank(sourceName: string): boolean {
  return OTHER_BANK_PATTERN.test(sourceName);
}

export function isBackOffice(sourceName: string): boolean {
  return BACK_OFFICE_PATTERN.test(sourceName);
}
