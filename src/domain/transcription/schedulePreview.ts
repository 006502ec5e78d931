import type { Account } from '../account';
import { getMonthIndex, type IsoDate, type MonthIndex } from '../dates';
import type { Rupees } from '../money';
import { checkBatch, createRecordedDateFinder, type LineCheck } from './batchCheck';
import { listScheduleDates, type DepositSchedule } from './depositSchedule';

/** The user's changes to one scheduled deposit. */
export interface ScheduleOverride {
  isIncluded?: boolean;
  date?: IsoDate;
  amount?: Rupees;
}

/** Keyed by the scheduled month, so that an override outlives a change of the schedule's day. */
export type ScheduleOverrides = Readonly<Partial<Record<MonthIndex, ScheduleOverride>>>;

export interface SchedulePreviewRow {
  key: MonthIndex;
  date: IsoDate;
  amount: Rupees;
  isIncluded: boolean;
  isChanged: boolean;
  /** The date of a recorded deposit that this row likely duplicates. */
  recordedDate?: IsoDate;
  /** Absent while the row is excluded. */
  check?: LineCheck;
}

export interface SchedulePreviewInput {
  schedule: DepositSchedule;
  amount: Rupees;
  overrides: ScheduleOverrides;
}

/** Lists a schedule's deposits, checked as one batch. A likely duplicate starts excluded. */
export function buildSchedulePreview(
  account: Pick<Account, 'profile' | 'deposits'>,
  { schedule, amount: scheduledAmount, overrides }: SchedulePreviewInput,
  today: IsoDate,
): SchedulePreviewRow[] {
  const findRecordedDate = createRecordedDateFinder(account.deposits);
  const rows = listScheduleDates(schedule).map((scheduledDate) => {
    const key = getMonthIndex(scheduledDate);
    const { date = scheduledDate, amount = scheduledAmount, isIncluded } = overrides[key] ?? {};
    const recordedDate = findRecordedDate({ date, amount });
    return {
      key,
      date,
      amount,
      recordedDate,
      isIncluded: isIncluded ?? recordedDate === undefined,
      isChanged: date !== scheduledDate || amount !== scheduledAmount,
    };
  });

  const batchRows = rows.filter((row) => row.isIncluded);
  const checks = checkBatch(account, batchRows, today);
  const checksByKey = new Map(batchRows.map(({ key }, index) => [key, checks[index]]));
  return rows.map((row) => ({ ...row, check: checksByKey.get(row.key) }));
}
