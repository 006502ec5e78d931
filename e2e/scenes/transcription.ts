import { ASHA, ASHA_DEPOSITS, buildAppData, buildProfile, DEMO_FAMILY } from '../../dev/demoFamily';
import type { Scene } from '../support/scene';

type SceneContext = Parameters<NonNullable<Scene['prepare']>>[0];

const OVERVIEW_URL = '/profile/asha/copy';
const BALANCE_URL = '/profile/asha/copy-balance';
const REPEAT_URL = '/profile/asha/copy-repeat';
const LINES_URL = '/profile/asha/copy-lines';

const WITHOUT_RECORDS = buildAppData({ profiles: [ASHA] });
const WITH_BALANCE = buildAppData({
  profiles: [ASHA],
  confirmedBalances: [{ id: 'balance', profileId: ASHA.id, fy: '2025-26', amount: 628_699 }],
});
const WITH_LONG_NAME = buildAppData({
  profiles: [buildProfile({ ...ASHA, name: 'Lakshmipriya Venkatanarasimharajuvaripet' })],
  deposits: ASHA_DEPOSITS,
});

const VALID_LINES = '3/8/2018 1000\n5/9/2018 2500\n4/4/2019 150000\n2/4/2020 60000';
const INVALID_LINES = `${VALID_LINES}\n31/2/2021 500\n5/5/2019 50\n6/6/2021 275\n2/4/2020 60000`;

function enterRepeatAmount({ t, enterText }: SceneContext, amountText = '5000') {
  return enterText(t('transcription.repeat.amount'), amountText);
}

async function pressPreview(context: SceneContext, count: number, amountText?: string) {
  await enterRepeatAmount(context, amountText);
  await context.pressButton(context.t('transcription.repeat.preview', { count }));
}

async function openPreview(context: SceneContext, count: number, amountText?: string) {
  await pressPreview(context, count, amountText);
  await context.page.getByRole('checkbox').first().waitFor();
  // Save is disabled for the length of a double tap. A timer in the page fires after the app's.
  await context.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));
}

function enterDate({ t, enterText }: SceneContext, text: string) {
  return enterText(t('transcription.batch.date'), text);
}

function pressSave({ t, pressButton }: SceneContext, count: number) {
  return pressButton(t('transcription.repeat.save', { count }));
}

const OVERVIEW_SCENES: Scene[] = [
  { name: 'transcription-overview-empty', url: OVERVIEW_URL, data: WITHOUT_RECORDS },
  { name: 'transcription-overview-long-name', url: OVERVIEW_URL, data: WITH_LONG_NAME },
  { name: 'transcription-overview-balance-saved', url: OVERVIEW_URL, data: WITH_BALANCE },
  { name: 'transcription-overview-matured', url: '/profile/meera/copy', today: '2037-01-10' },
];

const BALANCE_SCENES: Scene[] = [
  { name: 'transcription-balance-empty', url: BALANCE_URL, data: WITHOUT_RECORDS },
  {
    name: 'transcription-balance-too-high',
    url: BALANCE_URL,
    prepare: ({ page }) => page.getByRole('textbox').fill('6286990'),
  },
  {
    name: 'transcription-balance-invalid',
    url: BALANCE_URL,
    data: WITHOUT_RECORDS,
    prepare: ({ t, pressButton }) => pressButton(t('transcription.balance.save')),
  },
];

const REPEAT_SCENES: Scene[] = [
  { name: 'transcription-repeat-empty', url: REPEAT_URL, data: WITHOUT_RECORDS },
  {
    name: 'transcription-repeat-filled',
    url: REPEAT_URL,
    data: WITHOUT_RECORDS,
    prepare: enterRepeatAmount,
  },
  {
    name: 'transcription-repeat-invalid',
    url: REPEAT_URL,
    data: WITHOUT_RECORDS,
    prepare: (context) => pressPreview(context, 102, '275'),
  },
  {
    name: 'transcription-repeat-yearly',
    url: REPEAT_URL,
    data: WITHOUT_RECORDS,
    async prepare(context) {
      await enterRepeatAmount(context, '150000');
      await context.pressControl('radio', context.t('common.mode.yearly'));
    },
  },
  {
    name: 'transcription-repeat-no-dates',
    url: REPEAT_URL,
    data: WITH_BALANCE,
    today: '2026-04-02',
    prepare: enterRepeatAmount,
  },
];

const PREVIEW_SCENES: Scene[] = [
  {
    name: 'transcription-preview-filled',
    url: REPEAT_URL,
    data: WITHOUT_RECORDS,
    async prepare(context) {
      await openPreview(context, 102);
      await context.page.getByRole('checkbox').nth(1).click();
    },
  },
  {
    name: 'transcription-preview-above-cap',
    url: REPEAT_URL,
    data: WITHOUT_RECORDS,
    async prepare(context) {
      await openPreview(context, 102, '14000');
      await pressSave(context, 102);
    },
  },
  {
    name: 'transcription-preview-recorded',
    url: REPEAT_URL,
    prepare: (context) => openPreview(context, 102),
  },
  {
    name: 'transcription-preview-edit',
    url: REPEAT_URL,
    data: WITHOUT_RECORDS,
    async prepare(context) {
      await openPreview(context, 102);
      await context.pressButton(/2018, ₹5,000/);
    },
  },
  {
    name: 'transcription-preview-failed-write',
    url: REPEAT_URL,
    data: WITH_BALANCE,
    areWritesFailing: true,
    async prepare(context) {
      await openPreview(context, 10);
      await pressSave(context, 10);
    },
  },
];

const LINES_SCENES: Scene[] = [
  { name: 'transcription-lines-empty', url: LINES_URL, data: WITHOUT_RECORDS },
  {
    name: 'transcription-lines-filled',
    url: LINES_URL,
    data: WITHOUT_RECORDS,
    async prepare(context) {
      await enterDate(context, VALID_LINES);
      await enterDate(context, '03042021');
    },
  },
  {
    name: 'transcription-lines-impossible-date',
    url: LINES_URL,
    data: WITH_BALANCE,
    async prepare(context) {
      await enterDate(context, VALID_LINES);
      await enterDate(context, '31022021');
    },
  },
  {
    name: 'transcription-lines-invalid',
    url: LINES_URL,
    data: WITHOUT_RECORDS,
    async prepare(context) {
      await enterDate(context, INVALID_LINES);
      await context.pressButton(context.t('common.save'));
    },
  },
  {
    name: 'transcription-lines-edit',
    url: LINES_URL,
    data: WITHOUT_RECORDS,
    async prepare(context) {
      await enterDate(context, VALID_LINES);
      await context.pressButton('₹1,50,000');
    },
  },
  {
    name: 'transcription-lines-duplicates',
    url: LINES_URL,
    data: DEMO_FAMILY,
    async prepare(context) {
      await enterDate(context, '5/1/2027 5000\n8/1/2027 500');
      await context.pressButton(context.t('common.save'));
    },
  },
  {
    name: 'transcription-lines-discard',
    url: LINES_URL,
    data: WITHOUT_RECORDS,
    async prepare(context) {
      await enterDate(context, VALID_LINES);
      await context.pressButton(context.t('common.close'));
    },
  },
];

export const TRANSCRIPTION_SCENES: Scene[] = [
  ...OVERVIEW_SCENES,
  ...BALANCE_SCENES,
  ...REPEAT_SCENES,
  ...PREVIEW_SCENES,
  ...LINES_SCENES,
];
