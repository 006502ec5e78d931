import type { Plan } from '@/domain';

import { ASHA, buildAppData, DEMO_FAMILY, MEERA } from '../../dev/demoFamily';
import type { Scene } from '../support/scene';

type SceneContext = Parameters<NonNullable<Scene['prepare']>>[0];

const BASE_PLAN = { startFy: '2026-27', rate: 8.2, createdAt: '2027-01-10T04:30:00.000Z' };
const PLANS: Plan[] = [
  { ...BASE_PLAN, id: 'plan-1', profileId: ASHA.id, amount: 5_000, mode: 'monthly' },
  { ...BASE_PLAN, id: 'plan-2', profileId: ASHA.id, amount: 150_000, mode: 'yearly' },
  { ...BASE_PLAN, id: 'plan-3', profileId: MEERA.id, amount: 60_000, mode: 'yearly', rate: 7.65 },
  { ...BASE_PLAN, id: 'plan-4', amount: 12_500, mode: 'monthly', startFy: '2028-29' },
];
const FAMILY_WITH_PLANS = { ...DEMO_FAMILY, plans: PLANS };
const FAMILY_WITH_LONG_NAME = {
  ...FAMILY_WITH_PLANS,
  profiles: [{ ...ASHA, name: 'Venkatalakshmi Subrahmanyam Krishnaswamy' }, MEERA],
};

async function enterAge({ page, t, enterText }: SceneContext, age: string) {
  await enterText(t('calculator.age.label'), age);
  await page.getByRole('textbox', { name: t('calculator.age.label') }).blur();
}

async function enterGoal({ t, pressButton, enterText }: SceneContext, target: string) {
  await pressButton(t('calculator.goal.title'));
  await enterText(t('calculator.goal.target'), target);
}

function openSaveSheet({ t, pressButton }: SceneContext) {
  return pressButton(t('plans.save.title'));
}

export const CALCULATOR_SCENES: Scene[] = [
  { name: 'calculator-first-use', data: buildAppData() },
  { name: 'calculator-with-age', prepare: (context) => enterAge(context, '2') },
  { name: 'calculator-age-warning', prepare: (context) => enterAge(context, '11') },
  { name: 'calculator-invalid-age', prepare: (context) => enterAge(context, '45') },
  {
    name: 'calculator-editing',
    prepare: async ({ t, pressControl, enterText }) => {
      await pressControl('radio', t('common.mode.monthly'));
      await enterText(t('calculator.deposit.label'), '7500');
    },
  },
  {
    name: 'calculator-invalid-amount',
    prepare: async ({ t, pressControl, enterText }) => {
      await pressControl('radio', t('common.mode.monthly'));
      await enterText(t('calculator.deposit.label'), '13000');
    },
  },
  {
    name: 'calculator-invalid-rate',
    prepare: ({ t, enterText }) => enterText(t('calculator.rate.label'), '25'),
  },
  {
    name: 'calculator-invalid-inflation',
    prepare: async ({ page, t, enterText }) => {
      await enterText(t('calculator.inflation.label'), '25');
      await page.getByText(t('calculator.assumptions.yearly')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'calculator-highest-rate',
    prepare: ({ t, enterText }) => enterText(t('calculator.rate.label'), '20'),
  },
  {
    name: 'calculator-year-selected',
    prepare: ({ page, t }) =>
      page.getByRole('slider', { name: t('calculator.chart.label') }).click({
        position: { x: 190, y: 90 },
      }),
  },
  {
    name: 'calculator-start-year',
    prepare: ({ t, pressButton }) => pressButton(t('calculator.startYear.label')),
  },
  { name: 'calculator-goal', prepare: (context) => enterGoal(context, '5000000') },
  { name: 'calculator-goal-empty', prepare: (context) => enterGoal(context, '') },
  { name: 'calculator-goal-unreachable', prepare: (context) => enterGoal(context, '10000000') },
  { name: 'plans-save', data: FAMILY_WITH_LONG_NAME, prepare: openSaveSheet },
  { name: 'plans-save-no-profile', data: buildAppData(), prepare: openSaveSheet },
  {
    name: 'plans-save-failed-write',
    areWritesFailing: true,
    prepare: async (context) => {
      await openSaveSheet(context);
      await context.page
        .getByRole('button', { name: context.t('common.save'), exact: true })
        .click();
    },
  },
  { name: 'plans-empty', url: '/plans' },
  { name: 'plans-filled', url: '/plans', data: FAMILY_WITH_LONG_NAME },
  {
    name: 'plans-deleted',
    url: '/plans',
    data: FAMILY_WITH_PLANS,
    prepare: ({ t, pressButton }) =>
      pressButton(
        t('plans.deletePlan', { plan: t('common.amountPerPeriod.monthly', { amount: '₹5,000' }) }),
      ),
  },
];
