import { beforeAll, describe, expect, test } from 'vitest';

import { MODES } from '@/lib/domain/mode';

import { modesOf, samplePlanner } from '../testing/sample-planner';
import { A, at, B, C, networkOf, on, TRANSIT } from '../testing/text-network';

const outlookOf = ({ planner, context }, journey, asked = {}) =>
  planner.outlook({ journeys: [journey], refs: [], modes: [...MODES], ...asked }, context(on('00:00')))[0];

describe('the last one back, on the sample', () => {
  const EDINBURGH = { lat: 55.9519, lon: -3.1904 };
  let network;
  beforeAll(async () => {
    network = await samplePlanner();
  });

  test('counts DRT', () => {
    const [journey] = network.search({ lat: 55.72, lon: -2.262 }, { lat: 55.778, lon: -2.343 }, on('10:00'));
    expect(outlookOf(network, journey)).toMatchObject({
      lastBackAt: expect.stringMatching(/T19:[34]/),
      lastBackBy: ['drt'],
    });
  });

  test('goes to where the car was left', () => {
    const options = network.search({ lat: 55.945, lon: -2.6 }, EDINBURGH, on('10:00'), {
      modes: ['car', 'rail', 'walk'],
    });
    const journey = options.find((option) => modesOf(option) === 'car rail');
    expect(outlookOf(network, journey)).toMatchObject({
      lastBackTo: journey.legs[0].toName,
      lastBackAt: expect.stringMatching(/T2[23]:/),
    });
  });

  test('is for the day asked about, when the way out is the night before', () => {
    const query = { timeType: 'arrive', ...TRANSIT };
    const [journey] = network.search({ lat: 55.4227, lon: -2.7867 }, EDINBURGH, on('10:00', '2027-06-06'), query);
    expect([journey.departAt, outlookOf(network, journey).lastBackAt].map((time) => time.slice(0, 10))).toEqual([
      '2027-06-05',
      '2027-06-06',
    ]);
  });
});

test('"if you miss it" names the extra fare and the long walk, and the trips that it relies on, from a ref too', async () => {
  const network = await networkOf(
    `1  A 10:00  B 10:20
     2  B 10:25  C 10:45
     X  B 10:50  Off 11:05`,
    { A, B, C, Off: at(20, 1.2) },
    { fares: [{ routes: ['X'], adultPence: 500 }, { adultPence: 200 }] },
  );
  const [journey] = network.search(A, C, on('09:50'), TRANSIT);
  const outlook = outlookOf(network, journey);
  expect(outlook).toMatchObject({
    missedChanges: [{ arriveAt: on('11:25'), extraPence: 300, walkMin: 20 }],
    tripIds: ['X-1'],
  });
  expect(
    outlookOf(network, journey, { journeys: [], refs: [journey.ref], from: A, to: C, party: journey.party }),
  ).toEqual(outlook);
});
