import type { transit_realtime } from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';

import { Alert } from '../../feeds/gtfs-realtime/message';
import { readGtfs } from '../../feeds/gtfs/read-gtfs';
import { dayOfDate } from '../../model/schedule';
import { type Entity, liveOn } from '../../testing/live';
import { TextRouter } from '../../testing/text-router';
import { gtfsOf } from '../../testing/timetable-text';

const TRIP = { tripId: '1-1' };
const effect = Alert.Effect.NO_SERVICE;

function alert(text: string, subject: transit_realtime.IEntitySelector, rest = {}): Entity {
  return { alert: { headerText: { translation: [{ text }] }, informedEntity: [subject], ...rest } };
}

describe('alerts', () => {
  const SHORT = '1  A 10:00  B 10:10\n2 [rail]  A 10:00  C 10:10';

  it.each([
    [{ agencyId: 'test' }, ['A', 'B']],
    [{ agencyId: 'other' }, []],
    [{ routeId: '1' }, ['A', 'B']],
    [{ routeId: '2' }, []],
    [{ routeType: 3 }, ['A', 'B']],
    [{ routeType: 0 }, []],
    [{ trip: TRIP }, ['A', 'B']],
    [{ trip: { ...TRIP, startDate: '20270603' } }, []],
    [{ stopId: 'B' }, ['B']],
    [{ stopId: 'Station' }, ['B']],
    [{ stopId: 'A', routeId: '2' }, []],
    [{}, []],
  ])('about %j are shown at %j', async (subject, stops) => {
    const live = await liveOn(SHORT, '09:55', { places: { B: { lat: 55.6, lon: -3.25, station: 'Station' } } });
    await live.publish(alert('Road closed', subject));
    expect(live.alerts()).toEqual(stops.map((stop) => `${stop}: Road closed`));
  });

  it('are in English, on one line, and only for calls while they are in force', async () => {
    const live = await liveOn(SHORT, '09:55');
    const translation = [
      { text: 'Cleachd rathad eile', language: 'gd' },
      { text: 'Use the\n<b>High Street</b>', language: 'en-GB' },
    ];
    const activePeriod = [{ start: live.network.instant('10:05') }];
    await live.publish(alert('Road closed', { routeId: '1' }, { descriptionText: { translation }, activePeriod }));
    expect(live.alerts()).toEqual(['B: Road closed. Use the <b>High Street</b>']);
  });

  it('for one direction show on that one', async () => {
    const live = await liveOn('1 [direction=0]  A 10:00  B 10:10\n1 [direction=1]  B 10:00  A 10:10', '09:55');
    await live.publish(alert('Diverted', { routeId: '1', directionId: 0 }));
    expect([live.alerts('1-1'), live.alerts('1-2')]).toEqual([['A: Diverted', 'B: Diverted'], []]);
  });

  it("reach another feed's copy of the trip", async () => {
    const { schedule } = await readGtfs(['national', 'test'].map((id) => ({ id, files: gtfsOf(SHORT) })));
    const live = await liveOn(new TextRouter(schedule), '09:55');
    await live.publish(alert('Book ahead', { stopId: 'B' }));
    expect(live.feeds.updates(['1-1'])).toMatchObject([
      { operatorId: 'national:test', stopId: 'B', stopAlertText: 'Book ahead' },
    ]);
  });

  it('are given for a later day when it is asked about', async () => {
    const live = await liveOn(SHORT, '09:55');
    const activePeriod = [{ start: live.network.instant('2027-06-20 00:00') }];
    await live.publish(alert('Roadworks', { routeId: '1' }, { activePeriod }));
    expect(live.alerts()).toEqual([]);
    expect(live.feeds.updates(['1-1'], [dayOfDate('2027-06-21')])).toMatchObject(
      Array(2).fill({ alertText: 'Roadworks' }),
    );
  });

  it('lapse after ten minutes without news', async () => {
    const live = await liveOn(SHORT, '09:30');
    await live.publish(alert('Road closed', { stopId: 'A' }));
    live.clock.advance(600_000);
    expect(live.feeds.noticesOfStop(live.network.path('A').stop, live.network.instant('10:00'))).toEqual([
      'Road closed',
    ]);
    live.clock.advance(1000);
    expect(live.alerts()).toEqual([]);
  });
});

describe('NO_SERVICE', () => {
  const HOURLY =
    [9, 10, 11].map((hour) => `1  A ${hour}:00  B ${hour}:20  C ${hour}:40`).join('\n') + '\n2  A 10:05  D 10:15';

  it('on a route cancels its trips for that period, and stops short one that is under way', async () => {
    const live = await liveOn(HOURLY, '08:55');
    const activePeriod = [{ start: live.network.instant('09:30'), end: live.network.instant('10:10') }];
    await live.publish(alert('Snow', { routeId: '1' }, { effect, activePeriod }));
    expect(live.plan('A', 'C', '09:01')).toEqual(['A 11:00 ~ 1 ~ C 11:40']);
    expect(live.plan('A', 'C', '10:50', { timeType: 'arrive' })).toEqual([]);
    expect([live.plan('A', 'B'), live.plan('A', 'D')]).toEqual([['A 09:00 ~ 1 ~ B 09:20'], ['A 10:05 ~ 2 ~ D 10:15']]);
    expect(live.delays('1-1')).toEqual(['C skipped']);
    expect(live.feeds.updates(['1-2'])[0]).toMatchObject({ cancelled: true, alertText: 'Snow' });
  });

  it('at a stop closes the stop, weeks ahead too', async () => {
    const live = await liveOn(HOURLY, '08:55');
    const activePeriod = [
      { start: live.network.instant('2027-06-20 00:00'), end: live.network.instant('2027-06-22 00:00') },
    ];
    await live.publish(alert('Gas works', { stopId: 'B' }, { effect, activePeriod }));
    const counts = (when: string) => ['B', 'C'].map((to) => live.plan('A', to, when).length);
    expect(['08:55', '2027-06-21 08:55', '2027-06-22 08:55'].map(counts)).toEqual([
      [2, 2],
      [0, 2],
      [2, 2],
    ]);
  });

  it('with no end holds through tomorrow, and on a trip with no date means its nearest run', async () => {
    const live = await liveOn(HOURLY, '08:55');
    await live.publish(alert('', { routeId: '2' }, { effect }), alert('', { trip: TRIP }, { effect }));
    const counts = (date: string) => ['C', 'D'].map((to) => live.plan('A', to, `${date} 08:55`).length);
    expect(['2027-06-01', '2027-06-02', '2027-06-03'].map(counts)).toEqual([
      [1, 0],
      [2, 0],
      [2, 1],
    ]);
    expect(live.alerts()[0]).toBe('A: No service.');
  });

  it('with no start cancels nothing that ran before it was heard of', async () => {
    const live = await liveOn(HOURLY, '09:50');
    await live.publish(alert('Snow', { routeId: '1' }, { effect }));
    live.clock.advance(15 * 60_000);
    await live.publish(alert('Snow', { routeId: '1' }, { effect }));
    const rows = live.feeds.updates(['1-1', '1-2'], [dayOfDate('2027-06-01')]);
    expect([...new Set(rows.filter((row) => row.cancelled).map((row) => row.tripId))]).toEqual(['1-2']);
  });
});
