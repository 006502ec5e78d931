import type { OfficeKind } from '@/features/branches/types';

import { formatArea, getAreaKey } from './areas';
import { findMostFrequent, groupByKey, removeDuplicates } from './collections';
import { formatOfficeName } from './formatOfficeName';
import type { PostalRow } from './readSources';
import type { Area, Counts, PostOffice } from './types';

const OFFICE_KIND_BY_TYPE: Record<PostalRow['officeType'], OfficeKind> = {
  HO: 'head',
  PO: 'sub',
  BO: 'branch',
};

const MISSING_VALUE = 'NA';

/** Parcel, delivery and bulk-mail hubs, which have no savings counter. */
const HUB_PATTERN =
  /\b(NDC|IDC|IBC|BPC|BNPL|Parcel|Delivery (Cent(re|er)|Hub|Office)|International Business Centre)\b/i;

function hasArea(row: PostalRow): boolean {
  return row.district !== MISSING_VALUE && row.state !== MISSING_VALUE;
}

/** The resolver gives a row without an area the usual one of its PIN, else of its division. */
function createAreaResolver(rows: readonly PostalRow[]): (row: PostalRow) => Area | undefined {
  const rowsWithArea = rows.filter(hasArea);
  const rowsByPin = groupByKey(rowsWithArea, (row) => row.pin);
  const rowsByDivision = groupByKey(rowsWithArea, (row) => row.division);
  return (row) => {
    if (hasArea(row)) return row;
    const relatedRows = rowsByPin.get(row.pin) ?? rowsByDivision.get(row.division) ?? [];
    return findMostFrequent(relatedRows, getAreaKey);
  };
}

/** Converts the postal directory to post offices whose points are still uncleaned. */
export function buildPostOffices(rows: readonly PostalRow[]): {
  offices: PostOffice[];
  counts: Counts;
} {
  const resolveArea = createAreaResolver(rows);
  const counterRows = rows.filter((row) => !HUB_PATTERN.test(row.name));
  const locatedOffices = counterRows.flatMap((row): PostOffice[] => {
    const area = resolveArea(row);
    if (!area) return [];
    const officeKind = OFFICE_KIND_BY_TYPE[row.officeType];
    const name = formatOfficeName(row.name, officeKind);
    return [{ name, pin: row.pin, officeKind, point: row.point, ...formatArea(area) }];
  });
  const offices = removeDuplicates(locatedOffices, (office) =>
    [office.pin, office.name, office.officeKind, office.district].join('|'),
  );
  return {
    offices,
    counts: {
      'source rows': rows.length,
      'dropped: hub with no counter': rows.length - counterRows.length,
      'dropped: unknown district': counterRows.length - locatedOffices.length,
      'dropped: duplicate': locatedOffices.length - offices.length,
      kept: offices.length,
    },
  };
}
