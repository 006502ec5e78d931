import { useWatch, type Control } from 'react-hook-form';

import { findAccountDatesProblem, findOpeningWarning, type Account } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';

import type { ProfileFormValues } from './profileFormValues';

/** Returns the messages of the rules that span the form's dates and the account's records. */
export function useProfileDateMessages(control: Control<ProfileFormValues>, account?: Account) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const [dob, accountOpenDate, isClosed, closeDate] = useWatch({
    control,
    name: ['dob', 'accountOpenDate', 'isClosed', 'accountCloseDate'],
  });
  const accountCloseDate = isClosed && closeDate !== '' ? closeDate : undefined;
  const warning = dob === '' ? null : findOpeningWarning(dob, accountOpenDate);
  const problem =
    account && findAccountDatesProblem(account, { accountOpenDate, accountCloseDate });
  const error = problem
    ? t(`passbook.profileForm.errors.${problem.kind}`, {
        date: 'date' in problem ? formatDate(problem.date) : '',
        fy: 'fy' in problem ? problem.fy : '',
      })
    : undefined;

  return {
    openDateWarning: warning ? t(`passbook.profileForm.warnings.${warning}`) : undefined,
    openDateError: problem?.field === 'accountOpenDate' ? error : undefined,
    closeDateError: problem?.field === 'accountCloseDate' ? error : undefined,
  };
}
