import { buildAppData, buildProfile, pressTab, renderApp, screen } from '../support';

const PROFILE = buildProfile({
  id: 'asha',
  name: 'Asha',
  dob: '2017-01-10',
  accountOpenDate: '2025-04-01',
  tenthPassed: false,
});

describe('the Planner of a ten-year-old who has not passed 10th standard', () => {
  beforeEach(async () => {
    await renderApp({ today: '2027-01-10', data: buildAppData({ profiles: [PROFILE] }) });
    await pressTab('Planner');
  });

  it('says that she is not eligible', () => {
    expect(screen.getByText('Not eligible yet')).toBeOnTheScreen();
  });

  it('gives the date of her 18th birthday', () => {
    expect(screen.getByText(/^She turns 18 on 10 Jan 2035\./)).toBeOnTheScreen();
  });
});
