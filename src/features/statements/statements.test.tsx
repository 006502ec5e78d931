import {
  ASHA,
  buildAppData,
  buildDeposit,
  DEMO_FAMILY,
  MEERA,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../../../tests/support';
import { readSheetRows } from '../../../tests/support/documents';

describe('account statement', () => {
  async function exportStatement(format: RegExp, data = DEMO_FAMILY) {
    const { device } = await renderApp({ url: `/profile/${ASHA.id}`, data });
    await pressButton('More options');
    await pressButton(/statement/i);
    await pressButton(format);
    return device.files.shared[0];
  }

  function buildDataWithName(name: string) {
    return { ...DEMO_FAMILY, profiles: [{ ...ASHA, name }, MEERA] };
  }

  it('lists every deposit in the workbook', async () => {
    const rows = readSheetRows((await exportStatement(/XLSX/)).content, 1);

    expect(rows.filter(([date]) => typeof date === 'number')).toHaveLength(102);
  });

  it('names the file after the daughter, without her punctuation', async () => {
    const { fileName } = await exportStatement(/PDF/, buildDataWithName('../आशा'));

    expect(fileName).toBe('Tanaya-statement-आशा-2027-01-10.pdf');
  });

  it.each([
    ['Asha', false],
    ['आशा', true],
  ])('for the name %s, embedding the Devanagari font is %s', async (name, expected) => {
    const { content } = await exportStatement(/PDF/, buildDataWithName(name));

    expect(String(content).includes('@font-face { font-family: devanagari')).toBe(expected);
  });
});

describe('tax statement', () => {
  const url = '/tax-statement';

  async function chooseFy(fy: string) {
    await pressButton(/^Financial year/);
    await pressControl('radio', fy);
  }

  it('shows the deduction of the chosen FY under its section', async () => {
    await renderApp({ url, data: DEMO_FAMILY });
    await chooseFy('2025-26');

    expect(screen.getByTestId('tax-deduction')).toHaveTextContent(
      'Deductible under Section 80C₹1,20,000',
    );
  });

  it('caps the deduction at ₹1,50,000', async () => {
    const deposits = [ASHA, MEERA].map(({ id }) => buildDeposit(id, '2026-04-04', 100_000));
    await renderApp({ url, data: { ...DEMO_FAMILY, deposits } });

    expect(screen.getByTestId('tax-deduction')).toHaveTextContent(
      'Deductible under Section 123₹1,50,000',
    );
  });

  it('shares the chosen FY', async () => {
    const { device } = await renderApp({ url, data: DEMO_FAMILY });
    await chooseFy('2025-26');
    await pressButton('Share statement');
    await pressButton(/XLSX/);

    expect(readSheetRows(device.files.shared[0].content)).toContainEqual(['Deductible', 120_000]);
  });

  it('masks the amounts while they are hidden', async () => {
    const settings = { ...DEMO_FAMILY.settings, amountsHidden: true };
    await renderApp({ url, data: { ...DEMO_FAMILY, settings } });

    expect(screen.queryByText('₹50,000')).not.toBeOnTheScreen();
  });

  it('has nothing to share for an FY without deposits', async () => {
    await renderApp({ url, data: buildAppData({ profiles: [ASHA] }) });

    expect(screen.getByText('No deposits recorded in 2026-27')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share statement' })).not.toBeOnTheScreen();
  });

  it('offers to add a daughter when there is no profile', async () => {
    await renderApp({ url });
    await pressButton('Add daughter');

    expect(screen).toHavePathname('/profile/new');
  });
});
