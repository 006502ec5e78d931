import { describe, expect, it } from 'vitest';

import { OFFICIAL_RATES } from '@/data/rates';
import { addMonths, computeTaxSummary } from '@/domain';

import {
  ASHA,
  buildDeposit,
  DEMO_FAMILY,
  DEMO_TODAY,
  MEERA,
  MEERA_DEPOSITS,
} from '../../../dev/demoFamily';
import { createDocumentLocale, summarizeAccounts } from '../../../tests/support/documents';
import { buildAccountStatement } from './buildAccountStatement';
import { buildTaxStatement } from './buildTaxStatement';

const locale = createDocumentLocale();
const BROUGHT_FORWARD = [{ id: 'balance', profileId: MEERA.id, fy: '2025-26', amount: 900_000 }];

/** Returns the rows of `table` as objects keyed by column title. */
function listRows({ columns }) {
  return columns[0].cells.map((_, index) =>
    Object.fromEntries(columns.map(({ title, cells }) => [title, cells[index]])),
  );
}

function getFigures(document) {
  return Object.fromEntries(document.figures.map(({ label, amount }) => [label, amount]));
}

describe('buildAccountStatement', () => {
  function buildStatement(collections = {}, today = DEMO_TODAY) {
    const data = { profiles: [MEERA], deposits: MEERA_DEPOSITS, ...collections };
    return buildAccountStatement(summarizeAccounts(data, today)[0], [], locale);
  }

  function findYear(document, fy) {
    return listRows(document.tables[0]).find((row) => row['Financial year'] === fy);
  }

  it('states accrued interest apart from the balance', () => {
    expect(getFigures(buildStatement())).toEqual({
      'Estimated balance': 923_404,
      'Deposits recorded': 550_000,
      'Interest credited': 373_404,
      'Earned, not credited': 56_789,
    });
  });

  it("does not show the current FY's interest as ₹0", () => {
    expect(findYear(buildStatement(), '2026-27').Interest).toBe('—');
  });

  it('marks a defaulted FY', () => {
    expect(findYear(buildStatement(), '2020-21')).toMatchObject({
      Status: 'Defaulted',
      Deposit: 0,
    });
  });

  it('shows an adjustment in its own column', () => {
    const statement = buildStatement({ deposits: [], confirmedBalances: BROUGHT_FORWARD });

    expect(findYear(statement, '2025-26')).toMatchObject({
      Deposit: '—',
      Interest: '—',
      'Brought forward': 900_000,
      Closing: 900_000,
    });
  });

  it('shows an FY that is not recorded as neither defaulted nor ₹0', () => {
    const statement = buildStatement({ deposits: [], confirmedBalances: BROUGHT_FORWARD });

    expect(findYear(statement, '2020-21')).toMatchObject({
      Status: 'Not recorded',
      Opening: '—',
      Deposit: '—',
      Closing: '—',
    });
  });

  it('leaves the balance unknown in a missed FY after FYs that are not recorded', () => {
    const profiles = [{ ...MEERA, missedFys: ['2020-21'] }];
    const statement = buildStatement({
      profiles,
      deposits: [],
      confirmedBalances: BROUGHT_FORWARD,
    });

    expect(findYear(statement, '2020-21')).toMatchObject({ Deposit: 0, Closing: '—' });
  });

  it('names the FYs that arrears paid', () => {
    const revivedFys = ['2020-21', '2021-22'];
    const deposits = [buildDeposit(MEERA.id, '2026-05-02', 500, { revivedFys })];

    expect(listRows(buildStatement({ deposits }).tables[1])).toEqual([
      {
        Date: '2026-05-02',
        Entry: 'Arrears for 2020-21, 2021-22',
        'Paid by': 'Cash',
        Deposit: 500,
      },
    ]);
  });

  it('lists a withdrawal in its own column', () => {
    const withdrawals = [{ id: 'fees', profileId: MEERA.id, date: '2026-10-01', amount: 200_000 }];

    expect(listRows(buildStatement({ withdrawals }).tables[1]).at(-1)).toMatchObject({
      Deposit: '',
      Withdrawal: 200_000,
    });
  });

  it('has no table of entries for an account without any', () => {
    expect(buildStatement({ deposits: [] }).tables.map(({ title }) => title)).toEqual([
      'Year by year',
    ]);
  });

  it('says when a rate is assumed', () => {
    const { notes } = buildStatement({}, addMonths(OFFICIAL_RATES.confirmedThrough, 3));

    expect(notes).toContainEqual(expect.stringMatching(/^The rate from .+ is not confirmed/));
  });

  it('gives a closed account its closing date', () => {
    const { details } = buildStatement({
      profiles: [{ ...MEERA, accountCloseDate: '2026-10-01' }],
    });

    expect(details).toContainEqual({ label: 'Closed on', type: 'date', value: '2026-10-01' });
  });

  it('has no accrued interest after maturity', () => {
    expect(Object.keys(getFigures(buildStatement({}, '2036-03-04')))).not.toContain(
      'Earned, not credited',
    );
  });
});

describe('buildTaxStatement', () => {
  function buildStatement(fy, collections = {}) {
    const summary = computeTaxSummary(summarizeAccounts({ ...DEMO_FAMILY, ...collections }), fy);
    return buildTaxStatement(summary, DEMO_TODAY, locale);
  }

  it("lists each deposit under its daughter's name", () => {
    const rows = listRows(buildStatement('2025-26').tables[1]);

    expect(rows.map((row) => row.Daughter)).toEqual([...Array(12).fill('Asha'), 'Meera']);
  });

  it('shows a daughter whose FY is not recorded without an amount', () => {
    const deposits = [buildDeposit(ASHA.id, '2025-04-03', 5_000)];
    const { tables } = buildStatement('2025-26', { deposits, confirmedBalances: BROUGHT_FORWARD });

    expect(listRows(tables[0]).map((row) => row['Total deposited'])).toEqual([
      5_000,
      'Not recorded',
    ]);
  });

  it('omits the account ending when no daughter has one', () => {
    const { tables } = buildStatement('2016-17');

    expect(listRows(tables[0])).toEqual([{ Daughter: 'Meera', 'Total deposited': 60_000 }]);
  });

  it("omits the user's private notes", () => {
    expect(JSON.stringify(buildStatement('2026-27'))).not.toContain('From Nani');
  });

  it('carries the old-regime note', () => {
    expect(buildStatement('2025-26').notes[0]).toMatch(/Section 80C.+only in the old tax regime/);
  });
});
