import { pressButton, renderApp } from '../support';
import { readSheetRows } from '../support/documents';

const LEDGER_URL = '/ledger?amount=150000&mode=yearly&startFy=2026-27&rate=8.2';

async function exportLedger(format: RegExp) {
  await pressButton('Export');
  await pressButton(format);
}

describe('exports', () => {
  it('opens the share sheet for XLSX, then for PDF', async () => {
    const { device } = await renderApp({ url: LEDGER_URL });
    await exportLedger(/XLSX/);
    await exportLedger(/PDF/);

    expect(device.files.shared).toMatchObject([
      { fileType: 'xlsx', fileName: 'Tanaya-ledger-150000-yearly-2026-27.xlsx' },
      { fileType: 'pdf', fileName: 'Tanaya-ledger-150000-yearly-2026-27.pdf' },
    ]);
  });

  it('writes 21 data rows to the XLSX file', async () => {
    const { device } = await renderApp({ url: LEDGER_URL });
    await exportLedger(/XLSX/);

    const rows = readSheetRows(device.files.shared[0].content);
    const dataRows = rows.filter(([year]) => typeof year === 'number');
    expect(dataRows).toHaveLength(21);
    expect(dataRows.at(-1)).toEqual([21, '2046-47', 6_637_825, 0, 544_302, 7_182_127]);
  });

  it('writes 21 data rows to the PDF', async () => {
    const { device } = await renderApp({ url: LEDGER_URL });
    await exportLedger(/PDF/);

    const dataRows = String(device.files.shared[0].content).match(/<tr class="data">.*<\/tr>/g);
    expect(dataRows).toHaveLength(21);
    expect(dataRows.at(-1)).toContain('₹71,82,127');
  });
});
