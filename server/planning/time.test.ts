import { describe, expect, test } from 'vitest';

import { modesOf, told } from '../testing/sample-planner';
import { A, at, B, C, every, networkOf, on, TAXIS, TRANSIT } from '../testing/text-network';

describe('the window', () => {
  const DUNS = '60  A 06:40  C 07:20\n60  A 18:40  C 19:20';

  test('with nothing soon, the next departure is offered, even beside a car or taxi', async () => {
    const network = await networkOf(DUNS, { A, C }, { taxis: TAXIS });
    const options = network.search(A, C, on('21:30'));
    expect(options.map(modesOf)).toEqual(expect.arrayContaining(['car', 'taxi', 'bus']));
    expect(options.find((option) => modesOf(option) === 'bus').departAt).toBe(on('06:40', '2027-06-02'));
  });

  test('a night at an interchange is passed over for the morning', async () => {
    const network = await networkOf(
      `1  A 22:00  B 22:20
       1  A 07:00  B 07:20
       2  B 06:30  C 06:50
       2  B 07:30  C 07:50`,
      { A, B, C },
    );
    expect(network.search(A, C, on('21:30'), TRANSIT).map(told)).toEqual(['07:00 1 B 2 07:50']);
  });

  test('nothing is offered more than a day off', async () => {
    const network = await networkOf('1 [saturday]  A 10:00  C 10:40', { A, C });
    expect(network.search(A, C, on('09:00'), TRANSIT)).toEqual([]);
  });

  test('arrive-by looks back for the last one in time, and never departs in the past', async () => {
    const network = await networkOf(DUNS, { A, C });
    const arriveBy = (now) =>
      network
        .search(A, C, on('12:00'), { modes: ['bus', 'car'], timeType: 'arrive' }, { now: Date.parse(on(now)) })
        .map(modesOf);
    expect(arriveBy('06:00').sort()).toEqual(['bus', 'car']);
    expect(arriveBy('07:00')).toEqual(['car']);
    expect(arriveBy('11:55')).toEqual([]);
  });

  test.each(['depart', 'arrive'])('pages of a %s search meet with no gap or repeat', async (timeType) => {
    const network = await networkOf(
      `${every(10, 7, 60, (time) => `1  A ${time(0)}  B ${time(15)}`)}
       ${every(20, 7, 30, (time) => `2  B ${time(0)}  C ${time(15)}`)}`,
      { A, B, C },
    );
    const pages = ['09:00', '11:00', '13:00'].flatMap((time) =>
      network.search(at(0.3), C, on(time), { ...TRANSIT, timeType }),
    );
    const arrivals = pages.map(({ arriveAt }) => Date.parse(arriveAt)).sort((a, b) => a - b);
    expect(new Set(arrivals.slice(1).map((time, i) => time - arrivals[i]))).toEqual(new Set([20 * 60_000]));
    expect(new Set(pages.map(({ wayId }) => wayId)).size).toBe(1);
  });

  test('arrive-by leads with the last that is in time', async () => {
    const network = await networkOf('1  A 07:10  C 07:50\n2  A 08:10  B 08:30  C 08:50', { A, B, C });
    expect(network.search(A, C, on('09:00'), { ...TRANSIT, timeType: 'arrive' }).map(told)[0]).toBe('08:10 2 08:50');
  });

  test('nobody rides or walks to meet a bus that passes the door just after the window', async () => {
    const network = await networkOf(
      'Out  B 10:05  A 10:20\nIn  A 10:30  Near 10:43  B 10:45  D 11:20',
      { A, Near: at(8.5), B, D: at(30) },
      { fares: [{ adultPence: 200 }] },
    );
    expect(network.search(B, at(30), on('08:25'), TRANSIT).map(told)).toEqual(['10:45 In 11:20']);
  });

  test('a journey has one id, whenever and for whomever it is asked', async () => {
    const network = await networkOf(DUNS, { A, C });
    const [first] = network.search(at(0.3), C, on('06:00'), TRANSIT);
    const [again] = network.search(at(0.3), C, on('07:30'), {
      timeType: 'arrive',
      modes: ['bus'],
      party: { adults: 2, children: 1, busPass: 0 },
    });
    expect(again.id).toBe(first.id);
  });

  test('times carry the offset in force, and a ride across the clock change takes its real length', async () => {
    const network = await networkOf('N [saturday]  A 25:40  C 26:10', { A, C });
    const [option] = network.search(A, C, '2027-10-31T01:00:00+01:00', TRANSIT);
    expect(option).toMatchObject({
      departAt: '2027-10-31T01:40:00+01:00',
      arriveAt: '2027-10-31T01:10:00+00:00',
      durationMin: 30,
    });
  });

  test('past the last day, it says so, unless bus and rail are off', async () => {
    const network = await networkOf(DUNS, { A, C });
    expect(() => network.search(A, C, '2031-01-02T10:00:00Z')).toThrow('timetables end on 31 December 2030');
    expect(() => network.search(A, C, '2025-12-01T10:00:00Z')).toThrow('timetables begin on 1 January 2026');
    expect(network.search(A, C, '2031-01-02T10:00:00Z', { modes: ['car'] })).toHaveLength(1);
  });
});
