import { describe, expect, test } from 'vitest';

import { modesOf, told } from '../testing/sample-planner';
import { A, at, B, every, networkOf, on, TAXIS } from '../testing/text-network';

describe('the car', () => {
  const [SITE, TOWN] = [at(7), at(12)];
  const TRAINS = every(
    20,
    10,
    6,
    (time) => `T [rail]  Site ${time(0)}  Town ${time(8)}\nT [rail]  Town ${time(10)}  Site ${time(18)}`,
  );
  const outline = [at(11, -1), at(13, -1), at(13, 1), at(11, 1)];
  const networkWith = (tariff, siteTariff = { dayPence: 0 }) =>
    networkOf(
      TRAINS,
      { Site: SITE, Town: TOWN },
      {
        parkAndRide: [{ name: 'Car park', ...SITE, tariff: siteTariff }],
        parkingZones: [{ name: 'Centre', outline, tariff }],
        fares: [{ adultPence: 200 }],
      },
    );
  const CAR = { modes: ['car', 'rail', 'walk'] };
  const drive = (options, modes = 'car') => options.find((option) => modesOf(option) === modes);

  test.each([
    [
      'is by the hour, for a stay that is not known',
      { perHourPence: 400 },
      { pricePence: null, fromPence: 240, priceKind: 'unknown' },
    ],
    ['is not known', null, { pricePence: null, fromPence: 240, priceKind: 'unknown' }],
    ['is by the day', { dayPence: 900 }, { pricePence: 1140, fromPence: null, priceKind: 'estimate' }],
  ])('pays to park in a zone whose tariff %s', async (_, tariff, price) => {
    expect(drive((await networkWith(tariff)).search(A, TOWN, on('10:00'), CAR)).legs[0]).toMatchObject(price);
  });

  test('goes to a park-and-ride site when town is dear to park in, and pays there too', async () => {
    const option = drive(
      (await networkWith({ dayPence: 2000 }, { dayPence: 150 })).search(A, TOWN, on('10:00'), CAR),
      'car rail',
    );
    expect(option).toMatchObject({ needs: 'own_car', changes: 1, totalPricePence: 144 + 150 + 200 });
    expect(option.legs[0].toName).toBe('Car park');
  });

  test('comes last only from where the traveller says that it is parked, and then never first', async () => {
    const network = await networkWith({ dayPence: 2000 });
    expect(network.search(TOWN, A, on('10:00'), CAR).map(modesOf)).toEqual(['car']);
    const [option, ...others] = network.search(TOWN, A, on('10:00'), { ...CAR, parked: { ...SITE, mode: 'car' } });
    expect([told(option), option.needs]).toEqual([expect.stringMatching(/^10:10 T Car park car/), 'parked_car']);
    expect(others.map(modesOf)).not.toContain('car');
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
    expect(network.search(A, at(0.3), on('10:00')).map(modesOf).sort()).toEqual(['car', 'cycle', 'taxi', 'walk']);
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
