import { getAreaKey, isSameState } from './areas';
import { isBackOffice, isOtherBank } from './bankRowFilters';
import { findCurrentIfsc, getBankName, isSublet } from './banks';
import { findMostFrequent, groupByKey, removeDuplicates } from './collections';
import { extractPins } from './extractPins';
import { formatBankBranchName } from './formatBankBranchName';
import type { BankRow, IfscRegistry } from './readSources';
import type { BankBranch, Counts, PostOffice } from './types';

type OfficesByPin = ReadonlyMap<string, PostOffice[]>;
type Conversion = { branch: BankBranch } | { dropReason: string };

/** Finds an office that confirms a PIN of `row.address` and supplies its district and state. */
function findReferenceOffice(row: BankRow, officesByPin: OfficesByPin): PostOffice | undefined {
  const offices = extractPins(row.address)
    .map((pin) => officesByPin.get(pin) ?? [])
    .map((pinOffices) => pinOffices.filter((office) => isSameState(row.state, office.state)))
    .find((pinOffices) => pinOffices.length > 0);
  if (!offices) return undefined;
  // A PIN can span districts; the bank's own district decides when it is one of them.
  const sameDistrictOffice = offices.find(
    (office) => office.district.toUpperCase() === row.district,
  );
  return sameDistrictOffice ?? findMostFrequent(offices, getAreaKey);
}

function convertRow(row: BankRow, registry: IfscRegistry, officesByPin: OfficesByPin): Conversion {
  const ifsc = findCurrentIfsc(row.ifsc, registry);
  if (!ifsc) return { dropReason: 'IFSC no longer listed' };
  if (isSublet(row.ifsc, registry) || isSublet(ifsc, registry) || isOtherBank(row.name)) {
    return { dropReason: 'co-operative or rural bank' };
  }
  if (isBackOffice(row.name)) return { dropReason: 'back office' };
  if (extractPins(row.address).length === 0) return { dropReason: 'no PIN in the address' };

  const office = findReferenceOffice(row, officesByPin);
  if (!office) return { dropReason: 'PIN not in the postal directory for that state' };
  const { pin, district, state } = office;
  const name = formatBankBranchName(row);
  return { branch: { name, bankName: getBankName(ifsc), pin, district, state } };
}

export function buildBankBranches(
  rows: readonly BankRow[],
  registry: IfscRegistry,
  offices: readonly PostOffice[],
): { branches: BankBranch[]; counts: Counts } {
  const officesByPin = groupByKey(offices, (office) => office.pin);
  const counts: Counts = { 'source rows': rows.length };
  const convertedBranches: BankBranch[] = [];
  for (const row of rows) {
    const conversion = convertRow(row, registry, officesByPin);
    if ('branch' in conversion) {
      convertedBranches.push(conversion.branch);
    } else {
      const description = `dropped: ${conversion.dropReason}`;
      counts[description] = (counts[description] ?? 0) + 1;
    }
  }
  const branches = removeDuplicates(convertedBranches, (branch) =>
    [branch.pin, branch.bankName, branch.name].join('|'),
  );
  counts['dropped: duplicate'] = convertedBranches.length - branches.length;
  return { branches, counts: { ...counts, kept: branches.length } };
}
