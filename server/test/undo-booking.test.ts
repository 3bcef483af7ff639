import { expect, test } from 'vitest';
import { makeClinic } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();

test('an undone booking is removed from a manager’s cache', async () => {
  const { maya, ruth, book } = await makeClinic(server);
  const { id } = await book('2027-01-11 10:00');
  await ruth.pull();
  expect(ruth.rows.all('appointments')).toHaveLength(1);

  await maya.run('undoBooking', { id });
  await ruth.pull();
  expect(ruth.rows.all('appointments')).toEqual([]);
});

test('an undone booking at another branch removes the manager’s busy row', async () => {
  const { maya, ruth, book, ids } = await makeClinic(server);
  const { id } = await book('2027-01-11 10:00', { branchId: ids.annex });
  await ruth.pull();
  expect(ruth.rows.all('busy')).toHaveLength(1);

  await maya.run('undoBooking', { id });
  await ruth.pull();
  expect(ruth.rows.all('busy')).toEqual([]);
});

test('undoing a booking with the wrong colleague removes the client from their cache', async () => {
  const { jonas, ruth, book, booking } = await makeClinic(server);
  await book('2027-01-11 10:00');
  await jonas.pull();
  const input = booking('2027-01-12 10:00', { practitionerId: jonas.id });
  await ruth.run('book', input);
  await jonas.pull();
  expect(jonas.rows.all('clients')).toHaveLength(1);

  await ruth.run('undoBooking', { id: input.id });
  await jonas.pull();
  expect(jonas.rows.all('clients')).toEqual([]);
});

test('an undo causes no reload for the practitioner who added the client', async () => {
  const { maya, book } = await makeClinic(server);
  await maya.pull();
  await maya.run('undoBooking', { id: (await book('2027-01-11 10:00')).id });
  expect(await maya.pull()).toMatchObject([{ reset: false }]);
});

test('reports do not count an undone booking', async () => {
  const { maya, book } = await makeClinic(server);
  await book('2027-01-11 10:00');
  await maya.run('undoBooking', { id: (await book('2027-01-12 10:00')).id });
  const { byStatus } = await maya.read('/reports', { from: '2027-01-01', to: '2027-01-31' });
  expect(byStatus.filter(({ count }) => count > 0)).toMatchObject([
    { status: 'scheduled', count: 1 },
  ]);
});
