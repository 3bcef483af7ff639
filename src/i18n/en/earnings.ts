export const invoiceStatus = {
  unpaid: 'Unpaid',
  partial: 'Partial',
  paid: 'Paid',
  void: 'Void',
} as const;

export const earnings = {
  title: 'Invoices & Earnings',
  billed: { label: 'Billed', note: 'Invoices issued' },
  earned: { label: 'Paid', note: 'Payments received' },
  outstanding: { label: 'Outstanding', note: 'What these invoices still owe today' },
  invoices: 'Invoices',
  unnumbered: 'No number yet',
  none: {
    title: 'No invoices on these days',
    text: 'Complete a session, then issue its invoice.',
  },
  fromThisPhone: 'Added up from the invoices on this phone. Older paid ones may be missing.',
  listIncomplete: 'Paid invoices from more than {{months}} months ago need a connection.',
} as const;
