import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { scratchFolder } from './testing/scratch-folder';
import { startTestServer } from './testing/test-server';

const METRICS_TOKEN = 'for-prometheus-alone';
const server = await startTestServer({ settings: { RATE_LIMIT: 'on', TRUST_PROXY: '127.0.0.1', METRICS_TOKEN } });
afterAll(() => server.close());
const { api } = server;

describe('a request that can’t be read', () => {
  const post = (payload, type = 'application/json') =>
    api.inject({ method: 'POST', url: '/journeys/search', payload, headers: { 'content-type': type } });

  test.each([
    ['malformed JSON', '{"from":', 400],
    ['no body', '', 422],
    ['deep nesting', `{"from":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 422],
    ['three megabytes', `"${'x'.repeat(3e6)}"`, 413],
  ])('%s is a refusal', async (_, payload, status) => {
    const reply = await post(payload);
    expect(reply.statusCode).toBe(status);
    expect(reply.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  });
});

test('each traveller behind the proxy has a rate limit of their own', async () => {
  const from = (address, claimed = '') =>
    api.inject({ method: 'POST', url: '/journeys/search', headers: { 'x-forwarded-for': claimed + address } });
  for (let count = 0; count < 300; count++) await from('192.0.2.1');

  expect((await from('192.0.2.1')).json().code).toBe('too_many_requests');
  expect((await from('192.0.2.1', '192.0.2.9, ')).statusCode).toBe(429);
  expect((await from('192.0.2.2')).statusCode).toBe(422);
});

test('the log holds no query, body or value from a failed statement', async () => {
  await api.inject('/places/search?q=Markedplace');
  await server.storage.db.execute(sql`alter table users add constraint never check (display_name <> 'Marked Name')`);
  const payload = { email: 'marked@example.com', password: 'marked password', displayName: 'Marked Name' };
  expect((await api.inject({ method: 'POST', url: '/auth/register', payload })).statusCode).toBe(500);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/places/search"');
  expect(log).toContain('violates check constraint');
  expect(log).not.toMatch(/marked|argon2/i);
});

test('it reports its health, and its metrics to the holder of the token', async () => {
  expect([(await api.inject('/health')).statusCode, (await api.inject('/ready')).statusCode]).toEqual([200, 200]);
  const { body } = await api.inject({ url: '/metrics', headers: { authorization: `Bearer ${METRICS_TOKEN}` } });
  expect(body).toContain('forthway_request_seconds_count{method="GET",route="/ready"');
  expect(body).toMatch(/^forthway_failing_jobs 0$/m);
  expect((await api.inject('/metrics')).statusCode).toBe(404);
});

test('with no token, metrics are closed even to loopback, where a proxy may be', async () => {
  const site = await startTestServer();
  onTestFinished(() => site.close());
  for (const headers of [{}, { authorization: 'Bearer undefined' }]) {
    expect((await fetch(`${site.url}/metrics`, { headers })).status).toBe(404);
  }
});

test('a browser gets the app at any address, under security headers, and a program gets a refusal', async () => {
  const site = await startTestServer({ webFolder: scratchFolder({ 'index.html': '<p>Forthway' }) });
  onTestFinished(() => site.close());

  const page = await site.api.inject({ url: '/trips', headers: { accept: 'text/html' } });
  expect(page.body).toBe('<p>Forthway');
  expect(page.headers).toMatchObject({ 'cache-control': 'no-cache', 'x-content-type-options': 'nosniff' });
  expect(page.headers['content-security-policy']).toContain("script-src 'self'");
  expect(page.headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect((await site.api.inject('/trips')).json().code).toBe('not_found');
});

test('it vouches for the phone app that its settings name, and otherwise for none', async () => {
  const print = Array(32).fill('AB').join(':');
  const site = await startTestServer({
    settings: { APP_ID: 'org.example.app', APPLE_TEAM_ID: 'QQ57RJ5UTD', ANDROID_CERT_SHA256: print.toLowerCase() },
  });
  onTestFinished(() => site.close());
  const [APPLE, ANDROID] = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];

  const apple = await site.api.inject(APPLE);
  expect(apple.headers['content-type']).toMatch(/^application\/json/);
  expect(apple.json().applinks.details).toEqual([
    { appIDs: ['QQ57RJ5UTD.org.example.app'], components: expect.arrayContaining([{ '/': '/sign-in' }]) },
  ]);
  expect((await site.api.inject(ANDROID)).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: 'org.example.app', sha256_cert_fingerprints: [print] },
    },
  ]);
  for (const url of [APPLE, ANDROID]) expect((await api.inject(url)).statusCode).toBe(404);
});
