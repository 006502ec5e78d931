import { ASHA_DEPOSITS, MEERA, MEERA_DEPOSITS } from '../../dev/demoFamily';
import { buildSummary } from './accountFixtures';

export function buildWithdrawal(date: string, amount: number, fields = {}) {
  return { id: `withdrawal-${date}`, profileId: MEERA.id, date, amount, ...fields };
}

export function summarizeAsha(overrides = {}) {
  return buildSummary({ deposits: ASHA_DEPOSITS, ...overrides });
}

export function summarizeMeera(overrides = {}) {
  return buildSummary({ profile: MEERA, deposits: MEERA_DEPOSITS, ...overrides });
}
