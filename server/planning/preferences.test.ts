import { describe, expect, test } from 'vitest';

import { modesOf, told } from '../testing/sample-planner';
import { A, at, B, C, networkOf, on, TRANSIT } from '../testing/text-network';

const walkMinutes = ({ legs }) =>
  legs
    .filter(({ mode }) => mode === 'walk')
    .map((leg) => (Date.parse(leg.arriveAt) - Date.parse(leg.departAt)) / 60_000);

describe("the traveller's preferences", () => {
  const CHANGE = `1  A 10:30  B 10:40
                  2  Over 10:49  C 11:00
                  2  Over 11:19  C 11:30`;
  const search = async (preferences, from = at(-0.6)) =>
    (await networkOf(CHANGE, { A, B, Over: at(10.3), C })).search(from, C, on('10:00'), { ...TRANSIT, preferences });

  test.each([
    [{}, '10:20 1 Over 2 11:00'],
    [{ walkSpeed: 'fast' }, '10:22 1 Over 2 11:00'],
    [{ walkSpeed: 'slow' }, '10:15 1 Over 2 11:30'],
    [{ extraChangeMin: 3 }, '10:20 1 Over 2 11:30'],
  ])('%j gives %s', async (preferences, journey) => {
    expect((await search(preferences)).map(told)).toEqual([journey]);
  });

  test('the longest walk limits each walk, at their own pace, between vehicles too', async () => {
    expect(walkMinutes((await search({ maxWalkMin: 10 }))[0]).map(Math.ceil)).toEqual([10, 5]);
    expect(await search({ maxWalkMin: 9 })).toEqual([]);
    expect(await search({ maxWalkMin: 10, walkSpeed: 'slow' })).toEqual([]);
    expect(
      [await search({ maxWalkMin: 4 }, A), await search({ maxWalkMin: 5 }, A)].map(({ length }) => length),
    ).toEqual([0, 1]);
  });

  test('it can be longer than the usual limit', async () => {
    expect(
      [await search({}, at(-3.4)), await search({ maxWalkMin: 60 }, at(-3.4))].map(({ length }) => length),
    ).toEqual([0, 1]);
  });

  test('step-free avoids stops and vehicles known not to take a wheelchair, and cycling, and never calls unknown yes', async () => {
    const places = { A, Steps: at(19.9), Ramp: at(20.3) };
    const row = (id, wheelchair) => `${id},${id},${places[id].lat},${places[id].lon},${wheelchair}`;
    const files = {
      'stops.txt': [
        'stop_id,stop_name,stop_lat,stop_lon,wheelchair_boarding',
        row('A', 1),
        row('Steps', 2),
        row('Ramp', 0),
      ].join('\n'),
    };
    const network = await networkOf(
      '1 [no_wheelchairs]  A 10:00  Steps 10:20  Ramp 10:21\n1  A 10:30  Steps 10:50  Ramp 10:51',
      places,
      { files },
    );
    const ask = (preferences) => network.search(A, C, on('09:55'), { modes: ['bus', 'walk', 'cycle'], preferences });

    expect(ask({}).map(modesOf)).toEqual(['bus', 'bus', 'cycle']);
    expect(ask({ stepFree: true }).map(({ legs: [bus] }) => [bus.departAt, bus.toName, bus.stepFree])).toEqual([
      [on('10:30'), 'Ramp', 'unknown'],
    ]);
  });
});
