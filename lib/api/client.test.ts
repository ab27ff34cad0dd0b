import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import axios from 'axios';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { clearTokens, readTokens, writeTokens } from '../device/tokens';
import { reachability, request, signInEnded } from './client';
import { LostInOutage } from './failure';

vi.mock('../device/keychain', () => {
  const secrets = new Map();
  return {
    readSecret: (name) => secrets.get(name) ?? null,
    writeSecret: (name, text) => secrets.set(name, text),
    removeSecret: (name) => secrets.delete(name),
    withSecretLock: (_name, work) => work(),
  };
});
vi.mock('../device/files', () => ({}));
vi.mock('./address', () => ({ serverAddress: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}` }));

type Handler = (response: ServerResponse, request: IncomingMessage) => unknown;

const reply = (status: number, body: unknown) => (response: ServerResponse) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const page = (status: number) => (response: ServerResponse) =>
  response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Join our Wi-Fi</h1>');
const hangUp: Handler = (response) => response.destroy();
const unauthorised = reply(401, { code: 'unauthorised', message: 'Sign in again.' });
const rotated = reply(200, { accessToken: 'access-2', refreshToken: 'refresh-2' });

let routes: Record<string, Handler>;
let calls: string[];
let reached: boolean[] = [];
let endings: number;

const server = createServer((incoming, response) => {
  calls.push(incoming.url!);
  routes[incoming.url!](response, incoming);
});
await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
afterAll(() => server.close().closeAllConnections());
reachability.listen((online) => reached.push(online));
signInEnded.listen(() => (endings += 1));

const fetchMe = () => request({ url: '/me', signedIn: true });

beforeEach(() => {
  reachability.emit(true);
  [calls, reached, endings] = [[], [], 0];
  writeTokens({ uid: 'ann', accessToken: 'access-1', refreshToken: 'refresh-1' });
  routes = {
    '/me': (response, { headers }) =>
      (headers.authorization === 'Bearer access-2' ? reply(200, { uid: 'ann' }) : unauthorised)(response),
    '/auth/refresh': rotated,
  };
});

describe('an access token that has run out', () => {
  it('is refreshed once for three calls, and each is tried again', async () => {
    expect(await Promise.all([fetchMe(), fetchMe(), fetchMe()])).toEqual(Array(3).fill({ uid: 'ann' }));
    expect(calls.sort()).toEqual(['/auth/refresh', ...Array(6).fill('/me')]);
    expect(readTokens()).toEqual({ uid: 'ann', accessToken: 'access-2', refreshToken: 'refresh-2' });
  });

  it('is not refreshed again for a 401 that arrives late', async () => {
    const held = new Promise<ServerResponse>((resolve) => (routes['/slow'] = resolve));
    const slow = request({ url: '/slow', signedIn: true });
    const response = await held;
    await fetchMe();
    routes['/slow'] = routes['/me'];
    unauthorised(response);

    expect(await slow).toEqual({ uid: 'ann' });
    expect(calls.filter((call) => call === '/auth/refresh')).toHaveLength(1);
  });

  it('signs out when the refresh is refused', async () => {
    routes['/auth/refresh'] = unauthorised;
    await expect(fetchMe()).rejects.toMatchObject({ kind: 'refusal', status: 401 });
    expect([readTokens(), endings]).toEqual([null, 1]);
  });

  it.each([
    ['lost signal', hangUp],
    ['a server fault', reply(500, { code: 'internal', message: 'Sorry.' })],
    ['a rate limit', reply(429, { code: 'too_many', message: 'Wait.' })],
    ['a Wi-Fi portal', page(200)],
    ['a proxy’s own 401', page(401)],
  ])('stays signed in through %s, and then recovers', async (_cause, handler) => {
    routes['/auth/refresh'] = handler;
    await expect(fetchMe()).rejects.toThrow();
    expect(endings).toBe(0);

    routes['/auth/refresh'] = async (response, incoming) => {
      expect(await json(incoming)).toEqual({ refreshToken: 'refresh-1' });
      rotated(response);
    };
    expect(await fetchMe()).toEqual({ uid: 'ann' });
  });

  it('is not brought back by a refresh that lands after signing out', async () => {
    routes['/auth/refresh'] = (response) => {
      clearTokens();
      rotated(response);
    };
    await expect(fetchMe()).rejects.toMatchObject({ kind: 'cancelled' });
    expect(readTokens()).toBeNull();
  });
});

it('drops a reply that arrives after someone else has signed in', async () => {
  routes['/me'] = (response) => {
    writeTokens({ uid: 'bea', accessToken: 'b', refreshToken: 'b' });
    reply(200, { uid: 'ann' })(response);
  };
  await expect(fetchMe()).rejects.toMatchObject({ kind: 'cancelled' });
});

it('takes a wrong password as a refusal, and nothing more', async () => {
  routes['/auth/login'] = reply(401, { code: 'wrong_credentials', message: 'Wrong password.' });
  await expect(request({ url: '/auth/login' })).rejects.toMatchObject({ kind: 'refusal', message: 'Wrong password.' });
  expect([calls, endings]).toEqual([['/auth/login'], 0]);
});

it.each([
  ['offline', hangUp, [false]],
  ['offline', page(502), [false]],
  ['timeout', () => undefined, []],
  ['fault', reply(503, { code: 'starting', message: 'Starting.' }), [true]],
])('names a failure as %s', async (kind, handler, reachable) => {
  routes['/info'] = handler;
  await expect(request({ url: '/info', timeout: kind === 'timeout' ? 30 : 0 })).rejects.toMatchObject({ kind });
  expect(reached).toEqual(reachable);
});

describe('a call that hangs', () => {
  const hang: Handler = () => undefined;

  /** Lets the call wait long enough to be doubted. What hangs times out at once, but the call only after the verdict. */
  async function hangUntil(verdict: boolean): Promise<unknown> {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const judged = new Promise((resolve) => onTestFinished(reachability.listen(resolve)));
    const hurry = axios.interceptors.request.use(async (call) => {
      if (call.url === '/search') await judged;
      return { ...call, timeout: routes[call.url] === hang ? 30 : 0 };
    });
    onTestFinished(() => {
      vi.useRealTimers();
      axios.interceptors.request.eject(hurry);
    });
    routes['/search'] = hang;
    const failure = request({ url: '/search' }).catch((error: unknown) => error);
    vi.advanceTimersToNextTimer();
    await failure;
    expect(reached).toEqual([verdict]);
    return failure;
  }

  it('is only slow while the server answers a probe', async () => {
    routes['/health'] = reply(200, { status: 'ok' });
    expect(await hangUntil(true)).toMatchObject({ kind: 'timeout' });
  });

  it('is a lost connection when the probe hangs too', async () => {
    routes['/health'] = hang;
    expect(await hangUntil(false)).toBeInstanceOf(LostInOutage);
    expect(reached).toEqual([false]);
  });
});
