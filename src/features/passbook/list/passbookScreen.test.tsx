import {
  ASHA,
  buildAppData,
  DEMO_FAMILY,
  MEERA,
  pressButton,
  renderApp,
  screen,
} from '../../../../tests/support';

describe('profiles list', () => {
  it('shows the family total', async () => {
    await renderApp({ url: '/passbook', data: DEMO_FAMILY });

    expect(screen.getByText('₹16,02,103')).toBeOnTheScreen();
  });

  it.each([
    ['Asha', /8 years · opened 3 Aug 2018.*₹6,78,699.*Minimum paid.*₹1,00,000 room left/],
    ['Meera', /18 years · opened 4 Mar 2015.*₹9,23,404.*2 years missed.*₹250 due by 31 Mar/],
  ])("shows %s's age, opening date, balance and status", async (name, expected) => {
    await renderApp({ url: '/passbook', data: DEMO_FAMILY });

    expect(screen.getByRole('button', { name })).toHaveTextContent(expected);
  });

  it('shows money brought forward under its own label', async () => {
    const confirmedBalances = [{ id: 'balance', profileId: ASHA.id, fy: '2025-26', amount: 600 }];
    const data = buildAppData({ profiles: [ASHA], confirmedBalances });
    await renderApp({ url: '/passbook', data });

    expect(screen.getByText('Brought forward')).toBeOnTheScreen();
  });

  it('leaves a closed account out of the family total', async () => {
    const profiles = [ASHA, { ...MEERA, accountCloseDate: '2026-11-20' }];
    await renderApp({ url: '/passbook', data: { ...DEMO_FAMILY, profiles } });

    expect(screen.getByText('Saved for 1 daughter')).toBeOnTheScreen();
  });

  it.each([
    ['2030-03-04', /Deposits over.*matures on 4 Mar 2036/],
    ['2036-03-04', /Matured on 4 Mar 2036/],
  ])('shows the finished state of an account on %s', async (today, expected) => {
    await renderApp({ url: '/passbook', data: DEMO_FAMILY, today });

    expect(screen.getByRole('button', { name: 'Meera' })).toHaveTextContent(expected);
  });

  it('offers to restore a backup when empty', async () => {
    await renderApp({ url: '/passbook' });
    await pressButton('Restore from a backup');

    expect(screen).toHavePathname('/settings/backup');
  });
});

describe('hidden amounts', () => {
  /** Any amount but the scheme's own minimum and maximum. */
  const PRIVATE_AMOUNT_PATTERN = /₹(?!250\b|1,50,000)\d/;

  it('masks the list with one tap', async () => {
    await renderApp({ url: '/passbook', data: DEMO_FAMILY });
    await pressButton('Hide amounts');

    expect(screen.queryAllByText(PRIVATE_AMOUNT_PATTERN)).toEqual([]);
  });

  it.each(['/profile/asha', '/profile/asha/year?fy=2025-26'])('masks %s', async (url) => {
    const settings = { ...DEMO_FAMILY.settings, amountsHidden: true };
    await renderApp({ url, data: { ...DEMO_FAMILY, settings } });

    expect(screen.getAllByText('₹••••')).not.toHaveLength(0);
    expect(screen.queryAllByText(PRIVATE_AMOUNT_PATTERN)).toEqual([]);
  });
});
