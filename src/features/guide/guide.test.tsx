import { HREFS } from '@/features/navigation';

import { enterText, pressButton, pressControl, renderApp, screen } from '../../../tests/support';

const SEARCH_LABEL = 'Search the rules and forms';

describe('sections', () => {
  it.each(['Saving', 'Taking money out', 'Tax, rates and sources'])(
    'has the group %s',
    async (name) => {
      await renderApp({ url: '/guide' });

      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    },
  );

  it('opens a section with its answer, detail and source', async () => {
    await renderApp({ url: '/guide' });
    await pressButton(/^Withdrawal/);

    expect(screen.getByText(/^Up to 50% for her education/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No loan' })).toBeOnTheScreen();
    expect(screen.getByText('Source: The 2019 Scheme, paragraph 8.')).toBeOnTheScreen();
  });

  it('fills in the bundled rate and its date', async () => {
    await renderApp({ url: '/guide/rateHistory' });

    expect(
      screen.getByText('The rate is 8.2% a year, confirmed through 31 Dec 2026.'),
    ).toBeOnTheScreen();
  });

  it('lists the rate history', async () => {
    await renderApp({ url: '/guide/rateHistory' });

    expect(screen.getByText('9.2%')).toBeOnTheScreen();
  });

  it.each([
    ['opening', 'Find a branch', '/branches'],
    ['tax', 'Get a tax statement', '/tax-statement'],
    ['rateHistory', 'Add or confirm a rate', HREFS.rates],
  ])('links %s through "%s"', async (sectionId, label, expectedPathname) => {
    await renderApp({ url: `/guide/${sectionId}` });
    await pressButton(label);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('falls back to the list for an unknown section', async () => {
    await renderApp({ url: '/guide/constructor' });

    expect(screen).toHavePathname('/guide');
  });
});

describe('search', () => {
  it('shows the passage that matches', async () => {
    await renderApp({ url: '/guide' });
    await enterText(SEARCH_LABEL, ' TWINS ');

    expect(screen.getByText(/^Twins or triplets in the first/)).toBeOnTheScreen();
  });

  it('hides a section without a match', async () => {
    await renderApp({ url: '/guide' });
    await enterText(SEARCH_LABEL, 'twins');

    expect(screen.queryByText('Deposits')).toBeNull();
  });

  it("accepts the iOS keyboard's curly apostrophe", async () => {
    await renderApp({ url: '/guide' });
    await enterText(SEARCH_LABEL, 'girl’s death');

    expect(screen.getByText('Premature closure')).toBeOnTheScreen();
  });

  it('finds a section by a synonym', async () => {
    await renderApp({ url: '/guide' });
    await enterText(SEARCH_LABEL, 'college');

    expect(screen.getByText('Withdrawal')).toBeOnTheScreen();
  });

  it.each(['150000', '₹1,50,000', '१५००००'])('finds the amount %s', async (query) => {
    await renderApp({ url: '/guide' });
    await enterText(SEARCH_LABEL, query);

    expect(screen.getByText('Deposits')).toBeOnTheScreen();
  });

  it('finds a form by its number', async () => {
    await renderApp({ url: '/guide' });
    await enterText(SEARCH_LABEL, 'sb7c');

    expect(screen.getByRole('link')).toHaveTextContent(/Loan\/withdrawal/);
  });

  it.each([
    ['without nukta or chandrabindu', 'जुडवां', 'खाता खोलना'],
    ['in English', 'withdrawal', 'निकासी'],
    ['in Latin letters', 'byaj', 'ब्याज'],
  ])('finds a Hindi section from a query %s', async (_, query, expectedTitle) => {
    await renderApp({ url: '/guide', prepareDevice: (device) => (device.languageCodes = ['hi']) });
    await enterText('नियम और फ़ॉर्म खोजें', query);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('hides a group without a match', async () => {
    await renderApp({ url: '/guide' });
    await enterText(SEARCH_LABEL, 'twins');

    expect(screen.queryByRole('heading', { name: 'Taking money out' })).toBeNull();
  });

  it('says when nothing matches', async () => {
    await renderApp({ url: '/guide' });
    await enterText(SEARCH_LABEL, 'zebra');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});

describe('forms', () => {
  it('lists five forms, each with its last-verified date', async () => {
    await renderApp({ url: '/guide' });

    expect(screen.getAllByText(/^Link last verified \d+ \w+ 2026$/)).toHaveLength(5);
  });

  it('opens the official page', async () => {
    const { device } = await renderApp({ url: '/guide' });
    await pressControl('link', /Nomination change/);

    expect(device.openedPages).toEqual(['https://www.indiapost.gov.in/banking-services/savings']);
  });

  it('asks for a connection when offline', async () => {
    const { device } = await renderApp({ url: '/guide' });
    device.setOnline(false);
    await pressControl('link', /Account opening/);

    expect(screen.getByText('Connect to open official page')).toBeOnTheScreen();
    expect(device.openedPages).toEqual([]);
  });

  it('asks for a connection when the browser rejects the page', async () => {
    const browser = { openPage: () => Promise.reject(new Error('No browser.')) };
    await renderApp({ url: '/guide', serviceOverrides: { browser } });
    await pressControl('link', /Account opening/);

    expect(screen.getByText('Connect to open official page')).toBeOnTheScreen();
  });
});
