import {
  ASHA,
  buildAppData,
  buildDeposit,
  pressButton,
  pressControl,
  renderApp,
  screen,
  within,
} from '../../../../tests/support';

const DEPOSIT = buildDeposit(ASHA.id, '2026-03-03', 5_000);
const CONFIRMATION = { id: 'balance', profileId: ASHA.id, fy: '2025-26', amount: 600_000 };
const DEFAULTED_LABEL = 'Defaulted – see revival rules';

function buildAshaData(collections = {}) {
  return buildAppData({ profiles: [ASHA], ...collections });
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('year by year', () => {
  async function openYears(data, today?: string) {
    await renderApp({ url: '/profile/asha', data, today });
    await pressControl('radio', 'Year by year');
  }

  it("shows a year's opening, deposits, interest and closing", async () => {
    const deposits = [buildDeposit(ASHA.id, '2025-04-02', 150_000)];
    await openYears(buildAshaData({ deposits }));

    expect(getButton('2025-26')).toHaveTextContent(
      /Opening balance₹0Deposits₹1,50,000Interest₹12,300Closing balance₹1,62,300/,
    );
  });

  it('opens the revival screen from the Defaulted chip', async () => {
    await openYears(buildAshaData(), '2019-04-01');
    await pressButton(DEFAULTED_LABEL);

    expect(screen).toHavePathname('/profile/asha/revive');
  });

  it('shows a year that is not recorded without ₹0', async () => {
    await openYears(buildAshaData({ confirmedBalances: [CONFIRMATION] }));

    expect(getButton('2024-25')).toHaveTextContent(/Not recorded/);
    expect(getButton('2024-25')).not.toHaveTextContent(/₹/);
  });

  it.each([
    ['Confirmed', { confirmedBalances: [CONFIRMATION] }],
    [
      'Revived',
      { deposits: [buildDeposit(ASHA.id, '2026-06-01', 250, { revivedFys: ['2025-26'] })] },
    ],
  ])('marks a year as %s', async (label, collections) => {
    await openYears(buildAshaData(collections));

    expect(within(getButton('2025-26')).getByText(label)).toBeOnTheScreen();
  });
});

describe('year screen', () => {
  function openYear(fy: string, collections = {}, today?: string) {
    const data = buildAshaData({ deposits: [DEPOSIT], ...collections });
    return renderApp({ url: `/profile/asha/year?fy=${fy}`, data, today });
  }

  it('shows the closing balance and the figures that add up to it', async () => {
    await openYear('2025-26');

    expect(screen.getByText('₹5,034')).toBeOnTheScreen();
    expect(screen.getByText('₹34')).toBeOnTheScreen();
  });

  it("shows a month's lowest balance, rate and interest", async () => {
    await openYear('2025-26');

    expect(
      screen.getByLabelText('March 2026. Lowest balance ₹5,000 at 8.2% earns ₹34.17'),
    ).toBeOnTheScreen();
  });

  it('shows each month as a sentence when larger text leaves no room for columns', async () => {
    const data = buildAshaData({ deposits: [DEPOSIT] });
    await renderApp({ url: '/profile/asha/year?fy=2025-26', data, fontScale: 1.3 });

    expect(screen.getByText('Lowest balance ₹5,000 at 8.2% earns ₹34.17')).toBeOnTheScreen();
  });

  it('says how the sum is rounded', async () => {
    const deposits = [buildDeposit(ASHA.id, '2026-01-03', 5_000)];
    await openYear('2025-26', { deposits });

    expect(screen.getByText(/add up to ₹102\.50\..*: ₹103\.$/)).toBeOnTheScreen();
  });

  it('labels the months at an assumed rate', async () => {
    await openYear('2026-27', {}, '2027-03-10');

    expect(screen.getAllByText('8.2% assumed')).toHaveLength(2);
  });

  it('drops that label once the parent has entered the rate', async () => {
    const rateEntries = [{ id: 'rate', effectiveFrom: '2027-01-01', ratePercent: 8.2 }];
    await openYear('2026-27', { rateEntries }, '2027-03-10');

    expect(screen.queryByText(/assumed/)).toBeNull();
  });

  it('explains that the months leave out an amount brought forward', async () => {
    await openYear('2025-26', { confirmedBalances: [CONFIRMATION] });

    expect(screen.getByText(/^The interest below counts only/)).toBeOnTheScreen();
  });

  it('links to matching that year', async () => {
    await openYear('2025-26');
    await pressButton('Match this year');

    expect(screen).toHavePathnameWithParams('/profile/asha/match?fy=2025-26');
  });

  it('marks a year that is not recorded as missed', async () => {
    await openYear('2020-21', { confirmedBalances: [CONFIRMATION] });
    await pressControl('switch', 'This year was missed');

    expect(screen.getByText(DEFAULTED_LABEL)).toBeOnTheScreen();
  });

  it('removes that mark', async () => {
    const profiles = [{ ...ASHA, missedFys: ['2020-21'] }];
    await openYear('2020-21', { profiles, confirmedBalances: [CONFIRMATION] });
    await pressControl('switch', 'This year was missed');

    expect(screen.getByText('Not recorded')).toBeOnTheScreen();
  });

  it('says so when the link names no year of the account', async () => {
    await openYear('2099-00');

    expect(screen.getByText('No such year in this account')).toBeOnTheScreen();
  });
});
