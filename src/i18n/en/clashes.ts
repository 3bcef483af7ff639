export const clashes = {
  notice: {
    single: '{{day}} has a session at {{clock}}. It stays booked.',
    several: '{{count}} sessions are in the way. They stay booked.',
    inSeries_one: '{{lead}}; 1 has a session ({{day}}, {{clock}}). It stays booked.',
    inSeries_other: '{{lead}}; {{count}} sessions are in the way. They stay booked.',
    move: 'Move',
    review: 'Review',
  },
  title_one: '1 booking in the way',
  title_other: '{{count}} bookings in the way',
  subtitle: 'Tap one to change what happens to it',
  forAll: 'What happens to them',
  all: {
    keep_one: 'Keep',
    keep_other: 'Keep all',
    move_one: 'Move',
    move_other: 'Move all',
    cancel_one: 'Cancel',
    cancel_other: 'Cancel all',
  },
  outcome: {
    keep: 'Stays booked',
    move: 'Moves to {{when}}',
    cancel: 'To be cancelled',
    decline: 'To be declined',
  },
  menu: {
    keep: 'Keep',
    keepDetail: 'It stays where it is, marked as clashing',
    move: 'Move to {{when}}',
    pick: 'Choose another time',
    cancel: 'Cancel the session',
    decline: 'Decline the request',
  },
  later: '{{count}} days later',
  earlier: '{{count}} days earlier',
  declineIsFinal: 'Undo does not bring back a declined request.',
  noRoom_one: '1 booking found no free time, so it stays booked.',
  noRoom_other: '{{count}} bookings found no free time, so they stay booked.',
  /** The client may read this, so it does not say why. */
  reason: 'The time is no longer available',
  save: {
    keep: 'Save and keep {{count}}',
    move: 'Save and move {{moved}}',
    cancel: 'Save and cancel {{cancelled}}',
    both: 'Save, move {{moved}} and cancel {{cancelled}}',
  },
} as const;

export const checklist = {
  title: 'Tell your clients',
  progress: '{{told}} of {{count}} told',
  stillToTell_one: '1 client still to tell of a change',
  stillToTell_other: '{{count}} clients still to tell of a change',
  allTold: 'Everyone has been told.',
  told: '{{name}} has been told',
  was: 'Was {{when}}',
  restored: 'Back at its first time',
  noPhone: 'No phone number saved',
  later: 'Finish later',
  undo: 'Undo all',
  undoQuestion: 'Undo the whole change?',
  undoDetail: 'The time opens again, and the sessions return to where they were.',
  undone: 'The change is undone',
  empty: {
    title: 'No one to tell',
    text: 'When a block or leave moves or cancels sessions, their clients are listed here.',
  },
  message: {
    moved:
      'Hello {{name}}, I am sorry, but I have to move our session on {{was}}. I have kept {{when}} for you. Does that suit you? {{sender}}',
    cancelled:
      'Hello {{name}}, I am sorry, but I cannot see you on {{was}}. Let me know when another time would suit you. {{sender}}',
    restored:
      'Hello {{name}}, our session on {{was}} can go ahead after all. Sorry for the confusion. {{sender}}',
  },
} as const;
