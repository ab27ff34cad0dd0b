import { describe, expect, it } from 'vitest';

import { serviceSettingsSchema } from '../../model/services';
import { modesOf } from '../../testing/sample-planner';
import { A, at, B, networkOf, on } from '../../testing/text-network';

const PLACES = {
  Edinburgh: { lat: 55.95, lon: -3.2 },
  Fife: { lat: 56.2, lon: -3.1 },
  Borders: A,
  Stirling: { lat: 56.12, lon: -3.94 },
};
const night = { from: '18:00', to: '6:00', extraPercent: 25 };
const tariff = { basePence: 360, perKmPence: 130, perMinutePence: 15, minimumPence: 500, night };
const taxis = [
  { id: 'city', name: 'City Cabs', areas: ['City of Edinburgh', 'Scottish Borders'], tariff, wheelchair: false },
  { id: 'van', name: 'Firth Minibuses', areas: ['S12000036', ' fife '], seats: 8 },
];
const network = await networkOf(
  '1  A 10:00  B 10:20\n2  S 10:00  E 11:00',
  { A, B, S: PLACES.Stirling, E: PLACES.Edinburgh },
  { taxis },
);
const byTaxi = (from, to, time = on('12:00'), query = {}) =>
  network.search(from, to, time, { modes: ['taxi'], ...query })[0]?.legs[0];
const THREE_MILES = at(3.52);

describe('taxis', () => {
  it.each([
    ['Edinburgh', 'Fife', 4, 'city'],
    ['Edinburgh', 'Fife', 5, 'van'],
    ['Fife', 'Edinburgh', 1, 'van'],
    ['Borders', 'Edinburgh', 5, undefined],
    ['Stirling', 'Edinburgh', 1, 'city'],
  ])('from %s to %s for %i: %s', (from, to, adults, id) => {
    expect(
      byTaxi(PLACES[from], PLACES[to], on('12:00'), { party: { adults, children: 0, busPass: 0 } })?.operatorId,
    ).toBe(id);
  });

  it('passes over a firm that has declined, or that takes no wheelchair', () => {
    const firmFor = (query) => byTaxi(PLACES.Edinburgh, PLACES.Fife, on('12:00'), query);
    expect(firmFor({ avoidOperators: ['city'] }).operatorId).toBe('van');
    expect(firmFor({ preferences: { stepFree: true } })).toMatchObject({ operatorId: 'van', stepFree: 'unknown' });
  });

  it('shows the working of a fare, as an estimate', () => {
    expect(byTaxi(A, THREE_MILES)).toMatchObject({
      pricePence: 1119,
      priceKind: 'estimate',
      priceLines: [
        { kind: 'base', name: null, quantity: 1, unitPence: 360, pence: 360 },
        { kind: 'per_km', name: null, quantity: 4.8, unitPence: 130, pence: 624 },
        { kind: 'per_minute', name: null, quantity: 9, unitPence: 15, pence: 135 },
      ],
    });
  });

  it.each([
    ['2027-06-01T16:59Z', 1119],
    ['2027-06-01T17:00Z', 1399],
    ['2027-01-12T17:00Z', 1119],
    ['2027-01-12T03:59Z', 1399],
    ['2027-01-12T06:00Z', 1119],
    ['2027-03-28T05:00Z', 1119],
  ])("charges the night rate by the network's clock: %s, %i", (time, pence) => {
    expect(byTaxi(A, THREE_MILES, time).pricePence).toBe(pence);
  });

  it('also offers the first taxi at the day rate, if that is in the window', () => {
    const options = network.search(A, THREE_MILES, on('05:30'), { modes: ['taxi'] });
    expect(options.map(({ departAt, totalPricePence }) => [departAt, totalPricePence])).toEqual([
      [on('05:30'), 1399],
      [on('06:00'), 1119],
    ]);
  });

  it('makes a short trip up to the minimum', () => {
    const { pricePence, priceLines } = byTaxi(A, at(0.28));
    expect([pricePence, priceLines.at(-1)]).toMatchObject([500, { kind: 'minimum', pence: 58 }]);
  });

  it('has an unknown price, and not zero, with no tariff', () => {
    expect(byTaxi(PLACES.Fife, PLACES.Edinburgh)).toMatchObject({
      pricePence: null,
      fromPence: null,
      priceKind: 'unknown',
    });
  });

  it.each([
    [{ adults: 2, children: 3, busPass: 0 }, ['car']],
    [{ adults: 2, children: 4, busPass: 0 }, []],
    [{ adults: 0, children: 2, busPass: 0 }, []],
    [{ adults: 0, children: 1, busPass: 1 }, ['car']],
  ])('a car needs the seats and a driver: %j', (party, modes) => {
    expect(network.search(A, B, on('12:00'), { modes: ['car'], party }).map(modesOf)).toEqual(modes);
  });
});

describe('settings', () => {
  const taxi = { id: 'a', name: 'A', areas: ['Fife'] };

  it.each([
    [{ taxis: [{ ...taxi, tariff: { basePence: 3.6 } }] }, 'whole pence'],
    [{ taxis: [{ ...taxi, tariff: { basePence: 360, perKmPence: 1.3 } }] }, 'in pence'],
    [{ taxis: [{ ...taxi, tariff: {} }] }, 'charges nothing'],
    [{ taxis: [{ ...taxi, tariff: { basePence: 360, perMile: 2 } }] }, 'perMile'],
    [{ taxis: [{ ...taxi, tariff: { basePence: 360, night: { ...night, from: '6pm' } } }] }, 'such as 18:00'],
    [{ taxis: [{ ...taxi, areas: ['Angus'] }] }, 'Scottish Borders'],
    [{ taxis: [taxi, taxi] }, 'used twice'],
    [{ hire: [{ id: 'b', name: 'B', mode: 'bike_hire', gbfs: 'x', tariff: { perMinutePence: 0.11 } }] }, 'in pence'],
    [{ parkAndRide: [{ name: 'P', lat: 56, lon: -3, tariff: {} }] }, 'Free parking is'],
    [{ car: { runningCostPerKmPence: 0.16 } }, 'in pence'],
  ])('refuses %j', (settings, cause) => {
    expect(serviceSettingsSchema.safeParse(settings).error?.issues[0].message).toContain(cause);
  });
});
