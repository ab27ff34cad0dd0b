import { describe, expect, it } from 'vitest';

import type { Leg } from './journey';
import { alertsFor, liveLeg, type RealtimeUpdate, withoutLapsed, withRealtime } from './realtime';

const LEG = {
  tripId: 'x62',
  operatorId: 'borders:bus',
  delayMin: 9,
  arrivalDelayMin: 9,
  cancelled: false,
  stops: [
    { stopId: 'peebles', departAt: '2027-06-01T10:00:00+01:00' },
    { stopId: 'cardrona', departAt: '2027-06-01T10:10:00+01:00' },
    { stopId: 'galashiels', departAt: '2027-06-01T10:50:00+01:00' },
  ],
} as Leg;

function at(call: number, news: Partial<RealtimeUpdate>): RealtimeUpdate {
  const { stopId, departAt } = LEG.stops[call];
  return {
    tripId: 'x62',
    operatorId: 'borders:bus',
    serviceDate: '2027-06-01',
    stopId,
    departAt: new Date(departAt).toISOString(),
    delaySec: null,
    arrivalDelaySec: null,
    cancelled: false,
    skipped: false,
    alertText: null,
    receivedAt: '2027-06-01T08:55:00Z',
    ...news,
  };
}

describe('withRealtime', () => {
  it('takes whole minutes from the two ends', () => {
    const updates = [
      at(0, { delaySec: 119 }),
      at(1, { delaySec: 600 }),
      at(2, { arrivalDelaySec: -30, delaySec: 240 }),
    ];
    expect(withRealtime(LEG, updates)).toMatchObject({ delayMin: 1, arrivalDelayMin: 0, cancelled: false });
  });

  it.each([{ departAt: '2027-06-02T09:00:00Z' }, { operatorId: 'fife:bus' }, { tripId: 'x95' }])(
    'has no data, and is not on time, when the news is of another run: %o',
    (other) => {
      const updates = [at(0, { delaySec: 300, cancelled: true, ...other })];
      expect(withRealtime(LEG, updates)).toMatchObject({ delayMin: null, arrivalDelayMin: null, cancelled: false });
    },
  );

  it('is cancelled with its trip, or when either end is skipped', () => {
    const cancelled = (update: RealtimeUpdate) => withRealtime(LEG, [update]).cancelled;
    expect(cancelled(at(0, { cancelled: true }))).toBe(true);
    expect([0, 1, 2].map((call) => cancelled(at(call, { skipped: true })))).toEqual([true, false, true]);
  });
});

it("lists each of a leg's alerts once, without those of stops that it only passes", () => {
  const updates = [
    at(0, { alertText: 'Snow' }),
    at(1, { alertText: 'Snow\nStop moved' }),
    at(2, { alertText: 'Snow\nLift broken' }),
  ];
  expect(alertsFor(LEG, updates)).toEqual(['Snow', 'Lift broken']);
});

it('names the stop that an alert is about, and takes a changed platform', () => {
  const leg = { ...LEG, platform: '2', stops: LEG.stops.map((stop) => ({ ...stop, name: stop.stopId })) };
  const updates = [at(0, { platform: '5' }), at(2, { alertText: 'Snow\nBook ahead', stopAlertText: 'Book ahead' })];
  expect(liveLeg(leg, updates)).toMatchObject({
    platform: '5',
    isPlatformChanged: true,
    alerts: ['Snow', 'galashiels: Book ahead'],
  });
});

it('with no news, drops a delay after 5 minutes and an alert after 10, and never a cancellation', () => {
  const update = at(0, { delaySec: 300, alertText: 'Snow', cancelled: true });
  const after = (minutes: number) => withoutLapsed(update, Date.parse(update.receivedAt) + minutes * 60_000);
  expect([5, 6, 600].map(after)).toMatchObject([
    update,
    { delaySec: null, alertText: 'Snow' },
    { alertText: null, cancelled: true },
  ]);
});
