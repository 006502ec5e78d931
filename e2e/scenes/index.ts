import { BACKUP_SCENES } from './backup';
import { BRANCHES_SCENES } from './branches';
import { CALCULATOR_SCENES } from './calculator';
import { GUIDE_SCENES } from './guide';
import { LEDGER_SCENES } from './ledger';
import { PASSBOOK_SCENES } from './passbook';
import { PLANNER_SCENES } from './planner';
import { RECONCILIATION_SCENES } from './reconciliation';
import { REMINDERS_SCENES } from './reminders';
import { SETTINGS_SCENES } from './settings';
import { SHELL_SCENES } from './shell';
import { TRANSCRIPTION_SCENES } from './transcription';

export const SCENES = [
  ...SHELL_SCENES,
  ...BACKUP_SCENES,
  ...BRANCHES_SCENES,
  ...CALCULATOR_SCENES,
  ...GUIDE_SCENES,
  ...LEDGER_SCENES,
  ...PASSBOOK_SCENES,
  ...PLANNER_SCENES,
  ...RECONCILIATION_SCENES,
  ...REMINDERS_SCENES,
  ...SETTINGS_SCENES,
  ...TRANSCRIPTION_SCENES,
];
