export const passbook = {
  confirmation: {
    title: 'Her balance will not change',
    message_one:
      'You confirmed the balance for {{fys}} from her paper passbook, and later years build on that figure.',
    message_other:
      'You confirmed the balances for {{fys}} from her paper passbook, and later years build on those figures.',
    remove_one: 'Remove the confirmation',
    remove_other: 'Remove these confirmations',
    removed_one: 'Confirmation removed',
    removed_other: '{{count}} confirmations removed',
  },
} as const;
