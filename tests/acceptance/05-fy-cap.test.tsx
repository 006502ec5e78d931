import {
  ASHA,
  buildAppData,
  buildDeposit,
  enterText,
  pressButton,
  renderApp,
  screen,
} from '../support';

it('blocks ₹5,000 with the cap message when ₹1,48,000 is recorded this FY', async () => {
  const deposits = [buildDeposit(ASHA.id, '2026-04-03', 148_000)];
  const data = buildAppData({ profiles: [ASHA], deposits });
  const { readStoredData } = await renderApp({ url: '/profile/asha', data });

  await pressButton('Add deposit');
  await enterText('Amount', '5000');
  await pressButton('Save');

  expect(
    screen.getByText(
      'That takes her total over the ₹1,50,000 limit for 2026-27. Up to ₹2,000 still fits.',
    ),
  ).toBeOnTheScreen();
  expect((await readStoredData()).deposits).toEqual(deposits);
});
