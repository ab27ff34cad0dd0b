import { describe, expect, it } from 'vitest';

import { seededRandom } from '../../../bench/row';
import { VehiclePosition } from '../../feeds/gtfs-realtime/message';
import { createApi } from '../../http/api';
import { awkwardTown } from '../../testing/buses/awkward-town';
import { filesOf, type Naming, simulationOf } from '../../testing/buses/simulation';
import { type Entity, liveOn } from '../../testing/live';
import { realData, withoutRealData } from '../../testing/real-data';
import { registerRealtimeRoutes } from '../realtime-routes';

// Stops lie 0.1° apart along one road, from A at -3.3.
const BUS = '1  A 10:00  B 10:10  C 10:20-10:25  D 10:35';
const THERE_AND_BACK = '1  A 10:00  B 10:10  C 10:20  B 10:30  A 10:40';

function at(longitude: number, position = {}, rest = {}): Entity {
  return {
    vehicle: {
      trip: { tripId: '1-1' },
      vehicle: { id: 'bus' },
      position: { latitude: 55.6, longitude, ...position },
      ...rest,
    },
  };
}

describe('a position', () => {
  it.each([
    ['10:08', -3.25, ['B 180', 'C 0', 'D 0']],
    ['10:13', -3.25, ['B 480', 'C 180', 'D 180']],
    ['10:08', -3.19, ['B -180', 'C 0', 'D 0']],
    ['10:02', -3.25, ['B -180', 'C 0', 'D 0']],
    ['10:23', -3.1, ['C 0', 'D 0']],
    ['10:27', -3.1, ['C 120', 'D 120']],
    ['09:50', -3.302, ['A 0', 'B 0', 'C 0', 'D 0']],
    ['10:04', -3.3, ['A 240', 'B 240', 'C 0', 'D 0']],
  ])('at %s and %s° gives the delays ahead, which a timetabled wait makes up', async (now, longitude, delays) => {
    const live = await liveOn(BUS, now);
    await live.publish(at(longitude));
    expect(live.delays()).toEqual(delays);
  });

  it.each([
    ['off its route', '10:08', at(-3.25, { latitude: 55.66 })],
    ['at no place at all', '10:08', at(0, { latitude: 0 })],
    ['facing the other way', '10:04', at(-3.27, { bearing: 270 })],
    ['far along a trip that has not begun', '09:55', at(-3.25)],
    ['parked at its last stop', '10:50', at(-3)],
    ['stale', '10:08', at(-3.25, {}, { timestamp: Date.parse('2027-06-01T09:02:00Z') / 1000 })],
    [
      'from a clock that is an hour fast',
      '10:08',
      at(-3.25, {}, { timestamp: Date.parse('2027-06-01T10:08:00Z') / 1000 }),
    ],
    ['of an unknown trip', '10:08', at(-3.25, {}, { trip: { tripId: 'other' } })],
  ])('gives no delay when it is %s', async (_, now, entity) => {
    const live = await liveOn(BUS, now);
    await live.publish(entity);
    expect(live.delays()).toEqual([]);
  });

  it('on a road that is driven both ways needs a bearing or a second fix', async () => {
    const delaysAfter = async (...entities: Entity[]) => {
      const live = await liveOn(THERE_AND_BACK, '10:24');
      for (const entity of entities) {
        await live.publish(entity);
        live.clock.advance(60_000);
      }
      return live.delays().find((row) => row.startsWith('B'));
    };
    expect(await delaysAfter(at(-3.15))).toBeUndefined();
    expect(await delaysAfter(at(-3.15, { bearing: 90 }))).toBe('B 540');
    expect(await delaysAfter(at(-3.15, { bearing: 270 }))).toBe('B -60');
    expect(await delaysAfter(at(-3.15), at(-3.14))).toBe('B 540');
    expect(await delaysAfter(at(-3.15), at(-3.16))).toBe('B -60');
  });

  it("gives way to the operator's own prediction, and to a second bus that tells another story", async () => {
    const live = await liveOn(BUS, '10:13');
    await live.publish(at(-3.25), {
      tripUpdate: { trip: { tripId: '1-1' }, stopTimeUpdate: [{ stopId: 'D', arrival: { delay: 60 } }] },
    });
    expect(live.delays()).toEqual(['D 60']);
    await live.publish(at(-3.25), at(-3.18, {}, { vehicle: { id: 'another' } }));
    expect(live.delays()).toEqual([]);
  });

  it('serves both of a pair of trips that the timetable lists twice', async () => {
    const live = await liveOn(`${BUS}\n${BUS}`, '10:13');
    await live.publish(at(-3.25, {}, { trip: { routeId: '1', startTime: '10:00:00' } }));
    expect(live.plan('B', 'C')[0]).toBe('B 10:18 ~ 1 ~ C 10:28');
    expect(live.delays('1-2')).toEqual(live.delays('1-1'));
  });

  it('is served for the run that a leg rides, until it lapses', async () => {
    const live = await liveOn(BUS, '10:08');
    await live.publish(at(-3.25, {}, { occupancyStatus: VehiclePosition.OccupancyStatus.FULL }));
    const api = createApi();
    registerRealtimeRoutes(api, { live: () => live.feeds });
    const leg = {
      tripId: '1-1',
      operatorId: 'test:test',
      serviceDate: '2027-06-01',
      stopId: 'B',
      departAt: '2027-06-01T10:10:00+01:00',
    };
    const vehicleOf = async (query: object) =>
      (await api.inject({ url: '/vehicle', query: { ...leg, ...query } })).json().vehicle;

    expect(await vehicleOf({})).toEqual({
      lat: expect.closeTo(55.6),
      lon: -3.25,
      recordedAt: '2027-06-01T09:08:00.000Z',
      isFull: true,
    });
    expect([await vehicleOf({ serviceDate: '2027-06-02' }), await vehicleOf({ operatorId: 'other:test' })]).toEqual([
      null,
      null,
    ]);
    live.clock.advance(301_000);
    expect([await vehicleOf({}), live.delays()]).toEqual([null, []]);
  });
});

describe('simulated buses', () => {
  async function check(simulate: Awaited<ReturnType<typeof simulationOf>>, naming: Naming, polls: number) {
    const { judged, within90, off, wrongTrip } = await simulate({
      naming,
      from: 8 * 3600,
      polls,
      random: seededRandom(7),
    });
    expect(within90).toBeGreaterThan(100);
    // With no start time, a bus on a frequent line is rightly given no answer.
    expect(within90 / (naming === 'line and destination' ? within90 + off : judged)).toBeGreaterThan(0.95);
    expect(wrongTrip).toBe(0);
  }

  it.each<Naming>(['trip id', 'start time', 'line and destination'])(
    'on loops, named by %s',
    async (naming) => {
      await check(await simulationOf(awkwardTown(), '2027-06-01'), naming, 180);
    },
    30_000,
  );

  it.skipIf(withoutRealData)(
    "on Newport's roads, in SIRI",
    async () => {
      await check(await simulationOf(filesOf(realData('gtfs/newport.zip')), '2023-06-13'), 'start time', 20);
    },
    60_000,
  );
});
