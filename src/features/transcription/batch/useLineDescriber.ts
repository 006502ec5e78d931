import {
  COPIED_AMOUNT_RANGE,
  formatRupees,
  getLastDepositDate,
  type LineCheck,
  type LineDuplicate,
  type LineProblem,
  type Profile,
} from '@/domain';
import { describeAmountProblem, useDateFormatter, useTranslator } from '@/i18n';

export interface LineMessage {
  text: string;
  tone: 'error' | 'warning' | 'neutral';
}

/** Returns the functions that word a line's check. `dateText` is the line's date as typed. */
export function useLineDescriber(profile: Profile) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();

  function describeProblem(problem: LineProblem, dateText = ''): string {
    switch (problem.kind) {
      case 'invalidAmount':
        return describeAmountProblem(t, problem.amount, COPIED_AMOUNT_RANGE) ?? '';
      case 'aboveFyMaximum':
        return t(`transcription.problem.${problem.room === 0 ? 'fyFull' : 'aboveFyMaximum'}`, {
          fy: problem.fy,
          // The room is not masked, because the user needs it to correct the amount.
          room: formatRupees(problem.room),
        });
      case 'impossibleDate':
        return t('transcription.problem.impossibleDate', { text: dateText.trim() });
      case 'beforeOpening':
        return t('transcription.problem.beforeOpening', {
          date: formatDate(profile.accountOpenDate),
        });
      case 'afterDepositPeriod':
        return t('transcription.problem.afterDepositPeriod', {
          date: formatDate(getLastDepositDate(profile)),
        });
      default:
        return t(`transcription.problem.${problem.kind}`);
    }
  }

  function describeDuplicate(duplicate: LineDuplicate): string {
    return duplicate.kind === 'recorded'
      ? t('transcription.duplicate.recorded', { date: formatDate(duplicate.date) })
      : t('transcription.duplicate.repeated');
  }

  function describeCheck(check: LineCheck | undefined, dateText?: string): LineMessage | undefined {
    if (check?.status === 'invalid') {
      return { tone: 'error', text: describeProblem(check.problem, dateText) };
    }
    if (check?.status === 'duplicate') {
      return { tone: 'warning', text: describeDuplicate(check.duplicate) };
    }
    return undefined;
  }

  return { describeProblem, describeDuplicate, describeCheck };
}
