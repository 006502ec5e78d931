import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { read } from 'xlsx';

import { formatRupees } from '@/domain';

import { createDocumentLocale, readSheet, readSheetRows } from '../../../tests/support/documents';
import { renderHtml } from './renderHtml';
import { renderXlsx } from './renderXlsx';
import type { DocumentColumn, ExportDocument } from './types';

const locale = createDocumentLocale();

/** In a worksheet, the cells of `column` start at B4. */
function buildDocument(column: Omit<DocumentColumn, 'title'>): ExportDocument {
  const labels = column.cells.map((_, index) => `Row ${index}`);
  const columns: DocumentColumn[] = [
    { title: 'Label', type: 'text', cells: labels },
    { title: 'Value', ...column },
  ];
  const tables = [{ title: 'Table', columns }];
  return { fileNameParts: [], title: 'Title', details: [], figures: [], tables, notes: [] };
}

describe('renderXlsx', () => {
  function renderSheet(column) {
    return readSheet(renderXlsx(buildDocument(column), locale));
  }

  it('stores an amount as a number that displays in Indian grouping', () => {
    const randomAmounts = fc.sample(fc.oneof(fc.nat(200_000), fc.nat(999_999_999)));
    const amounts = [0, 999, 99_999, 100_000, 9_999_999, 10_000_000, ...randomAmounts];
    const sheet = renderSheet({ type: 'amount', cells: amounts });

    expect(amounts.map((_, index) => sheet[`B${index + 4}`])).toMatchObject(
      amounts.map((amount) => ({ t: 'n', v: amount, w: formatRupees(amount) })),
    );
  });

  it.each([
    [-877, '"₹"##0'],
    [-856_625, String.raw`"₹"#\,##\,##0`],
  ])('formats %i without a condition, which would lose its sign', (amount, expectedFormat) => {
    const { B4 } = renderSheet({ type: 'amount', cells: [amount] });

    expect(B4).toMatchObject({ v: amount, z: expectedFormat });
  });

  it('stores a date as a whole serial number', () => {
    expect(renderSheet({ type: 'date', cells: ['2027-01-10'] }).B4.v).toBe(46_397);
  });

  it('writes a total as a formula with its cached value', () => {
    const { B7 } = renderSheet({ type: 'amount', cells: [100, 'Not recorded', 50], total: 'sum' });

    expect(B7).toMatchObject({ f: 'SUM(B4:B6)', v: 150 });
  });

  it('sizes a column to its total', () => {
    const sheet = renderSheet({ type: 'amount', cells: [90_000, 90_000], total: 'sum' });

    expect(sheet['!cols'][1].width).toBeGreaterThan('₹1,80,000'.length);
  });

  it.each(['=1+1', '+91', '@SUM(A1)', '<b>', 'A & B', '../x', '0042', '_x0041_', 'आशा 🌸', 'a\nb'])(
    'keeps %j as text',
    (text) => {
      const { t, v, f } = renderSheet({ type: 'prose', cells: [text] }).B4;

      expect({ t, v, f }).toEqual({ t: 's', v: text, f: undefined });
    },
  );

  it.each(['a\uD83Db', 'a\uFFFFb'])('replaces the character that XML forbids in %j', (text) => {
    expect(renderSheet({ type: 'prose', cells: [text] }).B4.v).toBe('a\uFFFDb');
  });

  it('writes text to the shared string table', () => {
    const content = renderXlsx(buildDocument({ type: 'text', cells: ['Asha'] }), locale);

    expect(read(content).Strings.map(({ t }) => t)).toContain('Asha');
  });

  it('ends with the disclaimer', () => {
    const rows = readSheetRows(renderXlsx(buildDocument({ type: 'text', cells: ['a'] }), locale));

    expect(rows.slice(-2).join(' ')).toBe(locale.t('common.notAffiliated'));
  });
});

describe('renderHtml', () => {
  function renderText(text) {
    const details = [{ label: 'Name', type: 'text' as const, value: text }];
    const document = { ...buildDocument({ type: 'prose', cells: [text] }), details };
    return renderHtml(document, locale, async () => '');
  }

  it('shows markup as text', async () => {
    expect(await renderText('<b>A & B</b>')).toContain('>&lt;b&gt;A &amp; B&lt;/b&gt;<');
  });

  it('has the same tags whatever the text', async () => {
    const listTags = (html) => html.match(/<[^>]*>/g);
    const expectedTags = listTags(await renderText('Asha'));

    await fc.assert(
      fc.asyncProperty(fc.string(), async (text) => {
        expect(listTags(await renderText(text))).toEqual(expectedTags);
      }),
    );
  });

  it('refers to no network address', async () => {
    expect(await renderText('Asha')).not.toMatch(/https?:|\/\/|href=|src=/);
  });

  it('includes the disclaimer', async () => {
    expect(await renderText('Asha')).toContain(locale.t('common.notAffiliated'));
  });
});
