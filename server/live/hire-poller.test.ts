import { join } from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { LoadDocument } from '../feeds/gbfs/gbfs-feed';
import { serviceSettingsSchema } from '../model/services';
import { serveOnLoopback } from '../testing/loopback-server';
import { scratchFolder } from '../testing/scratch-folder';
import { SettableClock } from '../testing/settable-clock';
import { HirePoller } from './hire-poller';

const START = '2027-06-01T09:00:00Z';
const FEEDS = ['station_information', 'station_status'].map((name) => ({ name, url: `${name}.json` }));

function feedFiles(discovery: object = { feeds: FEEDS }): Record<string, string> {
  const json = (ttl: number, data: object) => JSON.stringify({ last_updated: START, ttl, data });
  const status = { station_id: '1', is_installed: 1, is_renting: 1, is_returning: 1, num_bikes_available: 2 };
  return {
    'gbfs.json': json(3600, discovery),
    'station_information.json': json(3600, { stations: [{ station_id: '1', name: 'Leith', lat: 55.97, lon: -3.17 }] }),
    'station_status.json': json(30, { stations: [status] }),
  };
}

function pollerOf(schemes: Record<string, object>, load?: LoadDocument) {
  const hire = Object.entries(schemes).map(([id, settings]) => ({ id, name: id, mode: 'bike_hire', ...settings }));
  const log = { warn: vi.fn(), info: vi.fn() };
  const clock = new SettableClock(START);
  const poller = new HirePoller(serviceSettingsSchema.parse({ hire }).hire, { clock, log, load });
  onTestFinished(() => poller.stop());
  const problems = () => log.warn.mock.calls.map(([{ problem }]) => problem);
  return { poller, clock, log, problems, ids: () => poller.hire.map(({ operator }) => operator.id) };
}

describe('HirePoller', () => {
  it('reads a feed from a folder, with a list for each language and a byte-order mark', async () => {
    const files = feedFiles({ gd: { feeds: [] }, en: { feeds: FEEDS } });
    const folder = scratchFolder({ ...files, 'gbfs.json': `\uFEFF${files['gbfs.json']}` });
    const { poller } = pollerOf({ bikes: { gbfs: join(folder, 'gbfs.json') } });
    await poller.start();
    expect(poller.hire).toMatchObject([{ stations: [{ name: 'Leith', stock: [{ count: 2 }] }] }]);
  });

  it('drops only the scheme whose feed is down, says so once, and takes it back', async () => {
    let isDown = false;
    const url = await serveOnLoopback((request, response) => {
      const [, scheme, name] = request.url!.split('/');
      response.end(isDown && scheme === 'b' ? '<h1>Back soon</h1>' : feedFiles()[name]);
    });
    const { poller, log, problems, ids } = pollerOf({
      a: { gbfs: `${url}/a/gbfs.json` },
      b: { gbfs: `${url}/b/gbfs.json` },
    });
    await poller.start();
    expect(ids()).toEqual(['a', 'b']);
    isDown = true;
    await poller.refresh();
    await poller.refresh();
    expect(ids()).toEqual(['a']);
    expect(problems()).toEqual([expect.stringContaining('/b/station_status.json: it is not JSON')]);
    isDown = false;
    await poller.refresh();
    expect([ids(), log.info.mock.calls.length]).toEqual([['a', 'b'], 1]);
  });

  it('says when a feed answers with old counts', async () => {
    const { poller, clock, problems } = pollerOf({ bikes: { gbfs: join(scratchFolder(feedFiles()), 'gbfs.json') } });
    clock.advance(10 * 60_000);
    await poller.start();
    expect(problems()).toEqual(['its station_status is out of date']);
  });

  it('fetches each document at its own ttl, until it is stopped', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const load = vi.fn(async (location: string) => JSON.parse(feedFiles()[location.split('/').at(-1)!]));
    const { poller } = pollerOf({ bikes: { gbfs: 'memory:/gbfs.json' } }, load);
    await poller.start();
    load.mockClear();
    await vi.advanceTimersByTimeAsync(61_000);
    poller.stop();
    await vi.advanceTimersByTimeAsync(61_000);
    expect(load.mock.calls.map(([location]) => location)).toEqual(Array(2).fill('memory:/station_status.json'));
  });

  it("sends a key to the feed's own origin alone", async () => {
    const keys: Record<string, unknown> = {};
    const elsewhere = await serveOnLoopback((request, response) => {
      keys[request.url!] = request.headers['x-key'];
      response.end(feedFiles()['station_status.json']);
    });
    const url = await serveOnLoopback((request, response) => {
      keys[request.url!] = request.headers['x-key'];
      response.end(
        feedFiles({ feeds: [FEEDS[0], { ...FEEDS[1], url: `${elsewhere}/status` }] })[request.url!.slice(1)],
      );
    });
    await pollerOf({ bikes: { gbfs: `${url}/gbfs.json`, headers: { 'x-key': 'k' } } }).poller.start();
    expect(keys).toEqual({ '/gbfs.json': 'k', '/station_information.json': 'k', '/status': undefined });
  });

  it.each(['', 'file://'])('never reads a local file that a feed on the web names as %s/path', async (scheme) => {
    const folder = scratchFolder(feedFiles());
    const feeds = FEEDS.map(({ name, url }) => ({ name, url: scheme + join(folder, url) }));
    const url = await serveOnLoopback((request, response) =>
      request.url === '/gbfs.json' ? response.end(feedFiles({ feeds })['gbfs.json']) : response.writeHead(404).end(),
    );
    const { poller, problems } = pollerOf({ bikes: { gbfs: `${url}/gbfs.json` } });
    await poller.start();
    expect([poller.hire, problems().length]).toEqual([[], 1]);
  });

  it('says that a feed of free-floating vehicles is not enough', async () => {
    const folder = scratchFolder(feedFiles({ feeds: [{ name: 'vehicle_status', url: 'vehicle_status.json' }] }));
    const { poller, problems } = pollerOf({ bikes: { gbfs: join(folder, 'gbfs.json') } });
    await poller.start();
    expect(problems()).toEqual([expect.stringContaining('it lists no station_information')]);
  });
});
