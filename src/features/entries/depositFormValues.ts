import * as z from 'zod';

import {
  depositSchema,
  findLatestDeposit,
  formatNumber,
  getFyOfDate,
  keepValidRevivedFys,
  parseRupees,
  type Account,
  type Deposit,
  type IsoDate,
  type PaymentMethod,
} from '@/domain';

export interface DepositFormValues {
  amountText: string;
  /** `null` follows today, also when the form stays open past midnight. */
  chosenDate: IsoDate | null;
  method: PaymentMethod;
  note: string;
}

export type DepositPrefill = Partial<Pick<Deposit, 'amount' | 'date'>>;

const { amount: amountSchema, date: dateSchema } = depositSchema.shape;

const prefillSchema = z.object({
  amount: z.string().transform(parseRupees).pipe(amountSchema).optional().catch(undefined),
  date: dateSchema.optional().catch(undefined),
});

/** Reads the `amount` and `date` search parameters, and drops a malformed one. */
export function parseDepositPrefill(params: object): DepositPrefill {
  return prefillSchema.parse(params);
}

/** `fields` is the stored deposit, or what is known of a new one. */
export function toDepositFormValues(
  account: Account,
  fields: Partial<Deposit> = {},
): DepositFormValues {
  return {
    amountText: fields.amount === undefined ? '' : formatNumber(fields.amount),
    chosenDate: fields.date ?? null,
    method: fields.method ?? findLatestDeposit(account.deposits)?.method ?? 'cash',
    note: fields.note ?? '',
  };
}

/** Builds the record, without a blank note or the `revivedFys` that it no longer pays. */
export function toDeposit(fields: Omit<Deposit, 'fy'>): Deposit {
  const { note: noteText = '', revivedFys: storedFys = [], ...requiredFields } = fields;
  const note = noteText.trim();
  const revivedFys = keepValidRevivedFys(storedFys, fields);
  return {
    ...requiredFields,
    fy: getFyOfDate(fields.date),
    ...(note !== '' && { note }),
    ...(revivedFys.length > 0 && { revivedFys }),
  };
}
