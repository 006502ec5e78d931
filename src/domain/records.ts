import * as z from 'zod';

import { formatFy, getFyOfDate, getFyStartYear, getQuarterStart } from './financialYear';
import { isValidRate } from './interest';
import { MAX_RUPEES } from './money';
import { DEPOSIT_MODES, getMaximumPlanAmount } from './planLedger';
import { DEPOSIT_STEP, FY_MAXIMUM, MINIMUM_DEPOSIT, SCHEME_START_DATE } from './scheme';

export const NAME_MAX_LENGTH = 40;
export const BRANCH_NAME_MAX_LENGTH = 80;
export const NOTE_MAX_LENGTH = 200;
export const EARLIEST_DATE = '1990-01-01';
const LATEST_DATE = '2199-12-31';

export const PAYMENT_METHODS = ['cash', 'cheque', 'online'] as const;
export const REMINDER_LEAD_DAYS = [30, 15, 7] as const;
export const REMINDER_DAYS_OF_MONTH = [1, 2, 3, 4] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

const idSchema = z.string().min(1).max(64);
const dateSchema = z.iso
  .date()
  .refine((date) => date >= EARLIEST_DATE && date <= LATEST_DATE, 'date is out of range');
const timestampSchema = z.iso.datetime({ offset: true });
const fySchema = z
  .string()
  .regex(/^2[01]\d\d-\d\d$/)
  .refine((fy) => fy === formatFy(getFyStartYear(fy)), 'fy must span consecutive years');
const rateSchema = z.number().refine(isValidRate, 'rate is out of range');
const noteSchema = z.string().max(NOTE_MAX_LENGTH).optional();

const profileSchema = z
  .object({
    id: idSchema,
    name: z.string().max(NAME_MAX_LENGTH).regex(/\S/),
    dob: dateSchema,
    accountOpenDate: dateSchema.refine(
      (date) => date >= SCHEME_START_DATE,
      `accountOpenDate must not precede ${SCHEME_START_DATE}`,
    ),
    accountCloseDate: dateSchema.optional(),
    accountSuffix: z
      .string()
      .regex(/^\d{4}$/)
      .optional(),
    branchName: z.string().max(BRANCH_NAME_MAX_LENGTH).optional(),
    tenthPassed: z.boolean(),
    /** FYs without recorded deposits that the user marked as missed. */
    missedFys: z.array(fySchema).optional(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    ({ accountOpenDate, accountCloseDate }) =>
      accountCloseDate === undefined || accountCloseDate > accountOpenDate,
    { path: ['accountCloseDate'], error: 'accountCloseDate must follow accountOpenDate' },
  );

export const depositSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    amount: z.int().min(DEPOSIT_STEP).max(FY_MAXIMUM).multipleOf(DEPOSIT_STEP),
    date: dateSchema,
    method: z.enum(PAYMENT_METHODS),
    note: noteSchema,
    fy: z.string(),
    /** The defaulted FYs whose arrears this deposit pays. */
    revivedFys: z.array(fySchema).optional(),
    createdAt: timestampSchema,
  })
  .refine((deposit) => deposit.fy === getFyOfDate(deposit.date), {
    path: ['fy'],
    error: 'fy must be the financial year of date',
  });

const withdrawalSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  amount: z.int().min(1).max(MAX_RUPEES),
  date: dateSchema,
  note: noteSchema,
});

const confirmedBalanceSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  fy: fySchema,
  amount: z.int().min(0).max(MAX_RUPEES),
});

export const planSchema = z
  .object({
    id: idSchema,
    profileId: idSchema.optional(),
    amount: z.int().min(MINIMUM_DEPOSIT).multipleOf(DEPOSIT_STEP),
    mode: z.enum(DEPOSIT_MODES),
    startFy: fySchema,
    rate: rateSchema,
    createdAt: timestampSchema,
  })
  .refine((plan) => plan.amount <= getMaximumPlanAmount(plan.mode), {
    path: ['amount'],
    error: 'amount exceeds the maximum of mode',
  });

const rateEntrySchema = z.object({
  id: idSchema,
  effectiveFrom: dateSchema.refine(
    (date) => date === getQuarterStart(date),
    'effectiveFrom must be the first day of a quarter',
  ),
  ratePercent: rateSchema,
});

const reminderFields = {
  id: idSchema,
  profileId: idSchema,
  enabled: z.boolean(),
  scheduledIds: z.array(z.string()),
};

const reminderSchema = z.discriminatedUnion('kind', [
  z.object({
    ...reminderFields,
    kind: z.literal('annual'),
    leadDays: z.literal(REMINDER_LEAD_DAYS),
  }),
  z.object({
    ...reminderFields,
    kind: z.literal('monthly'),
    dayOfMonth: z.literal(REMINDER_DAYS_OF_MONTH),
  }),
  z.object({ ...reminderFields, kind: z.literal('fyStart') }),
]);

const settingsSchema = z.object({
  disclaimerAccepted: z.boolean(),
  defaultRate: rateSchema,
  theme: z.enum(THEME_SETTINGS),
  branchDataVersion: z.string(),
  /** An ISO 639 code. Absent or unknown, the app follows the device. */
  language: z.string().max(8).optional(),
  amountsHidden: z.boolean(),
  /** `checksum` identifies the records that the backup holds. */
  lastBackup: z.object({ createdAt: timestampSchema, checksum: z.string() }).optional(),
});

export const appDataSchema = z.object({
  profiles: z.array(profileSchema),
  deposits: z.array(depositSchema),
  withdrawals: z.array(withdrawalSchema),
  confirmedBalances: z.array(confirmedBalanceSchema),
  plans: z.array(planSchema),
  rateEntries: z.array(rateEntrySchema),
  reminders: z.array(reminderSchema),
  settings: settingsSchema,
});

export type Profile = z.infer<typeof profileSchema>;
export type Deposit = z.infer<typeof depositSchema>;
export type Withdrawal = z.infer<typeof withdrawalSchema>;
export type ConfirmedBalance = z.infer<typeof confirmedBalanceSchema>;
export type Plan = z.infer<typeof planSchema>;
export type RateEntry = z.infer<typeof rateEntrySchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type AppData = z.infer<typeof appDataSchema>;
export type PaymentMethod = Deposit['method'];
export type ThemeSetting = Settings['theme'];

export type CollectionName = keyof AppData;
export type ListName = Exclude<CollectionName, 'settings'>;

export const COLLECTION_NAMES = appDataSchema.keyof().options;
export const LIST_NAMES = COLLECTION_NAMES.filter((name) => name !== 'settings');
