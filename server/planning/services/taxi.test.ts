import { describe, expect, it } from 'vitest';

import { ONE_ADULT } from '@/lib/domain/journey/party';

import { serviceSettingsSchema } from '../../model/services';
import { carPrice, canDrive } from './own-car';
import { taxiPrice, taxisFor } from './taxi';

const [EDINBURGH, FIFE, BORDERS] = ['S12000036', 'S12000047', 'S12000026'] as const;
const night = { from: '18:00', to: '6:00', extraPercent: 25 };
const tariff = { basePence: 360, perKmPence: 130, perMinutePence: 15, minimumPence: 500, night };
const { taxis, car } = serviceSettingsSchema.parse({
  taxis: [
    { id: 'city', name: 'City Cabs', areas: ['City of Edinburgh'], tariff },
    { id: 'van', name: 'Firth Minibuses', areas: [EDINBURGH, ' fife '], seats: 8 },
  ],
});
const THREE_MILES = { distanceM: 4828, seconds: 660 };
const fare = (time: string, trip = THREE_MILES) => taxiPrice(taxis[0], trip, Date.parse(time), 'Europe/London');

describe('taxis', () => {
  it.each([
    [EDINBURGH, BORDERS, 4, ['city', 'van']],
    [EDINBURGH, BORDERS, 5, ['van']],
    [FIFE, EDINBURGH, 1, ['van']],
    [BORDERS, EDINBURGH, 1, []],
    [null, EDINBURGH, 1, ['city', 'van']],
    [null, null, 1, []],
  ])('from %s to %s for %i: %j', (fromArea, toArea, adults, ids) => {
    expect(taxisFor(taxis, { fromArea, toArea, party: { ...ONE_ADULT, adults } }).map(({ id }) => id)).toEqual(ids);
  });

  it('shows the working of a fare, as an estimate', () => {
    expect(fare('2027-06-01T12:00+01:00')).toEqual({
      pricePence: 1149,
      priceKind: 'estimate',
      priceLines: [
        { kind: 'base', name: null, quantity: 1, unitPence: 360, pence: 360 },
        { kind: 'per_km', name: null, quantity: 4.8, unitPence: 130, pence: 624 },
        { kind: 'per_minute', name: null, quantity: 11, unitPence: 15, pence: 165 },
      ],
    });
  });

  it.each([
    ['2027-06-01T16:59Z', 1149],
    ['2027-06-01T17:00Z', 1436],
    ['2027-01-12T17:00Z', 1149],
    ['2027-01-12T05:59Z', 1436],
    ['2027-01-12T06:00Z', 1149],
    ['2027-03-28T05:00Z', 1149],
  ])("charges the night rate by the network's clock: %s, %i", (time, pence) => {
    expect(fare(time).pricePence).toBe(pence);
  });

  it('makes a short trip up to the minimum', () => {
    const { pricePence, priceLines } = fare('2027-06-01T12:00Z', { distanceM: 400, seconds: 100 });
    expect([pricePence, priceLines.at(-1)]).toMatchObject([500, { kind: 'minimum', pence: 58 }]);
  });

  it('has an unknown price, and not zero, with no tariff', () => {
    expect(taxiPrice(taxis[1], THREE_MILES, 0, 'UTC')).toMatchObject({ pricePence: null, priceKind: 'unknown' });
  });
});

describe("the traveller's own car", () => {
  it('costs its running cost by the kilometre, and seats five', () => {
    expect(carPrice(car, { distanceM: 59_440 })).toMatchObject({ pricePence: 950, priceKind: 'estimate' });
    expect([3, 4].map((children) => canDrive(car, { adults: 2, children, busPass: 0 }))).toEqual([true, false]);
  });

  it('is not offered to children alone', () => {
    expect(canDrive(car, { adults: 0, children: 2, busPass: 0 })).toBe(false);
    expect(canDrive(car, { adults: 0, children: 1, busPass: 1 })).toBe(true);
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
    [{ car: { runningCostPerKmPence: 0.16 } }, 'in pence'],
  ])('refuses %j', (settings, cause) => {
    expect(serviceSettingsSchema.safeParse(settings).error?.issues[0].message).toContain(cause);
  });
});
