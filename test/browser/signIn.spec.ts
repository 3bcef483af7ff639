import { expect, test } from './support';

async function signIn(phone, { email, password }) {
  await phone.field('E-mail').fill(email);
  await phone.field('Password').fill(password);
  await phone.tap('Sign in');
}

const signedIn = (phone) => expect(phone.button('Today’s agenda')).toBeVisible();

test('Sign-in says what is wrong, lets a practitioner in, and remembers them', async ({
  open,
  clinic,
}) => {
  const { me } = clinic;
  const phone = await open(null);
  await phone.tap('Sign in');
  await expect(phone.text('Enter an e-mail address like')).toBeVisible();

  await signIn(phone, { ...me, email: 'nobody@example.test' });
  await expect(phone.text('Account not defined in your business')).toBeVisible();
  await signIn(phone, { ...me, password: 'not the right one' });
  await expect(phone.text('That password is wrong')).toBeVisible();
  await phone.expectAccessible();

  await phone.goOffline();
  await signIn(phone, { ...me, email: ` ${me.email.toUpperCase()} ` });
  await expect(phone.text('Hourwell cannot be reached')).toBeVisible();
  await phone.goOnline();
  await phone.tap('Sign in');
  await signedIn(phone);

  await phone.restart();
  await signedIn(phone);
});

test('a mailed code sets a new password and signs in with it', async ({ open, clinic, server }) => {
  const { email } = clinic.me;
  const password = 'willow by the weir';
  const phone = await open(null);
  await phone.field('E-mail').fill(email);
  await phone.tap('Forgot password');
  await phone.tap('Send code');
  const code = await clinic.codeSentTo(clinic.me);

  await phone.field('Code').fill(code.replace(/^./, (digit) => String((Number(digit) + 1) % 10)));
  await phone.field('New password').fill('short');
  await phone.tap('Save and sign in');
  await expect(phone.text('Use at least 10 characters')).toBeVisible();
  await phone.field('New password').fill(password);
  await phone.tap('Save and sign in');
  await expect(phone.text('That code is wrong or has expired')).toBeVisible();
  await phone.expectAccessible();

  await phone.field('Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await phone.tap('Save and sign in');
  await signedIn(phone);
  expect((await server.signIn({ email, password })).practitioner.id).toBe(clinic.me.id);
});

test('a first load that is cut off says so, and can be tried again', async ({ open, clinic }) => {
  const phone = await open(null);
  await phone.page.route('**/v1/sync*', (route) => route.abort());
  await signIn(phone, clinic.me);
  await expect(phone.text('The first load needs a connection')).toBeVisible();

  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await phone.page.route('**/v1/sync*', (route) => held.then(() => route.continue()));
  await phone.tap('Try again');
  await expect(
    phone.page.getByRole('progressbar', { name: 'Getting your practice ready' }),
  ).toBeVisible();
  letThrough();
  await signedIn(phone);
});

test('a deactivation sends an open app to Sign-in for good', async ({ open, clinic }) => {
  const phone = await open(clinic.me);
  await signedIn(phone);

  await clinic.changePerson(clinic.me, { active: false });
  await expect(phone.text('Account not defined in your business')).toBeVisible();

  await phone.goOffline();
  await phone.restart('/');
  await expect(phone.field('E-mail')).toHaveValue('');
});
