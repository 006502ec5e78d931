import type { Fy, IsoDate, PlanInput, Rupees } from '@/domain';

export type GuideSectionId =
  | 'opening'
  | 'deposits'
  | 'interest'
  | 'withdrawal'
  | 'prematureClosure'
  | 'marriageClosure'
  | 'revival'
  | 'transfer'
  | 'tax'
  | 'rateHistory'
  | 'gazette'
  | 'calculation';

/** The screens without parameters. */
export const HREFS = {
  calculator: '/',
  passbook: '/passbook',
  planner: '/planner',
  more: '/more',
  plans: '/plans',
  newProfile: '/profile/new',
  taxStatement: '/tax-statement',
  reminders: '/reminders',
  branches: '/branches',
  guide: '/guide',
  settings: '/settings',
  rates: '/settings/rates',
  backup: '/settings/backup',
  about: '/about',
} as const;

/** The search parameters of each screen under `/profile/[profileId]`. */
interface ProfileScreenParams {
  edit: undefined;
  /** Names the deposit to edit, or prefills a new one. */
  deposit: { depositId: string } | { amount?: Rupees; date?: IsoDate };
  withdrawal: { withdrawalId: string };
  year: { fy: Fy };
  copy: undefined;
  'copy-balance': undefined;
  'copy-repeat': undefined;
  'copy-lines': undefined;
  match: { fy: Fy };
  revive: undefined;
}

export function getProfileHref(profileId: string) {
  return { pathname: '/profile/[profileId]', params: { profileId } };
}

export function getProfileScreenHref<Screen extends keyof ProfileScreenParams>(
  profileId: string,
  screen: Screen,
  params?: ProfileScreenParams[Screen],
) {
  return { pathname: `/profile/[profileId]/${screen}`, params: { profileId, ...params } };
}

export function getLedgerHref({ amount, mode, startFy, rate }: PlanInput) {
  return { pathname: '/ledger', params: { amount, mode, startFy, rate } };
}

export function getPlannerHref(profileId: string) {
  return { pathname: HREFS.planner, params: { profileId } };
}

export function getGuideSectionHref(sectionId: GuideSectionId) {
  return { pathname: '/guide/[sectionId]', params: { sectionId } };
}
