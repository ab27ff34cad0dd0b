import { describe, expect, test } from 'vitest';

import { runKey } from '../model/live';
import { dayOfDate } from '../model/schedule';
import { told } from '../testing/sample-planner';
import { A, at, B, C, D, every, networkOf, on, TAXIS, TRANSIT } from '../testing/text-network';

function liveRun({ data }, tripId, change) {
  const { trips } = data.timetable.schedule;
  const [trip, day] = [trips.id.indexOf(tripId), dayOfDate('2027-06-01')];
  const delays = new Int32Array(trips.callCount[trip]).fill((change.delayMin ?? 0) * 60);
  const run = { trip, day, cancelled: change.cancelled ?? false, skipped: new Uint8Array(delays.length) };
  return new Map([[runKey(trip, day), { ...run, arriveDelaySec: delays, departDelaySec: delays }]]);
}

describe('live data', () => {
  const TEXT = `1  A 10:00  B 10:20
                2  B 10:25  C 10:45
                2  B 11:25  C 11:45`;
  const outlookOf = (network, journey, live) =>
    network.planner.outlook(
      { journeys: [journey], refs: [], ...TRANSIT },
      { ...network.context(on('09:50')), ...(live && { live }) },
    )[0];

  test('a delay is shown beside the scheduled time, and breaks a change', async () => {
    const network = await networkOf(TEXT, { A, B, C });
    const [option] = network.search(A, C, on('09:50'), TRANSIT, { live: liveRun(network, '1-1', { delayMin: 12 }) });
    expect(told(option)).toBe('10:00 1 B 2 11:45');
    expect(option.legs.map((leg) => leg.delayMin)).toEqual([12, null]);
  });

  test('the traveller sets off for the timetable, but can still catch a bus that is late', async () => {
    const network = await networkOf(TEXT, { A, B, C });
    const live = liveRun(network, '1-1', { delayMin: 12 });
    const leaves = (time) => network.search(at(0.3), B, on(time), TRANSIT, { live })[0].departAt;
    expect(leaves('09:30') < on('10:00')).toBe(true);
    expect(leaves('10:03')).toBe(on('10:03'));
  });

  test('a missed change costs the next bus, or is the last connection today', async () => {
    const network = await networkOf(TEXT, { A, B, C });
    const [journey] = network.search(A, C, on('09:50'), TRANSIT);
    const legId = journey.legs[1].id;
    expect(outlookOf(network, journey).missedChanges).toEqual([
      { legId, arriveAt: on('11:45'), extraPence: null, walkMin: 0 },
    ]);
    expect(outlookOf(network, journey, liveRun(network, '2-2', { delayMin: 7 })).missedChanges[0].arriveAt).toBe(
      on('11:52'),
    );
    expect(
      outlookOf(network, journey, liveRun(network, '2-2', { cancelled: true })).missedChanges[0].arriveAt,
    ).toBeNull();
    expect(outlookOf(network, journey, liveRun(network, '1-1', { delayMin: 70 })).missedChanges[0].arriveAt).toBeNull();
  });

  test('says how often a way runs, and when the last one back leaves', async () => {
    const network = await networkOf(
      `${every(30, 8, 10, (time) => `1  A ${time(0)}  B ${time(20)}`)}
       1  B 17:00  A 17:20
       1  B 24:10  A 24:30
       1  B 06:00  A 06:20`,
      { A, B },
    );
    const [journey] = network.search(A, B, on('09:50'), TRANSIT);
    expect(outlookOf(network, journey)).toMatchObject({ everyMin: 30, lastBackAt: on('00:10', '2027-06-02') });
  });

  test('a cancelled trip is neither offered nor priced for booking', async () => {
    const network = await networkOf(TEXT, { A, B, C });
    const [journey] = network.search(A, C, on('09:50'), TRANSIT);
    const live = liveRun(network, '2-1', { cancelled: true });
    const book = (planner) => () =>
      planner.reprice(journey, [journey.legs[1].id], journey.travellers, { ...network.context(on('09:50')), live });

    expect(network.search(A, C, on('09:50'), TRANSIT, { live }).map(told)).toEqual(['10:00 1 B 2 11:45']);
    expect(book(network.planner)).toThrow('The 10:25 from B has been cancelled.');
    const retimed = await networkOf(TEXT.replace('10:25', '10:26'), { A, B, C });
    expect(book(retimed.planner)).toThrow('The 10:25 from B is no longer in the timetable.');
  });

  test('a taxi after a late train is booked for when it is now expected', async () => {
    const network = await networkOf('T [rail]  A 10:00  D 10:20', { A, D }, { taxis: TAXIS });
    const options = network.search(
      A,
      at(35),
      on('09:50'),
      { modes: ['rail', 'taxi'] },
      { live: liveRun(network, 'T-1', { delayMin: 12 }) },
    );
    expect(options.find(({ changes }) => changes === 1).legs[1].departAt).toBe(on('10:34'));
  });
});
