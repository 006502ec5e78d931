import { OFFICE_KINDS, type PinGroup, type Shard } from './shardFormat';
import type { Branch } from './types';

const OFFICE_KIND_COUNT = OFFICE_KINDS.length;
const ROW_LENGTH_WITH_POINT = 5;

/** Expands the rows of `pinGroups`, which belong to `shard`, into branches in the same order. */
export function decodePinGroups(shard: Shard, pinGroups: readonly PinGroup[]): Branch[] {
  const { areas, bankNames } = shard;
  const branches: Branch[] = [];
  for (const [pinNumber, rows, medianLat, medianLng] of pinGroups) {
    const pin = String(pinNumber);
    const idPrefix = `${pin}-`;
    // A fallback decodes over 2,000 rows, so this avoids array destructuring and out-of-bounds
    // reads, which are slow on Hermes.
    rows.forEach((row, rowIndex) => {
      const area = areas[row[2]];
      if (!area) throw new RangeError(`Row ${rowIndex} of PIN ${pin} has an invalid areaIndex.`);
      const categoryIndex = row[1];
      const isBank = categoryIndex >= OFFICE_KIND_COUNT;
      const hasOwnPoint = row.length === ROW_LENGTH_WITH_POINT;
      branches.push({
        id: idPrefix + rowIndex,
        name: row[0],
        type: isBank ? 'bank' : 'post_office',
        bankName: isBank ? bankNames[categoryIndex - OFFICE_KIND_COUNT] : undefined,
        officeKind: isBank ? undefined : OFFICE_KINDS[categoryIndex],
        pin,
        district: area.district,
        state: area.state,
        lat: hasOwnPoint ? row[3] : medianLat,
        lng: hasOwnPoint ? row[4] : medianLng,
        isApproximate: !hasOwnPoint && medianLat !== undefined,
      });
    });
  }
  return branches;
}
