import type { IfscRegistry } from './readSources';

/** The banks authorised to open accounts under the scheme, by IFSC bank code. */
const BANK_NAMES: Record<string, string> = {
  BARB: 'Bank of Baroda',
  BKID: 'Bank of India',
  CBIN: 'Central Bank of India',
  CNRB: 'Canara Bank',
  HDFC: 'HDFC Bank',
  IBKL: 'IDBI Bank',
  ICIC: 'ICICI Bank',
  IDIB: 'Indian Bank',
  IOBA: 'Indian Overseas Bank',
  MAHB: 'Bank of Maharashtra',
  PSIB: 'Punjab & Sind Bank',
  PUNB: 'Punjab National Bank',
  SBIN: 'State Bank of India',
  UBIN: 'Union Bank of India',
  UCBA: 'UCO Bank',
  UTIB: 'Axis Bank',
};

const BANK_CODE_LENGTH = 4;

/** These banks number their own branches 000nnnn; their other codes belong to sponsored banks. */
const SPONSORED_CODE_PATTERN = /^(HDFC|IBKL|ICIC|UTIB)(?!000\d{4})/;

function appendEachDigit(prefix: string): string[] {
  return [...'0123456789'].map((digit) => prefix + digit);
}

/** For each merged bank, the codes that its successor may have given a branch number. */
const SUCCESSOR_CODE_RULES: Record<string, (branchNumber: string) => string[]> = {
  ANDB: (branchNumber) => appendEachDigit(`UBIN08${branchNumber}`),
  CORP: (branchNumber) => appendEachDigit(`UBIN09${branchNumber}`),
  ORBC: (branchNumber) => [`PUNB0${branchNumber}10`],
  SYNB: (branchNumber) => [`CNRB001${branchNumber}`],
};

export const SOURCE_BANK_CODES = Object.keys({ ...BANK_NAMES, ...SUCCESSOR_CODE_RULES });

export function getBankName(ifsc: string): string {
  const bankName = BANK_NAMES[ifsc.slice(0, BANK_CODE_LENGTH)];
  if (!bankName) throw new RangeError(`IFSC ${ifsc} does not belong to a bank in BANK_NAMES.`);
  return bankName;
}

/** Returns the code that the branch with `ifsc` has today, or undefined when it has closed. */
export function findCurrentIfsc(ifsc: string, registry: IfscRegistry): string | undefined {
  const listSuccessorCodes = SUCCESSOR_CODE_RULES[ifsc.slice(0, BANK_CODE_LENGTH)];
  const candidateCodes = listSuccessorCodes ? listSuccessorCodes(ifsc.slice(-4)) : [ifsc];
  return candidateCodes.find((code) => registry.currentCodes.has(code));
}

/** Whether `ifsc` is lent to a co-operative bank. */
export function isSublet(ifsc: string, registry: IfscRegistry): boolean {
  if (SPONSORED_CODE_PATTERN.test(ifsc)) return true;
  return [...ifsc].some((_, index) => registry.subletPrefixes.has(ifsc.slice(0, index + 1)));
}
