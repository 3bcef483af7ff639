import { once } from 'node:events';
import { createServer } from 'node:http';
import { refusal } from '@hourwell/core';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpBackend } from '@/services/httpBackend';

async function sendThrough(answer) {
  const server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const backend = createHttpBackend(`http://127.0.0.1:${server.address().port}/`);
  return backend.send('token', { type: 'changeSettings', input: {}, key: 'key' });
}

const json = (status, body) => (response) => response.writeHead(status).end(JSON.stringify(body));
const page = (status) => (response) => response.writeHead(status).end('<h1>Hotel Wi-Fi</h1>');

test.each([
  ['a cut connection', (response) => response.destroy()],
  ['a fault in the server', json(500, { code: 'internal', message: 'Something went wrong' })],
  ["a portal's welcome page", page(200)],
  ["a proxy's own 401", page(401)],
  ["a proxy's own 404", page(404)],
])('%s is no verdict on a command', async (_name, answer) => {
  expect(await sendThrough(answer)).toEqual({ kind: 'unreachable' });
});

test("the server's refusal arrives with its status and details", async () => {
  const overlap = refusal('overlap', { start: '10:00', end: '11:00' });
  expect(await sendThrough(json(409, overlap))).toEqual({
    kind: 'refused',
    status: 409,
    refusal: overlap,
  });
});

test('a command that is too large for a proxy is refused, so that the queue goes on', async () => {
  expect(await sendThrough(page(413))).toMatchObject({ refusal: { code: 'tooLarge' } });
});
