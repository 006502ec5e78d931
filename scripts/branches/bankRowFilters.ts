function toWordPattern(alternatives: readonly string[]): RegExp {
  return new RegExp(`\\b(${alternatives.join('|')})\\b`, 'i');
}

/** Co-operative and rural banks that use a sponsor bank's IFSC but are not listed as sublets. */
const OTHER_BANK_PATTERN = toWordPattern([
  '(CO[ .-]*OP|SAHA?KAR).*(BANK|BN?K)',
  '(SAH|URBAN|NAGA?RIK|MERCANTILE|GRAMEENA?|GRAMIN|STATE TRANSPORT) (BANK|BN?K)',
  '(?<!(AXIS|HDFC|ICICI|IDBI) )(BANK|BN?K)\\.? (LTD|LIMITED|MARYADIT|NIYAMITH?A?)',
  'CGGB|DCCB|TUCBL',
]);

/** Units that open no savings account. */
const BACK_OFFICE_PATTERN = toWordPattern([
  // Administration
  '(REGIONAL.*|ZONAL|CIRCLE|CIRLCE|HEAD|CENTRAL|CORPORATE|ADM\\w+|BACK|BUSINESS|FGM) *OFFICES?',
  'RBO\\w*|R\\.? ?O|Z\\.? ?O|HO|LHO|FGMO|NBO|ZIO|LDO|REGION|ADMINISTRATION',
  'SECTION|WING|DEPARTMENT|DEPT|INSPECTION|AUDIT|STAFF (TRAINING|COLLEGE)|RSETI|COORDINATOR',
  // Cash, clearing and processing
  'CLEARING|CURRENCY|CHEST|SERVICE +(BRANCH|BR)|RTGS|NEFT|CTS|FSLO|FUND SETTLEMENT',
  'CMS|CAO|CAC|ARCHIVAL|DAC',
  'PROCESSING|CELL|L?CPC|RCPC|RACPC|RAPC|RPC|RPU|RAC|SMECCC?',
  // Loans, recovery and corporate credit
  'ASSETS?|RECOVERY|LOANS?|RAB|RAH|ULP|ARMB?|SAR[BC]|MICROSATE',
  '(MID|LARGE|PRIME)[ -]*CORP\\w*|CORPORATE (BANKING|FINANCE)|INDUSTRIAL FINANCE|IFB|CAG',
  'CAPITAL MARKET|PROJECT FINANCE|INTERNATIONAL DIVISION|SAMG|WEALTH|FOREX|FOREIGN',
]);

export function isOtherBank(sourceName: string): boolean {
  return OTHER_BANK_PATTERN.test(sourceName);
}

export function isBackOffice(sourceName: string): boolean {
  return BACK_OFFICE_PATTERN.test(sourceName);
}
