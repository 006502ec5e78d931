export type BranchType = 'post_office' | 'bank';

export type BranchFilter = BranchType | 'all';

export type OfficeKind = 'head' | 'sub' | 'branch';

export interface Branch {
  /** Unique within one `BRANCH_DATA_VERSION`; not stable across versions. */
  id: string;
  name: string;
  type: BranchType;
  /** Defined when `type` is 'bank'. */
  bankName?: string;
  /** Defined when `type` is 'post_office'. */
  officeKind?: OfficeKind;
  pin: string;
  district: string;
  state: string;
  lat?: number;
  lng?: number;
  /** True when `lat` and `lng` are only the PIN's median point, which is never a destination. */
  isApproximate: boolean;
}

export interface BranchSearchResult {
  match: 'exact' | 'prefix' | 'none';
  branches: Branch[];
}
