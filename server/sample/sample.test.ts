import { beforeAll, describe, expect, test } from 'vitest';

import towns from '@/assets/region/towns.json';
import { between, distanceM } from '@/lib/domain/geo';
import { BRIDGES } from '@/lib/domain/region/bridges';
import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { COUNCIL_AREAS } from '@/lib/domain/region/council-area';
import { LAND } from '@/lib/domain/region/land';
import { Outline } from '@/lib/domain/region/outline';
import { Region } from '@/lib/domain/region/region';

import { LiveFeeds } from '../live/live-feeds';
import { cardsOf, modesOf, sampleHire, samplePlanner } from '../testing/sample-planner';
import { SettableClock } from '../testing/settable-clock';
import { SampleHireFeeds } from './hire-feeds';
import { sampleLines } from './line';
import { SampleLiveFeed } from './live-feed';
import { BUS_STOPS, STATIONS } from './places';

const TUESDAY = '2027-06-01T09:00:00+01:00';
const TRANSIT = { modes: ['bus', 'rail'] };
const region = new Region(BUNDLED_BOUNDARIES);
const TOWNS = towns
  .map(([name, lat, lon, population]) => ({ name, lat, lon, population }))
  .filter((town) => town.population >= 5000 && region.locate(town));
const stop = (name) => BUS_STOPS.get(name) ?? STATIONS.get(name);
const EDINBURGH = stop('Princes Street');

let network;
beforeAll(async () => {
  network = await samplePlanner();
});

function refusalOf(search) {
  try {
    return search();
  } catch (error) {
    return error.body;
  }
}

describe('timetables', () => {
  test('every town of 5,000 or more has a priced bus or train from its centre', () => {
    expect(TOWNS.length).toBeGreaterThan(55);
    for (const town of [...TOWNS, ...['Leith', 'Melrose', 'Duns', 'Lauder', 'Crail', 'Edinburgh Airport'].map(stop)]) {
      const to = distanceM(town, EDINBURGH) < 1000 ? stop('Leith') : EDINBURGH;
      const [option] = network.search(town, to, TUESDAY, TRANSIT);
      expect(option?.totalPricePence ?? 0, town.name).toBeGreaterThan(0);
      expect(Date.parse(option.departAt) - Date.parse(TUESDAY), town.name).toBeLessThan(2 * 3_600_000);
    }
  });

  test.each(['Glasgow Queen Street', 'Stirling', 'Perth', 'Dundee', 'Berwick-upon-Tweed', 'Carlisle', 'Newcastle'])(
    'there is a train from %s, on a Sunday fifty years on',
    (city) => {
      const options = network.search(STATIONS.get(city), EDINBURGH, '2077-06-06T12:00:00+01:00', { modes: ['rail'] });
      expect(options[0].totalPricePence).toBeGreaterThan(0);
    },
  );

  test('lines keep to land and bridges', () => {
    const land = new Outline([LAND.coordinates]);
    const isAfloat = (point) =>
      land.indexAt(point) < 0 &&
      !land.nearestEdge(point, 250) &&
      !BRIDGES.some(({ from, to }) => distanceM(from, point) + distanceM(point, to) < distanceM(from, to) + 150);
    const afloat = sampleLines().flatMap(({ name, route }) =>
      route.slice(1).flatMap(({ place }, i) => {
        const points = Array.from({ length: 40 }, (_, step) => between(route[i].place, place, step / 40));
        return points.some(isAfloat) ? [`${name}: ${route[i].place.name} to ${place.name}`] : [];
      }),
    );
    expect(afloat).toEqual([]);
  });

  test('children pay half, and pass holders ride buses free', () => {
    const pence = (party, modes) =>
      network.search(stop('Linlithgow'), EDINBURGH, TUESDAY, {
        modes,
        party: { adults: 0, children: 0, busPass: 0, ...party },
      })[0].totalPricePence;
    expect(pence({ adults: 2, children: 2 }, ['bus'])).toBe(3 * pence({ adults: 1 }, ['bus']));
    expect(pence({ busPass: 1 }, ['bus'])).toBe(0);
    expect(pence({ busPass: 1 }, ['rail'])).toBe(pence({ adults: 1 }, ['rail']));
  });

  test('the live feed has a few late trips, and a test can delay or cancel any', async () => {
    const clock = new SettableClock(TUESDAY);
    const feed = new SampleLiveFeed(clock);
    const log = { warn: (problem) => expect.fail(JSON.stringify(problem)), info() {}, debug() {} };
    const feeds = new LiveFeeds({ schedule: network.data.timetable.schedule, sources: [feed], clock, log });
    const firstTrain = async () => {
      await feeds.poll();
      const context = { now: Date.parse(TUESDAY), live: feeds.runs() };
      return network.search(stop('Edinburgh Waverley'), stop('Tweedbank'), TUESDAY, { modes: ['rail'] }, context)[0]
        .legs[0];
    };

    const { tripId } = await firstTrain();
    const late = [...feeds.runs().values()].filter((run) => run.departDelaySec[0] >= 120);
    expect(late.length / feeds.runs().size).toBeCloseTo(0.15, 1);
    feed.delay(tripId, 12);
    expect(await firstTrain()).toMatchObject({ tripId, delayMin: 12 });
    feed.cancel(tripId);
    expect((await firstTrain()).tripId).not.toBe(tripId);
  });
});

describe('other modes', () => {
  test('from every town, there are at least three combinations of modes to Edinburgh', () => {
    for (const town of TOWNS.filter((each) => distanceM(each, EDINBURGH) > 1000)) {
      const options = network.search(town, EDINBURGH, TUESDAY);
      expect(new Set(options.map(modesOf)).size, town.name).toBeGreaterThanOrEqual(3);
      expect(cardsOf(options).length, town.name).toBeLessThanOrEqual(10);
    }
  });

  test('taxis serve every area, with a tariff in all but Clackmannanshire', () => {
    for (const { code, name } of COUNCIL_AREAS) {
      const town = TOWNS.find((each) => region.locate(each).code === code);
      const [taxi] = network.search(town, stop('Leith'), TUESDAY, { modes: ['taxi'] });
      expect(taxi.totalPricePence === null, name).toBe(name === 'Clackmannanshire');
      expect(taxi.legs[0].operatorPhone).toMatch(/^0131 496 0\d{3}$/);
    }
  });

  test.each([
    ['St Andrews', 'Crail'],
    ['Melrose', 'Lauder'],
  ])("DRT runs from %s to %s at an hour's notice, and can't be booked later", (from, to) => {
    const now = Date.parse(TUESDAY);
    const [option] = network.search(stop(from), stop(to), TUESDAY, { modes: ['drt'] }, { now });
    expect(option.legs[0]).toMatchObject({ mode: 'drt', departAt: '2027-06-01T10:00:00+01:00', bookBy: TUESDAY });
    const book = (at) => () =>
      network.planner.reprice(option, [option.legs[0].id], option.travellers, network.context(at));
    expect(book(now)()[0].pricePence).toBe(option.totalPricePence);
    expect(book(now + 60_000)).toThrow('too late to book');
  });

  test('DRT takes to the train someone who would not walk to it', () => {
    const ways = (preferences) =>
      network
        .search({ lat: 55.6, lon: -2.75 }, EDINBURGH, TUESDAY, { modes: ['drt', 'rail', 'walk'], preferences })
        .map(modesOf);
    expect(ways({})).toContain('rail');
    expect(new Set(ways({ maxWalkMin: 9 }))).toEqual(new Set(['drt rail']));
  });

  test('DRT that has closed for the night is offered for the morning', () => {
    const [option] = network.search(stop('Melrose'), stop('Lauder'), '2027-06-01T23:30:00+01:00', { modes: ['drt'] });
    expect(option.departAt).toBe('2027-06-02T07:00:00+01:00');
  });

  test.each(['depart', 'arrive'])('a station that reports no bikes is not used, or booked (%s)', async (timeType) => {
    const feeds = new SampleHireFeeds(new SettableClock(0));
    const search = (hire) =>
      network.search(
        stop('Leith'),
        stop('Stockbridge'),
        TUESDAY,
        { modes: ['bike_hire', 'walk'], timeType },
        { now: Date.parse(TUESDAY) - 3_600_000, ...(hire && { hire }) },
      );
    const option = search().find((each) => modesOf(each) === 'bike_hire');
    const ride = option.legs.find(({ mode }) => mode === 'bike_hire');

    feeds.setAvailable(ride.stationId, 0);
    const hire = (await sampleHire(feeds)).map((fleet) => ({ ...fleet, staleAt: Infinity }));

    expect(search(hire).flatMap(({ legs }) => legs.map((leg) => leg.stationId))).not.toContain(ride.stationId);
    const context = { ...network.context(TUESDAY), hire };
    expect(() => network.planner.reprice(option, [ride.id], option.travellers, context)).toThrow(
      'There is no bike left at Leith',
    );
    const dayAhead = network.search(stop('Leith'), stop('Stockbridge'), TUESDAY, { modes: ['bike_hire'] }, { hire });
    expect(dayAhead[0].legs).toContainEqual(
      expect.objectContaining({ stationId: ride.stationId, availabilityUnknown: true }),
    );
  });

  test('a stale hire feed drops its own legs, and never the search', async () => {
    const options = network.search(stop('Leith'), stop('Morningside'), TUESDAY, {}, { hire: await sampleHire() });
    expect(options.map(modesOf).join()).toContain('bus');
    expect(options.map(modesOf).join()).not.toMatch(/bike_hire|car_club/);
  });

  test('a booking for more people than the taxi seats is refused', () => {
    const [option] = network.search(stop('Melrose'), stop('Kelso'), TUESDAY, { modes: ['taxi'] });
    const five = Array.from({ length: 5 }, () => ({ age: 'adult' as const }));
    expect(() => network.planner.reprice(option, [option.legs[0].id], five, network.context(0))).toThrow(
      'can seat only 4',
    );
  });
});

describe('ends', () => {
  test('lists the areas crossed, in order', () => {
    const [option] = network.search(stop('Edinburgh Waverley'), stop('Tweedbank'), TUESDAY, { modes: ['rail'] });
    expect(option.areas.map(({ name }) => name)).toEqual(['City of Edinburgh', 'Midlothian', 'Scottish Borders']);
  });

  test('London is beyond coverage, and the nearest covered station is offered', () => {
    expect(refusalOf(() => network.search(stop('Galashiels'), { lat: 51.5074, lon: -0.1278 }, TUESDAY))).toMatchObject({
      code: 'outside_coverage',
      field: 'to',
      nearest: { name: 'Newcastle' },
    });
  });

  test.each([
    ['the open firth', { lat: 56.08, lon: -3 }],
    ['the open sea', { lat: 56.2, lon: -2.3 }],
    ['the Isle of May', { lat: 56.1856, lon: -2.5575 }],
  ])('no road or path reaches %s', (_, point) => {
    expect(refusalOf(() => network.search(EDINBURGH, point, TUESDAY))).toMatchObject({
      code: 'unreachable',
      field: 'to',
    });
    expect(refusalOf(() => network.search(point, EDINBURGH, TUESDAY))).toMatchObject({
      code: 'unreachable',
      field: 'from',
    });
  });

  test('Burntisland to Granton on foot goes by a bridge', () => {
    const [walk] = network.search(stop('Burntisland'), stop('Granton'), TUESDAY, { modes: ['walk'] });
    expect(walk.legs[0].distanceM).toBeGreaterThan(25_000);
  });
});
