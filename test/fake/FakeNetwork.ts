import { refusal } from '@hourwell/core';
import { refused } from './FakeServer';

const UNREACHABLE = { kind: 'unreachable' };

/** What can happen to one request. `deliver` takes it to the server and gives the reply. */
const faults = {
  success: (deliver) => deliver(),
  conflict: () => refused(refusal('overlap', { start: '10:00', end: '11:00' })),
  forbidden: () => refused(refusal('notPermitted')),
  tooFast: () => refused(refusal('tooFast')),
  networkFailure: () => UNREACHABLE,
  lostReply: async (deliver) => {
    await deliver();
    return UNREACHABLE;
  },
};

const routes = ['signIn', 'askForCode', 'setPassword', 'signOut', 'send', 'pull', 'read'];

/** One phone's way to a server, fake or real, with faults that a test can plan. */
export class FakeNetwork {
  online = true;
  /** Every request that the phone tried, as `{ route, args }`. */
  requests = [];
  /** Picks the fault of a request that has none planned. */
  weather = () => 'success';

  private planned = new Map(routes.map((route) => [route, []]));
  private watchers = new Set();
  private sockets = new Set();

  connectivity = {
    onChange: (listener) => {
      this.watchers.add(listener);
      return () => this.watchers.delete(listener);
    },
  };

  constructor(server) {
    const call = async (route, args) => {
      this.requests.push({ route, args });
      if (!this.online) return UNREACHABLE;
      const fault = this.planned.get(route).shift() ?? faults[this.weather(route)];
      return fault(() => server[route](...args));
    };
    this.backend = {
      ...Object.fromEntries(routes.map((route) => [route, (...args) => call(route, args)])),
      listen: (token, listener) => this.listen(server, token, listener),
    };
  }

  /** Gives the next requests on a route these faults, by name. */
  plan(route, ...names) {
    this.planned.get(route).push(...names.map((name) => faults[name]));
  }

  /** The next request on a route arrives, and its reply waits until the returned function is called. */
  delay(route) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    this.planned.get(route).push(async (deliver) => {
      const reply = await deliver();
      await released;
      return reply;
    });
    return release;
  }

  setOnline(online) {
    this.online = online;
    if (!online) this.dropSockets();
    for (const watcher of this.watchers) watcher(online);
  }

  dropSockets() {
    for (const drop of [...this.sockets]) drop();
  }

  private listen(server, token, listener) {
    const stop = this.online ? server.listen(token, listener) : () => undefined;
    const hangUp = () => {
      stop();
      return this.sockets.delete(drop);
    };
    const drop = () => hangUp() && listener.onClose();
    this.sockets.add(drop);
    if (!this.online) void Promise.resolve().then(drop);
    return hangUp;
  }
}
