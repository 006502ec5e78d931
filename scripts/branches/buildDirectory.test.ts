import { expect, it } from 'vitest';

import { BRANCH_DATA_VERSION } from '@/data/branches/version';

import { buildDirectory } from './buildDirectory';

// The version ends in a hash of the shards. On failure, run `npm run generate:branches`.
it('reproduces the committed data from the source packages', { timeout: 120_000 }, () => {
  expect(buildDirectory().modules['version.ts']).toContain(BRANCH_DATA_VERSION);
});
