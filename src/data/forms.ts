import type { IsoDate } from '@/domain';

/** `verifiedOn` is the latest date on which the address is known to have worked. */
export interface OfficialPage {
  url: string;
  verifiedOn: IsoDate;
}

export const OFFICIAL_PAGES = {
  indiaPost: {
    url: 'https://www.indiapost.gov.in/banking-services/savings',
    verifiedOn: '2026-11-16',
  },
  gazette: {
    url: 'https://www.indiapost.gov.in/documents/offerings/schemesandservices/posb/SukanyaSamriddhiAccountScheme2019English.pdf',
    verifiedOn: '2026-10-06',
  },
  summary: {
    url: 'https://www.nsiindia.gov.in/InternalPage.aspx?Id_Pk=89',
    verifiedOn: '2026-11-14',
  },
  rules: {
    url: 'https://www.nsiindia.gov.in/InternalPage.aspx?Id_Pk=171',
    verifiedOn: '2026-11-14',
  },
  rates: {
    url: 'https://www.nsiindia.gov.in/InternalPage.aspx?Id_Pk=179',
    verifiedOn: '2026-11-14',
  },
  rateNotices: { url: 'https://dea.gov.in/budget-division/475', verifiedOn: '2026-11-17' },
} satisfies Record<string, OfficialPage>;

export type OfficialPageId = keyof typeof OFFICIAL_PAGES;

export type FormId = 'opening' | 'withdrawal' | 'prematureClosure' | 'closure' | 'nomination';

/** A form's title and purpose are the strings under `guide.forms.<id>`. */
export interface FormRef extends OfficialPage {
  id: FormId;
  /** Absent for a form of the General Rules, which the Scheme does not number. */
  schemeNumber?: string;
  postOfficeNumber: string;
}

// No single form has a known current address, so each opens the page that holds or lists it.
export const FORMS: readonly FormRef[] = [
  { id: 'opening', schemeNumber: 'Form-1', postOfficeNumber: 'AOF', ...OFFICIAL_PAGES.gazette },
  {
    id: 'prematureClosure',
    schemeNumber: 'Form-2',
    postOfficeNumber: 'SB-7B',
    ...OFFICIAL_PAGES.gazette,
  },
  {
    id: 'withdrawal',
    schemeNumber: 'Form-3',
    postOfficeNumber: 'SB-7C',
    ...OFFICIAL_PAGES.gazette,
  },
  { id: 'closure', schemeNumber: 'Form-4', postOfficeNumber: 'SB-7A', ...OFFICIAL_PAGES.gazette },
  { id: 'nomination', postOfficeNumber: 'SB-55', ...OFFICIAL_PAGES.indiaPost },
];
