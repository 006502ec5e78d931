import type { Branch } from './types';

/** A bank branch's `name` is only its locality, so its title leads with the bank. */
export function formatBranchTitle({ name, bankName }: Branch): string {
  return bankName === undefined ? name : `${bankName}, ${name}`;
}

export function formatBranchRegion({ district, state }: Branch): string {
  return district === state ? state : `${district}, ${state}`;
}
