import { guideSections } from './guideSections';

export const guide = {
  title: 'Rules & Forms',
  search: 'Search the rules and forms',
  searchExample: 'Twins, 80C…',
  clearSearch: 'Clear the search',
  noResults: {
    title: 'Nothing found',
    message: 'Try one word, such as tax or twins.',
  },
  groups: { saving: 'Saving', payout: 'Taking money out', reference: 'Tax, rates and sources' },
  formsHeading: 'Forms',
  pagesHeading: 'Official pages',
  shortAnswer: 'In short',
  source: 'Source: {{source}}',
  formsNote: 'Each row opens an official page. Ask at the counter for the form by its number.',
  formNumbers: '{{schemeNumber}} · {{postOfficeNumber}} at a post office',
  postOfficeFormNumber: '{{postOfficeNumber}} at a post office',
  verifiedOn: 'Link last verified {{date}}',
  offline: 'Connect to open official page',
  actions: {
    branches: 'Find a branch',
    rates: 'Add or confirm a rate',
    taxStatement: 'Get a tax statement',
  },
  forms: {
    opening: {
      title: 'Account opening',
      purpose: 'To open an account for her.',
      keywords: 'new application',
    },
    prematureClosure: {
      title: 'Premature closure',
      purpose: 'To close it early, on death or compassionate grounds.',
      keywords: 'illness',
    },
    withdrawal: {
      title: 'Loan/withdrawal',
      purpose: 'To withdraw for her education.',
      keywords: 'college fees',
    },
    closure: {
      title: 'Closure',
      purpose: 'To close it and take the balance.',
      keywords: 'maturity marriage',
    },
    nomination: {
      title: 'Nomination change',
      purpose: 'To change the nominee.',
      keywords: 'beneficiary',
    },
  },
  pages: {
    indiaPost: 'India Post savings schemes',
    gazette: 'The Scheme, gazette copy',
    summary: 'National Savings Institute: summary',
    rules: 'National Savings Institute: rules',
    rates: 'National Savings Institute: rates',
    rateNotices: 'Ministry of Finance rate notices',
  },
  sections: guideSections,
} as const;
