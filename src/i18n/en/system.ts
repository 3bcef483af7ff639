/** Words that the phone's system shows for the app. */
export const system = {
  notificationChannel: 'Requests and reminders',
  accept: 'Accept',
} as const;
