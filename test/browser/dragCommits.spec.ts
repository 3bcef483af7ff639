import { expect, test } from './support';
import { countCommits, installCommitCounter } from './support/reactCommits';

const SLOT_HEIGHT = 44;

test.use({ now: '2027-01-07T10:05:00+01:00' });

test('a drag makes a React commit only when the slot changes', async ({ clinic, open }) => {
  await clinic.book(await clinic.addClient('Ayla Demir'), '11:00');
  const phone = await open(clinic.me);
  await installCommitCounter(phone.page);
  await phone.restart();
  await phone.lift(phone.button(/^Ayla Demir, 11:00–12:00/));
  await phone.moveBy({ y: SLOT_HEIGHT });

  const countRoundTripCommits = (distance: number) =>
    countCommits(phone.page, async () => {
      await phone.moveBy({ y: distance });
      await phone.moveBy({ y: -distance });
    });

  // Polled, because the clock's update at the start of a minute commits too.
  await expect.poll(() => countRoundTripCommits(0.4 * SLOT_HEIGHT)).toBe(0);
  await expect.poll(() => countRoundTripCommits(SLOT_HEIGHT)).toBe(2);
});
