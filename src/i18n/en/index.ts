import { about } from './about';
import { backup } from './backup';
import { branches } from './branches';
import { calculator } from './calculator';
import { calendar } from './calendar';
import { common } from './common';
import { dataErrors } from './dataErrors';
import { documents } from './documents';
import { guide } from './guide';
import { ledger } from './ledger';
import { more } from './more';
import { passbook } from './passbook';
import { planner } from './planner';
import { plans } from './plans';
import { reconciliation } from './reconciliation';
import { reminders } from './reminders';
import { revival } from './revival';
import { settings } from './settings';
import { shell } from './shell';
import { statements } from './statements';
import { transcription } from './transcription';
import { withdrawals } from './withdrawals';

export const en = {
  about,
  backup,
  branches,
  calculator,
  calendar,
  common,
  dataErrors,
  documents,
  guide,
  ledger,
  more,
  passbook,
  planner,
  plans,
  reconciliation,
  reminders,
  revival,
  settings,
  shell,
  statements,
  transcription,
  withdrawals,
};
