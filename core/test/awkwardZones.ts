/** Zones with part-hour offsets or odd clock changes, each with a day worth testing around. */
export const awkwardZones = [
  { zone: 'America/New_York', day: '2027-03-14' },
  { zone: 'America/New_York', day: '2027-11-07' },
  { zone: 'Europe/Berlin', day: '2027-10-31' },
  { zone: 'America/Santiago', day: '2027-09-05' },
  { zone: 'America/Santiago', day: '2027-04-04' },
  { zone: 'Australia/Lord_Howe', day: '2027-10-03' },
  { zone: 'Australia/Adelaide', day: '2027-04-04' },
  { zone: 'Asia/Kathmandu', day: '2027-06-01' },
];
