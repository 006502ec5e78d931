import { describe, expect, it } from 'vitest';

import { includesEveryTerm, normalizeSearchText, splitSearchTerms } from './searchText';

function isMatch(text, query) {
  return includesEveryTerm(normalizeSearchText(text), splitSearchTerms(query));
}

describe('includesEveryTerm', () => {
  it.each([
    ['the start of a word', 'Withdrawal', 'withd'],
    ['words in any order', 'The yearly limit', 'limit yearly'],
    ['a word after a slash', 'Loan/withdrawal', 'withdrawal'],
    ['a word after a no-break space', '31\u00a0Dec', 'dec'],
    ['a form number typed with a space', 'SB-7C', 'sb 7c'],
    ['an empty query', 'Deposits', ' '],
  ])('matches %s', (_, text, query) => {
    expect(isMatch(text, query)).toBe(true);
  });

  it.each([
    ['the middle of a word', 'Marriage', 'age'],
    ['only some of the words', 'The yearly limit', 'monthly limit'],
  ])('does not match %s', (_, text, query) => {
    expect(isMatch(text, query)).toBe(false);
  });
});
