import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { distanceM } from '@/lib/domain/geo';
import { MODES } from '@/lib/domain/mode';

import { readGbfs } from '../feeds/gbfs/read-gbfs';
import { readStreets } from '../network/read-streets';
import { serviceSettingsSchema } from '../model/services';
import { expectSoundOptions } from '../testing/option-rules';
import { Dice } from '../testing/random-network';
import { realData, withoutRealData } from '../testing/real-data';
import { lothianPlanner, modesOf, plannerOf } from '../testing/sample-planner';
import { gtfsOf } from '../testing/timetable-text';

const feed = (id) => ({ id, path: realData(`gtfs/${id}.zip`) });
const streets = async (name) => (await readStreets(realData(`osm/${name}.osm.pbf`))).graph;

/** A fare in dollars is unknown here, so the fare rules are tried as if the amounts were pounds. */
function inPounds(id) {
  const files = Object.entries(unzipSync(readFileSync(feed(id).path)));
  return {
    id,
    files: Object.fromEntries(files.map(([name, bytes]) => [name, strFromU8(bytes).replaceAll('USD', 'GBP')])),
  };
}

function stopNamed({ data }, name) {
  const { stops } = data.timetable.schedule;
  const stop = stops.name.findIndex((each) => each.startsWith(name));
  return { lat: stops.lat[stop], lon: stops.lon[stop] };
}

/** Searches between doors near random stops, both departing and arriving, and holds each reply to the rules. */
function searchAtRandom(network, time, count, isNear = () => true) {
  const { stops } = network.data.timetable.schedule;
  const dice = new Dice(7);
  const doors = stops.id.map((_, stop) => ({ lat: stops.lat[stop] - 0.0004, lon: stops.lon[stop] })).filter(isNear);
  return Array.from({ length: count }).flatMap((_, i) => {
    const query = {
      from: dice.pick(doors),
      to: dice.pick(doors),
      time,
      timeType: i % 2 ? 'arrive' : 'depart',
      modes: [...MODES],
    };
    const options = network.search(query.from, query.to, time, query);
    expectSoundOptions(options, query);
    return options;
  });
}

describe.skipIf(withoutRealData)('real networks', () => {
  test("Lothian's timetable with central Edinburgh's streets", async () => {
    const network = await lothianPlanner();
    const time = '2027-06-01T09:00:00+01:00';

    const toTweedbank = network.search({ lat: 55.9519, lon: -3.1904 }, { lat: 55.6059, lon: -2.759 }, time);
    expect(toTweedbank.find((option) => modesOf(option) === 'rail').totalPricePence).toBe(1410);

    const isCentral = (door) => distanceM(door, { lat: 55.952, lon: -3.196 }) < 1200;
    const walks = searchAtRandom(network, time, 4, isCentral).flatMap(({ legs }) =>
      legs.filter(({ mode }) => mode === 'walk'),
    );
    expect(walks.filter(({ estimated }) => !estimated).length).toBeGreaterThan(0.8 * walks.length);
    expect(searchAtRandom(network, time, 6).map(modesOf)).toEqual(
      expect.arrayContaining(['bus', 'bus bus', 'taxi', 'car']),
    );
  });

  test("Newport's buses on its streets", async () => {
    const network = await plannerOf([feed('newport')], { graph: await streets('newport') });
    const isInTown = (door) => distanceM(door, { lat: 51.578, lon: -2.997 }) < 1500;
    const options = searchAtRandom(network, '2023-06-13T10:00:00+01:00', 8, isInTown);
    expect(options.map(modesOf)).toEqual(expect.arrayContaining(['bus', 'walk', 'cycle', 'car']));
    expect(options.flatMap(({ legs }) => legs).filter(({ estimated }) => estimated).length).toBe(0);
  });

  test("C-TRAN's on-demand zones, with their Fares v2", async () => {
    const time = '2025-10-01T10:00:00-07:00';
    const search = async (source) =>
      (await plannerOf([source])).search({ lat: 45.6425, lon: -122.658 }, { lat: 45.6425, lon: -122.65 }, time, {
        modes: ['drt'],
      });

    const [option] = await search(feed('ctran-flex'));
    expect(option).toMatchObject({ departAt: time, totalPricePence: null });
    expect(option.legs[0]).toMatchObject({
      mode: 'drt',
      line: 'Rose Village',
      operatorPhone: expect.stringMatching(/\d/),
    });
    expect((await search(inPounds('ctran-flex')))[0].totalPricePence).toBe(125);
  });

  test("Caltrain's zone fares", async () => {
    const network = await plannerOf([inPounds('caltrain')]);
    const time = '2023-11-07T08:00:00-08:00';
    const fareTo = (name) =>
      network.search(stopNamed(network, 'San Francisco'), stopNamed(network, name), time, { modes: ['rail'] })[0]
        .totalPricePence;
    expect(['22nd Street', 'Palo Alto', 'San Jose Diridon'].map(fareTo)).toEqual([375, 825, 1050]);
    searchAtRandom(network, time, 6);
  });

  test.each([
    ['baywheels', true],
    ['v23', true],
    ['v3', false],
  ])('a bike is offered from the GBFS feed %s if it has one', async (name, hasBikes) => {
    const read = (part) => JSON.parse(readFileSync(realData(`gbfs/${name}_${part}.json`), 'utf8'));
    const [scheme] = serviceSettingsSchema.parse({
      hire: [{ id: name, name, mode: 'bike_hire', gbfs: 'gbfs.json' }],
    }).hire;
    const fleet = readGbfs(
      scheme,
      { station_information: read('station_information'), station_status: read('station_status') },
      0,
    );
    const start = fleet.stations.find(({ stock }) => stock.some(({ count }) => count > 0)) ?? fleet.stations[0];
    // The format's own samples have their stations together, or only one, so a dock is added to ride to.
    const dock = { ...start, id: 'dock', name: 'Dock', lat: start.lat - 0.02, docks: null };
    const timetable = { id: 'test', files: gtfsOf('1  A 10:00  B 10:10', { places: { A: start, B: dock } }) };
    const network = await plannerOf([timetable], { hire: [{ ...fleet, stations: [...fleet.stations, dock] }] });

    const options = network.search(
      start,
      dock,
      '2027-06-01T10:00:00Z',
      { modes: ['bike_hire'] },
      { now: Date.parse('2027-06-01T10:00:00Z') },
    );
    expect(options.map(({ legs }) => legs[0].stationId)).toEqual(hasBikes ? [start.id] : []);
  });
});
