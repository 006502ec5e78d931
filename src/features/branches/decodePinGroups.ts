import { OFFICE_KINDS, type PinGroup, type Shard } from './shardFormat';
import type { Branch } from './types';

/** Expands the rows of `pinGroups`, which belong to `shard`, into branches in the same order. */
export function decodePinGroups(shard: Shard, pinGroups: readonly PinGroup[]): Branch[] {
  const branches: Branch[] = [];
  for (const [pinNumber, rows, medianLat, medianLng] of pinGroups) {
    const pin = String(pinNumber);
    // Rows are read by index: array destructuring runs the iterator protocol for each row.
    rows.forEach((row, rowIndex) => {
      const categoryIndex = row[1];
      const area = shard.areas[row[2]];
      if (!area) throw new RangeError(`Row ${rowIndex} of PIN ${pin} has an invalid areaIndex.`);
      const isBank = categoryIndex >= OFFICE_KINDS.length;
      branches.push({
        id: `${pin}-${rowIndex}`,
        name: row[0],
        type: isBank ? 'bank' : 'post_office',
        bankName: isBank ? shard.bankNames[categoryIndex - OFFICE_KINDS.length] : undefined,
        officeKind: isBank ? undefined : OFFICE_KINDS[categoryIndex],
        pin,
        district: area.district,
        state: area.state,
        lat: row[3] ?? medianLat,
        lng: row[4] ?? medianLng,
        isApproximate: row[3] === undefined && medianLat !== undefined,
      });
    });
  }
  return branches;
}
