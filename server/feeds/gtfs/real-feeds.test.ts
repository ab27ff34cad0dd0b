import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { travellersOf } from '@/lib/domain/journey/travellers';

import { priceJourneys } from '../../fares/price-journeys';
import { rideDistanceM, ridePath } from '../../model/ride-path';
import { dayOfDate, runsOn } from '../../model/schedule';
import { firstRide } from '../../testing/priced-rides';
import { realData, withoutRealData } from '../../testing/real-data';
import { withArchive } from '../zip/archive';
import { type Gtfs, readGtfs } from './read-gtfs';

/** Each feed's stop times, and a day on which it runs. */
const FEEDS: Record<string, [number, string | null]> = {
  bydgoszcz: [583_164, '2020-04-16'],
  cairns: [37_790, '2014-05-31'],
  caltrain: [3498, '2023-11-07'],
  'ctran-flex': [2778, null],
  ember: [4158, '2024-01-18'],
  'gb-rail': [465_805, '2017-08-24'],
  'lothian-one-day': [565_461, '2026-06-02'],
  lothian: [1_321_341, '2027-01-06'],
  'mexico-city': [70_714, '2018-01-02'],
  newport: [43_199, '2023-06-13'],
  'porto-alegre-one-day': [454_501, '2026-06-02'],
  'porto-alegre': [130_019, '2019-05-14'],
  tampa: [438_421, '2020-11-17'],
};

const pathOf = (name: string) => realData(`gtfs/${name}.zip`);
const feeds = new Map<string, Promise<Gtfs>>();
const feed = (id: string) =>
  feeds.get(id) ?? feeds.set(id, readGtfs([{ id, path: pathOf(id) }], { allRouteTypes: true })).get(id)!;

/** Fares in dollars leave every price unknown, so their rules are tried with the currency changed. */
async function inPounds(id: string, tables: string[]): Promise<Gtfs> {
  const files: Record<string, string> = {};
  await withArchive({ path: pathOf(id) }, { label: id }, async (archive) => {
    for (const name of tables) files[`${name}.txt`] = (await archive.text(`${name}.txt`)).replaceAll('USD', 'GBP');
  });
  return readGtfs([{ id, path: pathOf(id), fares: { files } }]);
}

function rideOf({ schedule }: Gtfs, from: RegExp, to: RegExp, line = /./) {
  const { stops, routes } = schedule;
  return firstRide(schedule, {
    from: (stop) => from.test(stops.name[stop]),
    to: (stop) => to.test(stops.name[stop]),
    route: (route) => line.test(routes[route].name),
  });
}

function fareOf(gtfs: Gtfs, from: RegExp, to: RegExp, line?: RegExp): number | null {
  return priceJourneys(gtfs, [[rideOf(gtfs, from, to, line)]], [{ age: 'adult' }])[0][0].pricePence;
}

describe.skipIf(withoutRealData)('real feeds', () => {
  it('are all listed here', () => {
    expect(readdirSync(realData('gtfs')).sort()).toEqual(
      Object.keys(FEEDS)
        .map((name) => `${name}.zip`)
        .sort(),
    );
  });

  it.each(Object.entries(FEEDS))('%s loads with no trip lost', async (name, [stopTimes, date]) => {
    const { schedule, report, flex } = await feed(name);
    expect(report.read.find(({ what }) => what === 'stop times')?.count).toBe(stopTimes);
    expect(report.skipped.filter(({ file }) => file.endsWith('trips.txt'))).toEqual([]);
    if (date === null) expect(flex[0].trips).toHaveLength(stopTimes / 2);
    else
      expect(schedule.trips.service.some((service) => runsOn(schedule.services, service, dayOfDate(date)))).toBe(true);
  });

  it('Edinburgh to Tweedbank by rail is £14.10, a Lothian bus £2.40, and a night bus unpriced', async () => {
    const lothian = await feed('lothian');
    expect(fareOf(lothian, /^Edinburgh( Waverley)?$/, /^Tweedbank/)).toBe(1410);
    expect(fareOf(lothian, /./, /./, /^44$/)).toBe(240);
    expect(fareOf(lothian, /./, /./, /^N\d/)).toBeNull();
  });

  it("Caltrain's trains follow the track, and are priced by zone", async () => {
    const caltrain = await feed('caltrain');
    const { trip, fromPosition, toPosition } = rideOf(caltrain, /^San Francisco/, /^San Jose Diridon/);
    // The line is 47 miles long, and the stations are 67 km apart.
    expect(Math.round(rideDistanceM(caltrain.schedule, trip, fromPosition, toPosition) / 1609)).toBe(47);
    expect(ridePath(caltrain.schedule, trip, fromPosition, toPosition).length).toBeGreaterThan(200);
    expect(fareOf(caltrain, /^San Francisco/, /^San Jose Diridon/)).toBeNull();

    const priced = await inPounds('caltrain', ['fare_attributes', 'fare_rules']);
    const fares = [/^22nd/, /^Millbrae/, /^Palo Alto/, /^San Jose Diridon/].map((to) =>
      fareOf(priced, /^San Francisco/, to),
    );
    expect(fares).toEqual([375, 600, 825, 1050]);
  });

  it("C-TRAN's on-demand rides are priced by rider", async () => {
    const { fares, schedule, flex } = await inPounds('ctran-flex', [
      'fare_products',
      'fare_media',
      'rider_categories',
      'fare_leg_rules',
      'fare_transfer_rules',
    ]);
    const ride = {
      feedId: 'ctran-flex',
      routeId: flex[0].trips[0].route.id,
      fromId: '',
      toId: '',
      departAt: 0,
      arriveAt: 0,
    };
    expect(
      priceJourneys({ fares, schedule }, [[ride]], travellersOf({ adults: 2, children: 1, busPass: 0 }))[0][0],
    ).toMatchObject({
      pricePence: 250,
      priceKind: 'exact',
      priceLines: [
        { kind: 'adult', name: 'Adult Local 2 1/2 Hours', unitPence: 125 },
        { kind: 'child', unitPence: 0 },
      ],
    });
  });

  it("Tampa's buses are priced by route, and its streetcar is free", async () => {
    const tampa = await inPounds('tampa', ['fare_attributes', 'fare_rules']);
    expect([/^1$/, /^800$/].map((line) => fareOf(tampa, /./, /./, line))).toEqual([200, 0]);
  });

  it("Ember's rules for routes that it lacks are reported, and price nothing", async () => {
    const ember = await feed('ember');
    expect(ember.schedule.routes.map(({ name }) => name)).toEqual(['E1']);
    expect(ember.report.skipped).toMatchObject([{ file: 'ember/fare_rules.txt', count: 352, examples: ['E3', 'E10'] }]);
  });

  it("Ember's fare is the one on board, with the lower one for buying ahead named", async () => {
    const ember = await feed('ember');
    const [[leg]] = priceJourneys(ember, [[rideOf(ember, /^Inchture/, /^Edinburgh Zoo/)]], [{ age: 'adult' }]);
    expect(leg).toMatchObject({
      pricePence: 930,
      priceKind: 'exact',
      priceLines: [{ name: 'Single, paid on board', ticket: { aheadPence: 710 } }],
    });
  });
});
