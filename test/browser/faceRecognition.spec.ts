import { MINUTE_MS } from '@hourwell/core';
import { expect, test } from './support';

const FACE_BUTTON_LABEL = 'Sign in with face recognition';
const getFaceSwitch = (phone) => phone.page.getByRole('switch', { name: 'Face recognition' });

async function enableFaceRecognition(phone) {
  await phone.tap(getFaceSwitch(phone));
  await expect(getFaceSwitch(phone)).toBeChecked();
}

async function resumeAfterMinutes(phone, clock, minutes) {
  await phone.setInForeground(false);
  await clock.advance(minutes * MINUTE_MS);
  await phone.setInForeground(true);
}

test('the switch is disabled with an explanation until biometrics are available', async ({
  clinic,
  open,
  clock,
}) => {
  const phone = await open(clinic.me, '/profile');
  const expectedExplanations = {
    noHardware: /has no face or fingerprint sensor/,
    notEnrolled: /Set up your face or fingerprint/,
    denied: /Allow it in the phone’s settings/,
  };
  for (const [biometricSupport, explanation] of Object.entries(expectedExplanations)) {
    await phone.set({ biometricSupport });
    await resumeAfterMinutes(phone, clock, 1);
    await expect(phone.text(explanation)).toBeVisible();
    await expect(getFaceSwitch(phone)).toBeDisabled();
  }

  await phone.set({ biometricSupport: 'available' });
  await resumeAfterMinutes(phone, clock, 1);
  await expect(getFaceSwitch(phone)).toBeEnabled();
});

test('Accept on a notification starts the app locked and runs after an offline unlock', async ({
  clinic,
  open,
}) => {
  const phone = await open(clinic.me, '/profile', { state: { pushPermission: 'granted' } });
  await enableFaceRecognition(phone);
  const { id } = await clinic.request('Mina Okafor', '15:00');
  const fetchRequest = () => clinic.platform(`GET /platform/requests/${id}`);
  await expect.poll(async () => (await phone.state()).delivered).toHaveLength(1);
  const [payload] = (await phone.state()).delivered;

  await phone.set({ biometricResult: 'failed', missedTap: { ...payload, event: 'accepted' } });
  await phone.restart('/requests');
  await expect(phone.text('You were not recognised. 2 tries are left.')).toBeVisible();
  await expect(phone.text('Mina Okafor')).toBeHidden();
  expect(await fetchRequest()).toMatchObject({ status: 'pending' });

  await phone.goOffline();
  await phone.set({ biometricResult: 'passed' });
  await phone.tap(FACE_BUTTON_LABEL);
  await expect(phone.text('No new requests')).toBeVisible();
  await phone.goOnline();
  await expect.poll(fetchRequest).toMatchObject({ status: 'scheduled' });
});

test('five minutes in the background lock the app without discarding an open form', async ({
  clinic,
  open,
  clock,
}) => {
  await clinic.request('Mina Okafor', '15:00');
  const phone = await open(clinic.me, '/profile');
  const { page } = phone;
  await enableFaceRecognition(phone);
  await phone.tap(page.getByRole('tab', { name: /^Requests/ }));
  await phone.tap('Decline, Mina Okafor');
  await phone.field('Reason').fill('Away that wee');
  await phone.set({ biometricResult: 'cancelled' });

  await resumeAfterMinutes(phone, clock, 3);
  await expect(phone.field('Reason')).toBeVisible();
  await resumeAfterMinutes(phone, clock, 5);
  await expect(phone.button(FACE_BUTTON_LABEL)).toBeEnabled();
  await expect(page.getByRole('dialog').or(page.getByRole('tab'))).toHaveCount(0);

  await phone.tap('Use password');
  await phone.field('Password').fill(clinic.me.password);
  await phone.tap('Sign in');
  await expect(phone.field('Reason')).toHaveValue('Away that wee');
});

test('three failed checks fall back to the password', async ({ clinic, open, clock }) => {
  const phone = await open(clinic.me, '/profile');
  await enableFaceRecognition(phone);
  await phone.set({ biometricResult: 'failed' });
  await resumeAfterMinutes(phone, clock, 5);

  await expect(phone.text(/2 tries are left/)).toBeVisible();
  await phone.tap(FACE_BUTTON_LABEL);
  await expect(phone.text(/1 try is left/)).toBeVisible();
  await phone.tap(FACE_BUTTON_LABEL);
  await expect(phone.button(FACE_BUTTON_LABEL)).toBeHidden();
  await phone.expectAccessible();
  await phone.field('Password').fill(clinic.me.password);
  await phone.tap('Sign in');
  await expect(getFaceSwitch(phone)).toBeChecked();
});
