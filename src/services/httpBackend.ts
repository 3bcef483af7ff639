import {
  refusal,
  requestFor,
  type LiveHello,
  type LiveMessage,
  type Refusal,
} from '@hourwell/core';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Backend, LiveListener, Reply } from './backend';

const TIMEOUT_MS = 15_000;
/** A page of a full load is large, and has to get through on a weak signal too. */
const PULL_TIMEOUT_MS = 30_000;

function isObject(body: unknown): body is object {
  return typeof body === 'object' && body !== null;
}

/** Only Hourwell's own answers count: a page from a proxy or a hotel's Wi-Fi decides nothing. */
function replyOf<Body>({ status, data }: AxiosResponse<unknown>): Reply<Body> {
  const isEmptySuccess = status === 202 || status === 204;
  if (isEmptySuccess || (status < 300 && isObject(data))) return { kind: 'ok', body: data as Body };
  if (status < 500 && isObject(data) && 'code' in data && 'message' in data) {
    return { kind: 'refused', status, refusal: { params: {}, ...data } as Refusal };
  }
  // A proxy's size limit would otherwise hold up the queue for good.
  if (status === 413) return { kind: 'refused', status, refusal: refusal('tooLarge') };
  return { kind: 'unreachable' };
}

function listenAt(address: string, token: string, listener: LiveListener): () => void {
  const socket = new WebSocket(address);
  let ended = false;
  const end = (): void => {
    ended = true;
    socket.close();
  };
  socket.onopen = () => socket.send(JSON.stringify({ token } satisfies LiveHello));
  socket.onmessage = ({ data }) => {
    if (!ended) listener.onVersion((JSON.parse(String(data)) as LiveMessage).version);
  };
  socket.onerror = socket.onclose = () => {
    if (ended) return;
    end();
    listener.onClose();
  };
  return end;
}

/** `baseUrl` is the server's address without `/v1`. */
export function createHttpBackend(baseUrl: string): Backend {
  const baseURL = `${baseUrl.replace(/\/+$/, '')}/v1`;
  const http = create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null });
  const bearer = (token: string): Record<string, string> => ({ Authorization: `Bearer ${token}` });

  async function call<Body>(request: AxiosRequestConfig): Promise<Reply<Body>> {
    try {
      return replyOf(await http.request(request));
    } catch (error) {
      if (isAxiosError(error)) return { kind: 'unreachable' };
      throw error;
    }
  }

  return {
    signIn: (email, password) =>
      call({ method: 'POST', url: '/auth/sign-in', data: { email, password } }),
    askForCode: (email) => call({ method: 'POST', url: '/auth/codes', data: { email } }),
    setPassword: (email, code, password) =>
      call({ method: 'POST', url: '/auth/password', data: { email, code, password } }),
    signOut: (token) =>
      call({ method: 'POST', url: '/auth/sign-out', data: {}, headers: bearer(token) }),
    send(token, command) {
      const { method, path, body } = requestFor(command);
      const headers = { ...bearer(token), 'Idempotency-Key': command.key };
      return call({ method, url: path, data: body, headers });
    },
    pull: (token, cursor) =>
      call({ url: '/sync', params: { cursor }, headers: bearer(token), timeout: PULL_TIMEOUT_MS }),
    read: (token, path, query) => call({ url: path, params: query, headers: bearer(token) }),
    listen: (token, listener) =>
      listenAt(`${baseURL.replace(/^http/, 'ws')}/live`, token, listener),
  };
}
