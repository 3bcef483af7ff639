export const status = {
  pending: 'Pending',
  scheduled: 'Scheduled',
  completed: 'Completed',
  noShow: 'No-show',
  cancelled: 'Cancelled',
} as const;

export const statusInSentence = {
  pending: 'pending',
  scheduled: 'scheduled',
  completed: 'completed',
  noShow: 'a no-show',
  cancelled: 'cancelled',
} as const;

export const moneyMark = {
  notInvoiced: 'Not invoiced',
  undecided: 'Fee undecided',
  waived: 'Fee waived',
  paid: 'Paid',
  owing: '{{amount}} owing',
  package: 'Package {{session}} of {{of}}',
} as const;

export const method = { cash: 'Cash', card: 'Card', transfer: 'Transfer' } as const;
