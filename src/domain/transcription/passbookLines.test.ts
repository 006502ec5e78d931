import { describe, expect, it } from 'vitest';

import { parseLine, splitPastedLines } from './passbookLines';

function parsePaste(text: string) {
  return splitPastedLines(text)
    .map(parseLine)
    .map(({ date, amount }) => [date, amount]);
}

describe('splitPastedLines', () => {
  it.each([
    ['tabs and CRLF', '3/4/2019\t5000\r\n4/5/2019\t1,50,000\r\n'],
    ['line breaks replaced by spaces', '03042019 5000 04052019 150000'],
    ['quoted CSV with a heading', 'Date,Amount\n03-04-19,5000\n04-05-19,"1,50,000"'],
    ['blank lines', '\n\n03.04.2019 5000.00\n\n04.05.2019 1,50,000.00\n'],
    ['currency marks', '3 Apr 2019 - Rs. 5,000/-\n04-May-2019: ₹1,50,000'],
    ['Devanagari digits', '३/४/२०१९ ५०००\n४/५/२०१९ १५००००'],
    ['a word between an amount and the next date', '3/4/19 5000.00 INR 04/05/19 150000.00 INR'],
    ['written-out dates', '3rd April, 2019 5000\n04MAY2019 150000'],
    ['ISO dates', '2019-04-03;5000\n2019-05-04;150000'],
  ])('reads %s', (_, text) => {
    expect(parsePaste(text)).toEqual([
      ['2019-04-03', 5_000],
      ['2019-05-04', 150_000],
    ]);
  });

  it('does not join a deposit and a balance column into one amount', () => {
    expect(parsePaste('3/4/2019\t100\t350')).toEqual([['2019-04-03', null]]);
  });

  it('does not read a negative amount as a deposit', () => {
    expect(parsePaste('3/4/2019 -5000')).toEqual([['2019-04-03', null]]);
  });

  it('keeps an unreadable first line', () => {
    expect(splitPastedLines('3/4 5000\n4/5/2019 500')[0]?.dateText).toBe('3/4 5000');
  });

  it('finds no line in a partly typed date', () => {
    expect(splitPastedLines('03/04/201')).toEqual([]);
  });
});
