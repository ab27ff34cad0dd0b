import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { legPriceSchema } from '@/lib/domain/journey/journey';
import { ONE_ADULT } from '@/lib/domain/journey/party';
import { travellersOf } from '@/lib/domain/journey/travellers';

import { serviceSettingsSchema } from '../../model/services';
import { Hire } from '../../planning/modes/hire';
import { realData, withoutRealData } from '../../testing/real-data';
import { FeedError } from '../feed-error';
import { type GbfsDocuments, readGbfs } from './read-gbfs';

const NOW = Date.parse('2027-06-01T09:00Z');
const partyOf = (adults: number) => ({ ...ONE_ADULT, adults });

function schemeOf(settings = {}) {
  return serviceSettingsSchema.parse({
    hire: [{ id: 'bikes', name: 'Bikes', mode: 'bike_hire', gbfs: '-', ...settings }],
  }).hire[0];
}

interface Case {
  station?: object;
  status?: object;
  types?: object[];
  plans?: object[];
  scheme?: object;
}

function documentsOf({ station, status, types, plans }: Case): GbfsDocuments {
  const wrap = (data: object) => ({ last_updated: NOW / 1000, ttl: 60, data });
  const working = {
    is_installed: true,
    is_renting: true,
    is_returning: true,
    num_bikes_available: 2,
    num_docks_available: 3,
  };
  return {
    station_information: wrap({
      stations: [{ station_id: '1', name: 'Bristo Square', lat: 55.946, lon: -3.189, ...station }],
    }),
    station_status: wrap({ stations: [{ station_id: '1', ...working, ...status }] }),
    vehicle_types: types && wrap({ vehicle_types: types }),
    system_pricing_plans: plans && wrap({ plans }),
  };
}

const hirerOf = (fleet, party, now = NOW) => ({
  context: { now, hire: [fleet] },
  party,
  travellers: travellersOf(party),
  staySec: null,
});
const hireOf = (fleet, party) => new Hire(fleet, hirerOf(fleet, party), NOW / 1000);
const canTake = (fleet, station, party) => hireOf(fleet, party).canTake(station);
const canReturn = (fleet, station, party) => hireOf(fleet, party).canReturn(station);
const liveFleets = ([fleet], mode, now) => Hire.of(mode, hirerOf(fleet, ONE_ADULT, now), now / 1000);
/** A leg's time includes the handover. */
const hirePrice = (fleet, station, { seconds, distanceM }, party) =>
  hireOf(fleet, party).price(station, { seconds: seconds + (fleet.mode === 'car_club' ? 300 : 120), distanceM });

function fleetOf(given: Case) {
  const fleet = readGbfs(schemeOf(given.scheme), documentsOf(given), NOW);
  const [station] = fleet.stations;
  const most = (allows: (size: number) => boolean) => [1, 2, 3, 4, 5, 6].filter(allows).length;
  return {
    fleet,
    takes: most((size) => canTake(fleet, station, partyOf(size))),
    returns: most((size) => canReturn(fleet, station, partyOf(size))),
    price: (minutes: number, km: number, size = 1) =>
      hirePrice(fleet, station, { seconds: minutes * 60, distanceM: km * 1000 }, partyOf(size)),
  };
}

const TYPES = [
  { vehicle_type_id: 'a', form_factor: 'bicycle', default_pricing_plan_id: 'pedal' },
  { vehicle_type_id: 'b', form_factor: 'bicycle', default_pricing_plan_id: 'electric' },
  { vehicle_type_id: 'c', form_factor: 'scooter_standing' },
];
const PLANS = [
  {
    plan_id: 'pedal',
    name: 'Pedal',
    currency: 'GBP',
    price: 1.5,
    per_min_pricing: [{ start: 30, interval: 30, rate: 2 }],
  },
  { plan_id: 'electric', currency: 'gbp', price: '1.00', per_min_pricing: [{ start: 0, interval: 1, rate: 0.11 }] },
];
const available = (...counts: number[]) => ({
  vehicle_types_available: counts.map((count, at) => ({ vehicle_type_id: 'abc'[at], count })),
});

describe('hire stations', () => {
  it.each<[string, Case, number, number]>([
    ['two bikes and three docks', {}, 2, 3],
    ['no bikes', { status: { num_bikes_available: 0 } }, 0, 3],
    ['30 docks, but not taking returns', { status: { num_docks_available: 30, is_returning: false } }, 2, 0],
    ['not renting, in version 1', { status: { station_id: 1, is_installed: 1, is_renting: 0, is_returning: 1 } }, 0, 3],
    ['not installed, as text', { status: { is_installed: 'false' } }, 0, 0],
    ['version 3 counts', { status: { num_bikes_available: undefined, num_vehicles_available: 4 } }, 4, 3],
    ['a virtual bay', { station: { is_virtual_station: true }, status: { num_docks_available: undefined } }, 2, 6],
    ['a virtual bay of no docks', { station: { is_virtual_station: true }, status: { num_docks_available: 0 } }, 2, 6],
    [
      'a full virtual bay',
      { station: { is_virtual_station: true, capacity: 8 }, status: { num_docks_available: 0 } },
      2,
      0,
    ],
    ['docks that are not counted', { status: { num_docks_available: undefined } }, 2, 6],
    ['scooters among the bikes', { types: TYPES, status: { num_bikes_available: 6, ...available(0, 1, 5) } }, 1, 3],
    [
      'docks for scooters only',
      { types: TYPES, status: { vehicle_docks_available: [{ vehicle_type_ids: ['c'], count: 3 }] } },
      2,
      0,
    ],
  ])('%s', (_, given, takes, returns) => {
    expect(fleetOf(given)).toMatchObject({ takes, returns });
  });

  it('is dropped five minutes past its ttl, even if its clock runs fast', () => {
    const { fleet } = fleetOf({});
    expect([6, 7].map((minutes) => liveFleets([fleet], 'bike_hire', NOW + minutes * 60_000).length)).toEqual([1, 0]);
    expect(readGbfs(schemeOf(), documentsOf({}), NOW - 3_600_000).staleAt).toBe(NOW - 54 * 60_000);
  });

  it('names the field when no station can be read', () => {
    expect(() => fleetOf({ station: { lat: 556 } })).toThrow('bikes/station_information.json: at data.stations[0].lat');
  });
});

describe('hire prices', () => {
  it('charges each rider for the cheapest bikes left, from unlocking to locking', () => {
    const { price } = fleetOf({ types: TYPES, plans: PLANS, status: available(1, 2) });
    expect([1, 2, 3, 4].map((size) => price(18, 4, size).pricePence)).toEqual([150, 470, 790, null]);
    expect([28, 29, 59].map((minutes) => price(minutes, 4).pricePence)).toEqual([150, 350, 550]);
  });

  it.each<[string, Case, number | null]>([
    ['no plan', {}, null],
    ['its only plan', { plans: [PLANS[0]] }, 150],
    ['a free plan', { plans: [{ plan_id: 'free', currency: 'GBP', price: 0 }] }, 0],
    ['a plan in dollars', { plans: [{ ...PLANS[0], currency: 'USD' }] }, null],
    ['a plan with a broken rate', { plans: [{ ...PLANS[0], per_min_pricing: [{ rate: 'ask' }] }] }, null],
    ['two plans and no choice', { plans: PLANS }, null],
    ['a chosen plan', { plans: PLANS, scheme: { pricingPlanId: 'electric' } }, 320],
    ['a configured tariff', { plans: [PLANS[0]], scheme: { tariff: { perMinutePence: 11 } } }, 220],
  ])('with %s', (_, given, pence) => {
    expect(fleetOf(given).price(18, 4).pricePence).toBe(pence);
  });

  const CLUB = { mode: 'car_club', tariff: { perHourPence: 700, perKmPence: 14 } };

  it('prices a club car for the drive back too, and for an hour at least', () => {
    const { price } = fleetOf({ scheme: CLUB });
    expect(price(10, 5, 4).priceLines).toMatchObject([
      { kind: 'per_hour', quantity: 0.5, unitPence: 700, pence: 350 },
      { kind: 'per_km', quantity: 10, unitPence: 14, pence: 140 },
      { kind: 'minimum', pence: 350 },
    ]);
    expect(price(66, 60).pricePence).toBe(2.5 * 700 + 120 * 14);
  });

  it('needs one car with a seat for everyone', () => {
    const types = [{ vehicle_type_id: 'a', form_factor: 'car', rider_capacity: 4 }];
    expect(fleetOf({ scheme: CLUB }).takes).toBe(5);
    expect(fleetOf({ scheme: CLUB, types, status: available(3) }).takes).toBe(4);
  });
});

it('reads a damaged feed soundly, or refuses it by name', () => {
  const sound = documentsOf({ types: TYPES, plans: PLANS, status: available(1, 2, 3) });
  const oddValues = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, -1, -0.5, 0, 1e300, '', '__proto__'),
  );
  fc.assert(
    fc.property(fc.noBias(fc.nat(90)), oddValues, (target, odd) => {
      let seen = 0;
      const damaged = JSON.parse(
        JSON.stringify(sound, (key, value) => (key !== '' && seen++ === target ? odd : value)),
      );
      try {
        const fleet = readGbfs(schemeOf(), damaged, NOW);
        expect(Number.isFinite(fleet.staleAt)).toBe(true);
        for (const station of fleet.stations) {
          const price = legPriceSchema.parse(hirePrice(fleet, station, { seconds: 3000, distanceM: 9000 }, partyOf(2)));
          expect(price.priceLines.reduce((sum, line) => sum + line.pence, 0)).toBe(
            price.pricePence ?? price.fromPence ?? 0,
          );
        }
      } catch (error) {
        if (!(error instanceof FeedError)) throw error;
      }
    }),
    { seed: 4, numRuns: 800 },
  );
});

describe.skipIf(withoutRealData)('real feeds', () => {
  function realFleet(name: string) {
    const [information, status] = ['information', 'status'].map((part) =>
      JSON.parse(readFileSync(realData(`gbfs/${name}_station_${part}.json`), 'utf8')),
    );
    const fleet = readGbfs(schemeOf(), { station_information: information, station_status: status }, NOW);
    const summary = fleet.stations.map((station) => [station.name, canTake(fleet, station, ONE_ADULT), station.docks]);
    return { fleet, summary, statuses: status.data.stations };
  }

  it('reads Bay Wheels, which gives no version', () => {
    const { summary, statuses } = realFleet('baywheels');
    const renting = statuses.filter((each) => each.is_installed && each.is_renting && each.num_bikes_available > 0);
    expect(summary).toHaveLength(statuses.length);
    expect(summary.filter(([, hasBike]) => hasBike)).toHaveLength(renting.length);
  });

  it("does not count the scooters of the format's 2.3 sample", () => {
    expect(realFleet('v23').summary).toEqual([
      ['Cool bikes', false, 1],
      ['Cooler bikes', true, 2],
    ]);
  });

  it("reads the format's 3.0 sample, an empty virtual bay long out of date", () => {
    const { fleet, summary } = realFleet('v3');
    expect(summary).toEqual([['2 ROUES', false, null]]);
    expect(liveFleets([fleet], 'bike_hire', NOW)).toEqual([]);
  });
});
