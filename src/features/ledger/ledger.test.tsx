import { act, flushUpdates, getTab, pressButton, renderApp, screen } from '../../../tests/support';
import { readSheet, readSheetRows } from '../../../tests/support/documents';

const LEDGER_URL = '/ledger?amount=150000&mode=yearly&startFy=2026-27&rate=8.2';

const mockOnXlsxLoad = jest.fn();
jest.mock('xlsx/dist/xlsx.mini.min.js', () => {
  mockOnXlsxLoad();
  return jest.requireActual('xlsx/dist/xlsx.mini.min.js');
});

async function exportLedger(format: RegExp) {
  await pressButton('Export');
  await pressButton(format);
}

// A module is evaluated once in a test file, so this test precedes every other XLSX export.
it('evaluates SheetJS only at the first XLSX export', async () => {
  await renderApp({ url: LEDGER_URL });
  await exportLedger(/PDF/);
  expect(mockOnXlsxLoad).not.toHaveBeenCalled();

  await exportLedger(/XLSX/);
  expect(mockOnXlsxLoad).toHaveBeenCalledTimes(1);
});

describe('table', () => {
  it.each(['₹22,50,000', '₹49,32,127', '₹71,82,127'])('shows the total %s', async (total) => {
    await renderApp({ url: LEDGER_URL });

    expect(screen.getByText(total)).toBeOnTheScreen();
  });

  it('reads a row as a sentence', async () => {
    await renderApp({ url: LEDGER_URL });

    expect(screen.getByTestId('ledger-row-2')).toHaveAccessibleName(
      'Year 2, 2027-28: opening ₹1,62,300, deposit ₹1,50,000, interest ₹25,609, closing ₹3,37,909.',
    );
  });

  it('marks the end of deposits after year 15', async () => {
    await renderApp({ url: LEDGER_URL });

    const texts = screen.getAllByText(/^(2040-41|2041-42|Deposits end\..*)$/);
    expect(texts[1]).toHaveTextContent('Deposits end. The balance keeps earning.');
  });

  it('says that it scrolls sideways when large text makes it too wide', async () => {
    await renderApp({ url: LEDGER_URL, fontScale: 2 });

    expect(screen.getByText(/^Swipe sideways/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

it('leads from an invalid link to the Calculator', async () => {
  await renderApp({ url: '/ledger?amount=13000&mode=monthly&startFy=2026-27&rate=8.2' });
  await pressButton('Go to Calculator');

  expect(getTab('Calculator')).toBeSelected();
});

describe('export', () => {
  it("writes the plan's inputs to the workbook", async () => {
    const { device } = await renderApp({ url: LEDGER_URL });
    await exportLedger(/XLSX/);

    expect(readSheetRows(device.files.shared[0].content).slice(1, 5)).toEqual([
      ['Deposit amount', 150_000],
      ['How often', 'Yearly'],
      ['Start year', '2026-27'],
      ['Interest rate', 0.082],
    ]);
  });

  it("links the workbook's totals to its rows", async () => {
    const { device } = await renderApp({ url: LEDGER_URL });
    await exportLedger(/XLSX/);

    expect(readSheet(device.files.shared[0].content)).toMatchObject({
      A12: { v: 1 },
      B7: { f: 'SUM(D12:D32)', v: 2_250_000 },
      B8: { f: 'SUM(E12:E32)', v: 4_932_127 },
      B9: { f: 'F32', v: 7_182_127 },
    });
  });

  it('names the file in Hindi', async () => {
    const { device } = await renderApp({
      url: LEDGER_URL,
      prepareDevice: (fakeDevice) => (fakeDevice.languageCodes = ['hi']),
    });
    await pressButton('एक्सपोर्ट');
    await pressButton(/XLSX/);

    expect(device.files.shared[0].fileName).toBe('तनया-लेजर-150000-हर-साल-2026-27.xlsx');
  });

  it.each([/XLSX/, /PDF/])('shows an error and shares nothing when %s fails', async (format) => {
    const { device } = await renderApp({ url: LEDGER_URL });
    device.files.areWritesFailing = true;
    await exportLedger(format);

    expect(screen.getByText(/^The file could not be saved/)).toBeOnTheScreen();
    expect(device.files.shared).toEqual([]);
  });

  it('shows an error when the share sheet does not open', async () => {
    const shareSheet = { shareFile: () => Promise.reject(new Error('No activity found.')) };
    await renderApp({ url: LEDGER_URL, serviceOverrides: { shareSheet } });
    await exportLedger(/PDF/);

    expect(screen.getByText('Sharing could not be opened. Try again.')).toBeOnTheScreen();
  });
});

describe('while a PDF is printing', () => {
  async function startPrinting() {
    let resolvePrint;
    const pdfPrinter = {
      printToFile: () => new Promise<string>((resolve) => (resolvePrint = resolve)),
    };
    const shareFile = jest.fn(async () => undefined);
    await renderApp({
      url: LEDGER_URL,
      serviceOverrides: { pdfPrinter, shareSheet: { shareFile } },
    });
    await exportLedger(/PDF/);

    async function finishPrinting() {
      act(() => resolvePrint('file:///cache/ledger.pdf'));
      await flushUpdates();
    }
    return { shareFile, finishPrinting };
  }

  it('shows progress', async () => {
    await startPrinting();

    expect(screen.getByText('Making the file…')).toBeOnTheScreen();
  });

  it('ignores the other format', async () => {
    const { shareFile, finishPrinting } = await startPrinting();
    await pressButton(/XLSX/);
    await finishPrinting();

    expect(shareFile.mock.calls).toMatchObject([[expect.any(String), { fileType: 'pdf' }]]);
  });

  it('shares nothing once the menu is closed', async () => {
    const { shareFile, finishPrinting } = await startPrinting();
    await pressButton('Close');
    await finishPrinting();

    expect(shareFile).not.toHaveBeenCalled();
  });
});
