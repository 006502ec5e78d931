export const shell = {
  tabs: { calculator: 'Calculator', passbook: 'Passbook', planner: 'Planner', more: 'More' },
  disclaimer: {
    tagline: "Plan and track your daughter's Sukanya Samriddhi savings.",
    independent: { title: 'Independent', message: 'Not linked to any government body or bank.' },
    estimates: {
      title: 'Estimates only',
      message: 'It carries out no transactions. Your passbook has the final word.',
    },
    private: {
      title: 'Stays on your phone',
      message: 'No account. Names, amounts and notes are never uploaded.',
    },
    language: 'Language',
    accept: 'I understand',
  },
  notFound: {
    title: 'This page does not exist',
    message: 'The link may be old or mistyped. Your records are safe.',
    action: 'Go to Home',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved records are safe.',
  },
} as const;
