import { describe, expect, test } from 'vitest';

import { modesOf, told } from '../testing/sample-planner';
import { A, at, B, D, every, networkOf, on, TAXIS } from '../testing/text-network';

describe('park and ride', () => {
  const viaSite = async (site, to, modes = ['car', 'rail', 'walk']) => {
    const text = every(20, 10, 6, (time) => `T [rail]  Site ${time(0)}  Town ${time(8)}`);
    const network = await networkOf(
      text,
      { Site: site, Town: to },
      { parkAndRide: [{ name: 'Car park', ...site }], fares: [{ adultPence: 200 }] },
    );
    return network.search(A, to, on('10:00'), { modes });
  };

  test('is offered when the drive is a real part of the way', async () => {
    const out = await viaSite(at(7), at(12));
    const option = out.find((each) => modesOf(each) === 'car rail');
    expect(option).toMatchObject({ needs: 'own_car', changes: 1 });
    expect(option.co2Grams).toBe(Math.round((option.legs[0].distanceM * 170 + option.legs[1].distanceM * 35) / 1000));
  });

  test.each([
    ['longer than going all the way', at(14), at(12)],
    ['300 m', at(0.3), at(12)],
  ])('is not offered when the drive is %s', async (_, site, to) => {
    expect((await viaSite(site, to)).map(modesOf)).not.toContain('car rail');
  });

  test('a car comes last only from a park-and-ride site, and says so', async () => {
    const text = 'T [rail]  D 10:10  Station 10:25  Site 10:30';
    const places = { D, Station: at(12), Site: at(8) };
    const network = await networkOf(text, places, { parkAndRide: [{ name: 'Car park', ...places.Site }] });
    const combined = network.search(D, A, on('10:00'), { modes: ['car', 'rail'] }).filter(({ changes }) => changes > 0);
    expect(combined.map((option) => [told(option), option.needs])).toEqual([
      [expect.stringMatching(/^10:10 T Car park car/), 'parked_car'],
    ]);
  });
});

describe('bikes, taxis and walks', () => {
  test('an own bike is left at the stop, unless the train takes bikes', async () => {
    const search = async (tags) => {
      const network = await networkOf(`T [${tags}]  B 10:30  Far 10:55`, { B, Far: at(50) });
      return network.search(at(5), at(55), on('09:30'), { modes: ['cycle', 'rail'] }).map(modesOf);
    };
    expect(await search('rail bikes')).toEqual(['cycle rail cycle']);
    expect(await search('rail')).toEqual([]);
  });

  test('a taxi is at least ten minutes away, and has five minutes to make the train', async () => {
    const text = every(5, 10, 12, (time) => `T [rail]  B ${time(0)}  Far ${time(30)}`);
    const network = await networkOf(text, { B, Far: at(60) }, { taxis: TAXIS });
    const options = network.search(
      at(5),
      at(60),
      on('10:00'),
      { modes: ['taxi', 'rail'] },
      { now: Date.parse(on('10:00')) },
    );

    expect(options.find((option) => modesOf(option) === 'taxi').departAt).toBe(on('10:10'));
    const [taxi, train] = options.find((option) => modesOf(option) === 'taxi rail').legs;
    expect(taxi.departAt >= on('10:10')).toBe(true);
    expect(Date.parse(train.departAt) - Date.parse(taxi.arriveAt)).toBe(5 * 60_000);
  });

  test('a taxi or car must have the seats', async () => {
    const network = await networkOf('1  A 10:00  B 10:20', { A, B }, { taxis: TAXIS });
    const modesFor = (adults) =>
      network
        .search(A, B, on('09:50'), { modes: ['taxi', 'car'], party: { adults, children: 0, busPass: 0 } })
        .map(modesOf);
    expect([4, 5, 6].map((adults) => modesFor(adults).sort())).toEqual([['car', 'taxi'], ['car'], []]);
  });

  test('with walking off, short walks to a stop remain, and longer ones and walking alone go', async () => {
    const network = await networkOf('1  A 10:30  B 10:50', { A, B });
    const search = (from, to, modes) => network.search(from, to, on('10:00'), { modes }).map(modesOf);
    expect(search(at(0.4), B, ['bus'])).toEqual(['bus']);
    expect(search(at(1.2), B, ['bus'])).toEqual([]);
    expect(search(at(1.2), B, ['bus', 'walk'])).toEqual(['bus']);
    expect(search(A, at(0.4), ['bus'])).toEqual([]);
  });

  test('long walks and rides are capped only when something else is on', async () => {
    const network = await networkOf('1  A 10:30  B 10:50', { A, B });
    const search = (modes) => network.search(at(0, 10), at(45, 10), on('10:00'), { modes }).map(modesOf);
    expect(search(['walk', 'cycle']).sort()).toEqual(['cycle', 'walk']);
    expect(search(['walk', 'cycle', 'car'])).toEqual(['car']);
  });

  test("even a few minutes' walk doesn't hide what arrives sooner", async () => {
    const network = await networkOf('1  A 10:00  B 10:20', { A, B }, { taxis: TAXIS });
    expect(network.search(A, at(0.3), on('10:00')).map(modesOf).sort()).toEqual(['cycle', 'taxi', 'walk']);
  });

  test('only connected operators are bookable', async () => {
    const network = await networkOf('1  A 10:00  B 10:20', { A, B }, { taxis: TAXIS });
    const options = network.search(
      A,
      B,
      on('09:50'),
      { modes: ['bus', 'taxi', 'car'] },
      { connected: new Set(['cab']) },
    );
    expect(Object.fromEntries(options.map(({ legs: [leg] }) => [leg.mode, leg.bookable]))).toEqual({
      bus: false,
      taxi: true,
      car: false,
    });
  });
});
