import {
  findLatestDeposit,
  formatNumber,
  getFyOfDate,
  keepValidRevivedFys,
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

export function toDepositFormValues(account: Account, deposit?: Deposit): DepositFormValues {
  return {
    amountText: deposit ? formatNumber(deposit.amount) : '',
    chosenDate: deposit?.date ?? null,
    method: (deposit ?? findLatestDeposit(account.deposits))?.method ?? 'cash',
    note: deposit?.note ?? '',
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
