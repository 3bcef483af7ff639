import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { succeeded } from './support/caller';
import { makeClinic } from './support/clinic';
import { serveForTests } from './support/server';

const server = serveForTests();

test('a stored leave closes each of its days and no adjacent day', async () => {
  const { maya, platform } = await makeClinic(server);
  const leave = { id: randomUUID(), from: '2027-02-05', to: '2027-02-07', reason: 'Away' };
  await maya.run('addLeave', leave);

  const closedDays = [];
  for (const day of ['2027-02-04', '2027-02-05', '2027-02-06', '2027-02-07', '2027-02-08']) {
    const query = { practitioner: 'maya', branch: 'main', service: 'individual', day };
    const { starts } = succeeded(await platform.get('/platform/availability', query));
    if (starts.length === 0) closedDays.push(day);
  }
  expect(closedDays).toEqual(['2027-02-05', '2027-02-06', '2027-02-07']);
});

test('an instant is read back as it was written, whatever its milliseconds', async () => {
  const { maya } = await makeClinic(server);
  const startTime = server.now;
  for (const milliseconds of [0, 7, 50, 120, 500, 999]) {
    server.now = startTime + milliseconds;
    const [client] = (await maya.run('addClient', { id: randomUUID(), name: 'Noor' })).clients;
    expect(succeeded(await maya.get('/clients')).clients).toContainEqual(client);
  }
});
