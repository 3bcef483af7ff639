export interface TestLogin {
  name: string;
  email: string;
  password: string;
  /** What this account is good for showing. */
  about: string;
}

function login(name: string, mailbox: string, about: string): TestLogin {
  return { name, email: `${mailbox}@linden.example.test`, password: 'linden-sample', about };
}

/** The sample clinic's accounts, by their key in its business file. The first is the main one. */
export const testLogins = {
  maya: login('Maya Lindqvist', 'maya', 'Therapist at both branches, with a full diary'),
  ruth: login('Ruth Adeyemi', 'ruth', 'Manager of both branches'),
  jonas: login('Jonas Weber', 'jonas', 'Manager of Riverside only'),
  elif: login('Elif Çağlar', 'elif', 'Therapist at Old Town'),
  noor: login('Noor Haddad', 'noor', 'New colleague with no clients or hours'),
};

export type PractitionerKey = keyof typeof testLogins;
