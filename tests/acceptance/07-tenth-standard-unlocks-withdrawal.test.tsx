import {
  buildAppData,
  buildDeposit,
  buildProfile,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../support';

const PROFILE = buildProfile({
  id: 'asha',
  name: 'Asha',
  dob: '2017-01-10',
  accountOpenDate: '2025-04-01',
  tenthPassed: false,
});
// At 8.2%, FY 2025-26 closes at ₹1,08,200.
const DEPOSIT = buildDeposit(PROFILE.id, '2025-04-01', 100_000);

describe("the Planner after a ten-year-old's 10th standard toggle is turned on", () => {
  beforeEach(async () => {
    const data = buildAppData({ profiles: [PROFILE], deposits: [DEPOSIT] });
    await renderApp({ url: '/planner', today: '2027-01-10', data });
    await pressButton(/Completed 10th standard\?/);
    await pressControl('switch', /10th standard completed/);
    await pressButton('Save');
  });

  it('says that she is eligible', () => {
    expect(screen.getByText('Eligible')).toBeOnTheScreen();
  });

  it("shows 50% of the previous FY's balance", () => {
    expect(screen.getByText('₹54,100')).toBeOnTheScreen();
  });
});
