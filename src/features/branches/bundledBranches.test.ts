import { describe, expect, it } from 'vitest';

import { getShardJson } from '@/data/branches/shards';

import { decodePinGroups } from './decodePinGroups';

const shardJsons = Array.from({ length: 900 }, (_, index) =>
  getShardJson(String(100 + index)),
).filter(Boolean);
const branches = shardJsons
  .map((shardJson) => JSON.parse(shardJson))
  .flatMap((shard) => decodePinGroups(shard, shard.pinGroups));
const postOffices = branches.filter((branch) => branch.type === 'post_office');

function listNamesMatching(pattern, candidates = branches) {
  return candidates.map((branch) => branch.name).filter((name) => pattern.test(name));
}

describe('the bundled directory', () => {
  it('has at least 165,000 post offices', () => {
    expect(postOffices.length).toBeGreaterThanOrEqual(165_000);
  });

  it('has at least 58,000 bank branches', () => {
    expect(branches.filter((branch) => branch.bankName).length).toBeGreaterThanOrEqual(58_000);
  });

  it('covers all 36 states and union territories', () => {
    expect(new Set(branches.map((branch) => branch.state)).size).toBe(36);
  });

  it('gives every branch a unique id', () => {
    expect(new Set(branches.map((branch) => branch.id)).size).toBe(branches.length);
  });

  it('has no point outside India', () => {
    const isOutsideIndia = ({ lat, lng }) => lat < 6 || lat > 37.5 || lng < 68 || lng > 97.5;
    expect(branches.filter(isOutsideIndia)).toEqual([]);
  });

  it('has no empty name and no stray punctuation', () => {
    expect(listNamesMatching(/^$|^\W|[\s,-]$|\s[\s,.)]/)).toEqual([]);
  });

  it('has no upper-case word longer than an acronym', () => {
    expect(listNamesMatching(/[A-Z]{8}/)).toEqual([]);
  });

  it('ends the name of every head office in H.O. or G.P.O.', () => {
    const headOffices = postOffices.filter((office) => office.officeKind === 'head');
    expect(listNamesMatching(/ (H|G\.P)\.O\.$/, headOffices)).toHaveLength(headOffices.length);
  });

  it('has no sub or branch office suffix', () => {
    expect(listNamesMatching(/ [BS]\.?O\.?$/i, postOffices)).toEqual([]);
  });

  it('is ASCII, which Hermes stores at one byte a character', () => {
    expect(shardJsons.filter((shardJson) => /[^ -~]/.test(shardJson))).toHaveLength(0);
  });

  it('is smaller than 8 MB', () => {
    expect(shardJsons.join('').length).toBeLessThan(8_000_000);
  });
});
