import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { serveOnLoopback } from '../testing/loopback-server';
import { scratchFolder } from '../testing/scratch-folder';
import { Download } from './download';

function downloader(pace?) {
  const folder = scratchFolder();
  return async (url, headers = {}, onProgress = () => {}) => {
    const download = new Download({ url, headers }, folder, pace);
    await download.update(onProgress);
    await download.accept();
    return download.good;
  };
}

test('follows a redirect, and keeps the key from the other host', async () => {
  const keys = [];
  const mirror = await serveOnLoopback((request, reply) => {
    keys.push(request.headers['x-api-key']);
    reply.end('timetable');
  });
  const home = await serveOnLoopback((request, reply) => {
    keys.push(request.headers['x-api-key']);
    reply.writeHead(302, { location: `${mirror}/bus.zip` }).end();
  });
  const progress = [];

  const path = await downloader()(`${home}/latest/`, { 'x-api-key': 'secret' }, (step) => progress.push(step));

  expect(readFileSync(path, 'utf8')).toBe('timetable');
  expect(keys).toEqual(['secret', undefined]);
  expect(progress.at(-1)).toMatchObject({ bytesRead: 9, totalBytes: 9 });
});

test('keeps its copy on a 304', async () => {
  const asked = [];
  const url = await serveOnLoopback((request, reply) => {
    asked.push(request.headers['if-none-match']);
    if (request.headers['if-none-match'] === '"v1"') reply.writeHead(304).end();
    else reply.writeHead(200, { etag: '"v1"' }).end('timetable');
  });
  const get = downloader();

  await get(`${url}/bus.zip`);

  expect(readFileSync(await get(`${url}/bus.zip`), 'utf8')).toBe('timetable');
  expect(asked).toEqual([undefined, '"v1"']);
});

test.each([
  ['a missing key', (reply) => reply.writeHead(401).end(), /answered 401 Unauthorized. It may need a key/],
  ['an error page', (reply) => reply.end('\n<!DOCTYPE html><p>Sign in'), /sent a web page/],
  ['a huge file', (reply) => reply.writeHead(200, { 'content-length': 9e9 }).write('x'), /limit of 8 GB/],
  ['a redirect loop', (reply) => reply.writeHead(302, { location: '/bus.zip' }).end(), /redirects too many times/],
  [
    'a cut connection',
    (reply) => reply.writeHead(200, { 'content-length': 100 }).write('half', () => reply.destroy()),
    /connection was cut/,
  ],
])('%s is named without the key, and spares the last copy', async (_, fail, message) => {
  let answer = (reply) => reply.end('good');
  const url = `${await serveOnLoopback((request, reply) => answer(reply))}/bus.zip?api_key=secret`;
  const get = downloader();
  const path = await get(url);

  answer = fail;
  const error = await get(url).catch((error) => error);

  expect(error.message).toMatch(message);
  expect(error.message).toContain('/bus.zip');
  expect(error.message).not.toContain('secret');
  expect(readFileSync(path, 'utf8')).toBe('good');
});

const IMPATIENT = { replyMs: 300, stepMs: 300, stepBytes: 100 };

function drip(reply, bytesAtATime, drops) {
  const timer = setInterval(() => (drops-- > 0 ? reply.write('x'.repeat(bytesAtATime)) : reply.end()), 10);
  reply.on('close', () => clearInterval(timer));
}

test.each([
  ['never replies', () => {}, /timed out, with no reply/],
  ['trickles', (reply) => drip(reply, 1, Infinity), /timed out, as it came too slowly/],
])('a server that %s is given up on', async (_, answer, message) => {
  const url = await serveOnLoopback((_, reply) => answer(reply));
  await expect(downloader(IMPATIENT)(url)).rejects.toThrow(message);
});

test('a long download that keeps pace is not', async () => {
  const url = await serveOnLoopback((_, reply) => drip(reply, 100, 150));
  const path = await downloader({ ...IMPATIENT, replyMs: 5000, stepMs: 1000 })(url);
  expect(readFileSync(path)).toHaveLength(15_000);
});
