export const branches = {
  title: 'Branch Finder',
  pinLabel: 'PIN code',
  pinPlaceholder: '6 digits',
  search: 'Search',
  invalidPin: 'Enter a valid 6-digit PIN',
  prefixNote: 'No branch at this PIN; showing nearby district',
  resultCount_one: '{{count}} branch found',
  resultCount_other: '{{count}} branches found',
  partialList:
    'The bank list is partial. Before you visit, confirm that the branch offers the account.',
  confirmBeforeVisit: 'Before you go, ask if it offers the account.',
  filterLabel: 'Type of branch',
  type: { all: 'All', post_office: 'Post Office', bank: 'Bank' },
  kind: {
    head: 'Head post office',
    sub: 'Sub post office',
    branch: 'Branch post office',
    bank: 'Bank branch',
  },
  firstSearch: {
    title: 'Find a post office or bank',
    message:
      'Enter any PIN code in India to see where to open or pay into the account. It works offline.',
  },
  noMatch: {
    title: 'Nothing found near {{pin}}',
    message: 'Check the PIN, or try a nearby one.',
  },
  emptyFilter: {
    post_office: {
      title: 'No post office listed here',
      message: 'Try a nearby PIN code, or choose a bank.',
    },
    bank: {
      title: 'No bank listed here',
      message:
        'The list is partial, so there may still be one. Try a nearby PIN code, or a post office.',
    },
    showAll: 'Show all',
  },
  map: {
    offline: { title: 'Map unavailable offline', message: 'The list works without a connection.' },
    noPoint: {
      title: 'No map location for this branch',
      message: 'Your maps app will search by name and PIN.',
    },
    noMap: {
      title: 'This version has no map',
      message: 'Tap Directions to open your maps app.',
    },
  },
  approximate: {
    title: 'Approximate area',
    message: 'The exact spot is not known, so your maps app will search by name and PIN.',
  },
  directions: 'Directions',
  directionsFailed: 'Could not open a maps app. Install one, then try again.',
} as const;
