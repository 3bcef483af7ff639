/** What the bar and the back button call each screen. */
export const places = {
  agenda: 'Agenda',
  requests: 'Requests',
  clients: 'Clients',
  client: 'Client',
  clientRecords: 'Records',
  billing: 'Billing',
  invoice: 'Invoice',
  reports: 'Reports',
  reportRows: 'Details',
  booking: 'Booking',
  appointment: 'Appointment',
  followUps: 'Follow-ups',
  closeDay: 'Close the day',
  workingHours: 'Working hours',
  rebook: 'Rebooking',
  profile: 'Profile',
  notifications: 'Notifications',
  unsent: 'Unsent changes',
  signIn: 'Sign in',
} as const;

export const shell = {
  appName: 'Hourwell',
  mainNavigation: 'Main',
  calendarButton: 'Today’s agenda',
  waiting: '{{place}}, {{count}} waiting',
  backTo: 'Back to {{place}}',
  notFound: {
    title: 'There is nothing here',
    text: 'The link may be old or mistyped.',
    action: 'Go to the agenda',
  },
  crash: {
    title: 'Something went wrong',
    text: 'Everything you saved is safe, including changes that have not been sent yet.',
  },
} as const;
